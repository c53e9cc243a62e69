import {readFileSync} from 'node:fs';
import {mkdir, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {APP_DIR, ROOT} from './run.js';

const LIBRARY = path.join(
  ROOT,
  'node_modules/@react-native-vector-icons/ionicons',
);
const ICONS_DIR = path.join(APP_DIR, 'dist', 'icons');

/**
 * Cuts the icon font, of 1,300 glyphs, to those that `sources` name in quotes, each with its outline
 * form. Gives the folder in which Metro finds the font and its table.
 */
export async function cutIconFont(sources) {
  // `npm start` loads this file before it has installed anything.
  const {default: subsetFont} = await import('subset-font');
  const named = new Set(
    sources
      .filter(file => /\.jsx?$/.test(file))
      .flatMap(file =>
        readFileSync(path.join(ROOT, file), 'utf8').match(
          /(?<=['"`])[a-z\d-]+(?=['"`])/g,
        ),
      ),
  );
  const glyphs = Object.entries(
    JSON.parse(readFileSync(path.join(LIBRARY, 'glyphmaps/Ionicons.json'))),
  ).filter(
    ([name]) => named.has(name) || named.has(name.replace(/-outline$/, '')),
  );
  const font = await subsetFont(
    readFileSync(path.join(LIBRARY, 'fonts/Ionicons.ttf')),
    String.fromCodePoint(...glyphs.map(([, code]) => code)),
  );
  await mkdir(ICONS_DIR, {recursive: true});
  await writeFile(path.join(ICONS_DIR, 'Ionicons.ttf'), font);
  await writeFile(
    path.join(ICONS_DIR, 'Ionicons.json'),
    JSON.stringify(Object.fromEntries(glyphs)),
  );
  return ICONS_DIR;
}
