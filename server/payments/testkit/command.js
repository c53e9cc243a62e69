import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {fileURLToPath} from 'node:url';

const CLI = fileURLToPath(new URL('../../cli.js', import.meta.url));

/** Runs the command line to its end, while `attend(child)` plays the operator. */
export async function runCommand(args, env, attend) {
  const child = spawn(process.execPath, [CLI, ...args], {env});
  const output = {stdout: '', stderr: ''};
  for (const name of Object.keys(output)) {
    child[name].setEncoding('utf8').on('data', text => (output[name] += text));
  }
  const [[status]] = await Promise.all([once(child, 'close'), attend?.(child)]);
  return {status, ...output};
}
