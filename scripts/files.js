import {createHash} from 'node:crypto';
import {existsSync, readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {ROOT} from './run.js';

/** Sorted paths of the files under a folder of the project, leaving out the named folders. */
export function listFiles(dir, skipped = []) {
  return readdirSync(path.resolve(ROOT, dir), {withFileTypes: true})
    .filter(entry => !skipped.includes(entry.name))
    .flatMap(entry => {
      const file = path.join(dir, entry.name);
      return entry.isDirectory() ? listFiles(file, skipped) : [file];
    })
    .sort();
}

/** By content, because a checkout or a copy changes modification times. */
export function fingerprint(files) {
  const hash = createHash('sha256');
  for (const file of files) {
    hash.update(`${file}\0`).update(readFileSync(path.resolve(ROOT, file)));
  }
  return hash.digest('hex');
}

export const readStamp = file =>
  existsSync(file) ? readFileSync(file, 'utf8') : null;
