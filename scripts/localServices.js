// Throwaway PostgreSQL and Redis servers on loopback, for CI, fault tests and benchmarks.
// Each is {url, port, stop, start, restart, remove}. stop('SIGKILL') or, for PostgreSQL,
// stop('SIGQUIT') is a crash; start() comes back on the same port with the same data.
import {execFile, spawn} from 'node:child_process';
import {once} from 'node:events';
import {existsSync, readdirSync, rmSync} from 'node:fs';
import {chown, mkdtemp} from 'node:fs/promises';
import net from 'node:net';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {promisify} from 'node:util';

const run = promisify(execFile);
const HOST = '127.0.0.1';
const DEBIAN_POSTGRES = '/usr/lib/postgresql';
const READY_TIMEOUT_MS = 60_000;
const LOG_TAIL_CHARS = 4000;

export async function freePort() {
  const server = net.createServer().listen(0, HOST);
  await once(server, 'listening');
  const {port} = server.address();
  await once(server.close(), 'close');
  return port;
}

/** The path of one of PostgreSQL's programs. Debian keeps the server's off the PATH. */
export function postgresProgram(name) {
  if (!existsSync(DEBIAN_POSTGRES)) {
    return name;
  }
  const newest = Math.max(...readdirSync(DEBIAN_POSTGRES).map(Number));
  return path.join(DEBIAN_POSTGRES, String(newest), 'bin', name);
}

/** Resolves with the pattern's match once the child prints it; rejects with what it printed instead. */
export function waitForOutput(child, pattern) {
  let log = '';
  let timer;
  return new Promise((resolve, reject) => {
    const fail = why => reject(new Error(`${child.spawnfile} ${why}\n${log}`));
    for (const stream of [child.stdout, child.stderr]) {
      stream.setEncoding('utf8').on('data', text => {
        const seen = log + text;
        log = seen.slice(-LOG_TAIL_CHARS);
        const match = pattern.exec(seen);
        if (match) {
          resolve(match);
        }
      });
    }
    child.once('error', error =>
      fail(`could not be started: ${error.message}`),
    );
    child.once('close', () => fail('ended before it was ready.'));
    timer = setTimeout(fail, READY_TIMEOUT_MS, 'was not ready in time.');
  }).finally(() => clearTimeout(timer));
}

export async function stopProcess(child, signal = 'SIGTERM') {
  if (child.kill(signal)) {
    await once(child, 'close');
  }
}

async function supervise({url, port, dir, launch, readyPattern}) {
  let child;
  // SIGINT is PostgreSQL's fast shutdown: SIGTERM would wait for every client to leave.
  const stop = (signal = 'SIGINT') => stopProcess(child, signal);
  const start = async () => {
    child = launch();
    await waitForOutput(child, readyPattern);
  };
  const discard = () => {
    process.off('exit', discard);
    child.kill('SIGQUIT');
    rmSync(dir, {recursive: true, force: true, maxRetries: 5});
  };
  process.on('exit', discard);
  await start();
  return {
    url,
    port,
    start,
    stop,
    restart: signal => stop(signal).then(start),
    remove: () => stop().then(discard),
  };
}

/** PostgreSQL refuses to run as root. */
export async function postgresOwner() {
  if (process.getuid?.() !== 0) {
    return {};
  }
  const id = async flag => Number((await run('id', [flag, 'postgres'])).stdout);
  return {uid: await id('-u'), gid: await id('-g')};
}

/** `settings` are PostgreSQL's own, such as {max_connections: 300}. Its defaults are durable. */
export async function startPostgres(settings = {}) {
  const dir = await mkdtemp(path.join(tmpdir(), 'offline-party-postgres-'));
  const owner = await postgresOwner();
  if (owner.uid) {
    await chown(dir, owner.uid, owner.gid);
  }
  const options = {...owner, cwd: dir};
  // Under the plain C locale, lower() knows only A to Z.
  const locale = process.platform === 'darwin' ? 'en_US.UTF-8' : 'C.UTF-8';
  await run(
    postgresProgram('initdb'),
    [
      '-D',
      dir,
      '-U',
      'postgres',
      '--auth=trust',
      '--encoding=UTF8',
      `--locale=${locale}`,
      '--no-sync',
    ],
    options,
  );
  const port = await freePort();
  const flags = Object.entries({
    listen_addresses: HOST,
    port,
    unix_socket_directories: '',
    ...settings,
  }).flatMap(([name, value]) => ['-c', `${name}=${value}`]);
  return supervise({
    url: `postgres://postgres@${HOST}:${port}/postgres`,
    port,
    dir,
    launch: () =>
      spawn(postgresProgram('postgres'), ['-D', dir, ...flags], options),
    readyPattern: /ready to accept connections/,
  });
}

export async function startRedis() {
  const dir = await mkdtemp(path.join(tmpdir(), 'offline-party-redis-'));
  const port = await freePort();
  return supervise({
    url: `redis://${HOST}:${port}`,
    port,
    dir,
    launch: () =>
      spawn(
        'redis-server',
        ['--bind', HOST, '--port', String(port), '--save', ''],
        {cwd: dir},
      ),
    readyPattern: /Ready to accept connections/,
  });
}
