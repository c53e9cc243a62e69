// What the operating guide puts around the server: nginx, PgBouncer and TLS.
import assert from 'node:assert/strict';
import {execFile, spawn} from 'node:child_process';
import {once} from 'node:events';
import fs from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {after, test} from 'node:test';
import tls from 'node:tls';
import {promisify} from 'node:util';
import {io} from 'socket.io-client';
import {Agent, fetch} from 'undici';
import {
  freePort,
  postgresOwner,
  startPostgres,
  stopProcess,
  waitForOutput,
} from '../scripts/localServices.js';
import {openServingPool} from '../server/db/postgres.js';
import {connectRedis} from '../server/live/redis.js';
import {openProductionDatabase} from '../server/production/database.js';
import {startProduction} from '../server/production/production.testkit.js';
import {eventBody, hoursAfter} from '../server/testkit/client.js';

const owner = await postgresOwner();
const folder = await fs.mkdtemp(path.join(tmpdir(), 'offline-party-guide-'));
await fs.chmod(folder, 0o777);
const [certFile, keyFile] = ['crt', 'key'].map(name => path.join(folder, name));
await promisify(execFile)(
  'openssl',
  'req -x509 -newkey rsa:2048 -nodes -subj /CN=localhost -addext subjectAltName=DNS:localhost -out crt -keyout key'.split(
    ' ',
  ),
  {...owner, cwd: folder},
);
const cert = await fs.readFile(certFile);
const postgres = await startPostgres({
  fsync: 'off',
  ssl: 'on',
  ssl_cert_file: certFile,
  ssl_key_file: keyFile,
});
after(async () => {
  await postgres.remove();
  await fs.rm(folder, {recursive: true});
});

async function serveOn(t, databaseUrl, env) {
  await (await openProductionDatabase(databaseUrl)).end();
  const pool = openServingPool({databaseUrl, databaseConnections: 3});
  const server = await startProduction({pool, env});
  t.after(() => server.close().then(() => pool.end()));
  const host = await server.host();
  const body = eventBody({startsAt: hoursAfter(new Date(), 100)});
  return {server, pool, host, event: await host.post('/host/events', body)};
}

async function writeConfig(name, text) {
  const file = path.join(folder, name);
  await fs.writeFile(file, text);
  return file;
}

test("the guide's nginx files redirect to HTTPS, and carry calls and sockets", async t => {
  const {server, host, event} = await serveOn(t, postgres.url, {
    TRUST_PROXY: 'loopback',
  });
  const [plainPort, securePort] = [await freePort(), await freePort()];
  const guide = await fs.readFile(
    new URL('../docs/operators/operating.md', import.meta.url),
    'utf8',
  );
  const [site, limits] = [...guide.matchAll(/```nginx(.*?)```/gs)].map(
    ([, text]) =>
      text
        .replace('127.0.0.1:3000', new URL(server.url).host)
        .replace('listen 80', `listen 127.0.0.1:${plainPort}`)
        .replace('listen 443', `listen 127.0.0.1:${securePort}`)
        .replace('/etc/ssl/party.crt', certFile)
        .replace('/etc/ssl/party.key', keyFile)
        .replaceAll('/var/log/nginx', folder),
  );
  const scratch = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi']
    .map(name => `${name}_temp_path ${folder}/${name};`)
    .join('');
  const config = await writeConfig(
    'nginx.conf',
    `daemon off; pid ${folder}/pid; error_log stderr notice; ${limits} http { ${scratch} ${site} }`,
  );
  const nginx = spawn('/usr/sbin/nginx', ['-c', config]);
  t.after(() => stopProcess(nginx));
  await waitForOutput(nginx, /start worker process/);

  const moved = await fetch(`http://127.0.0.1:${plainPort}/e/${event.id}`, {
    redirect: 'manual',
  });
  assert.equal(
    moved.headers.get('location'),
    `https://party.example.com/e/${event.id}`,
  );

  const origin = `https://localhost:${securePort}`;
  const reply = await fetch(`${origin}/events/${event.id}`, {
    dispatcher: new Agent({connect: {ca: cert}}),
    headers: {authorization: `Bearer ${host.accessToken}`},
  });
  assert.equal(
    (await reply.json()).shareUrl,
    `https://party.example.com/e/${event.id}`,
  );

  const socket = io(origin, {
    ca: cert,
    transports: ['websocket'],
    auth: {token: host.accessToken},
  });
  await once(socket, 'connect', {signal: AbortSignal.timeout(10_000)}).finally(
    () => socket.close(),
  );
});

test('PgBouncer in session mode carries the server, with its time limits', async t => {
  const port = await freePort();
  const config = await writeConfig(
    'pgbouncer.ini',
    [
      '[databases]',
      `postgres = host=127.0.0.1 port=${postgres.port} user=postgres`,
      '[pgbouncer]',
      'listen_addr = 127.0.0.1',
      `listen_port = ${port}`,
      'unix_socket_dir =',
      'auth_type = any',
      'pool_mode = session',
    ].join('\n'),
  );
  const bouncer = spawn('/usr/sbin/pgbouncer', [config], owner);
  t.after(() => stopProcess(bouncer, 'SIGKILL'));
  await waitForOutput(bouncer, /process up/);

  const {pool, host, event} = await serveOn(
    t,
    `postgres://postgres@127.0.0.1:${port}/postgres`,
  );
  const {items} = await host.get('/events');
  assert.ok(items.some(({id}) => id === event.id));
  const {rows} = await pool.query('show statement_timeout');
  assert.deepEqual(rows, [{statement_timeout: '10s'}]);
});

test("sslrootcert names the database's authority, and each mistake is named", async t => {
  const url = `postgres://postgres@localhost:${postgres.port}/postgres?sslmode=verify-full`;
  const {pool} = await serveOn(t, `${url}&sslrootcert=${certFile}`);
  const {rows} = await pool.query(
    'select ssl from pg_stat_ssl where pid = pg_backend_pid()',
  );
  assert.deepEqual(rows, [{ssl: true}]);
  await assert.rejects(
    openProductionDatabase(url),
    /DATABASE_URL.*self.signed/,
  );
  await assert.rejects(
    openProductionDatabase(`${url}&sslrootcert=${folder}/missing`),
    /DATABASE_URL.*missing/,
  );
});

test('Redis over TLS is asked for by name', async t => {
  const front = tls.createServer({
    SNICallback(name, done) {
      front.emit('asked', name);
      done(new Error('Only the name matters.'));
    },
  });
  await once(front.listen(0, '127.0.0.1'), 'listening');
  const redis = connectRedis(`rediss://localhost:${front.address().port}`, {
    warn() {},
  });
  t.after(() => {
    redis.close();
    front.close();
  });
  const asked = await once(front, 'asked', {
    signal: AbortSignal.timeout(10_000),
  });
  assert.deepEqual(asked, ['localhost']);
});
