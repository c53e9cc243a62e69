import {spawn} from 'node:child_process';
import {randomUUID} from 'node:crypto';
import {fileURLToPath} from 'node:url';
import {waitForOutput} from '../../scripts/localServices.js';
import {createInvite} from '../staff/invites.js';
import {queryBuilder} from '../db/database.js';
import {openStandInGoogle} from '../demo/standInGoogle.js';
import {readProductionSettings} from '../settings.js';
import {caller} from '../testkit/client.js';
import {buildProductionApp} from './productionApp.js';

export const CLI = fileURLToPath(new URL('../cli.js', import.meta.url));
export const SANDBOX_MODULE = fileURLToPath(
  new URL('sandboxModule.testkit.js', import.meta.url),
);
export const CLIENT_ID = 'web.apps.example';

export const productionEnv = env => ({
  DATABASE_URL: 'postgres://127.0.0.1/never-opened',
  TOKEN_SECRET: 'only-for-tests-'.repeat(3),
  GOOGLE_CLIENT_IDS: `${CLIENT_ID}, ios.apps.example`,
  PORT: '0',
  ...env,
});

/** The production server in this process, trusting a local key in place of Google's. */
export async function startProduction({pool, env, processor}) {
  const google = await openStandInGoogle(queryBuilder(pool));
  const logs = [];
  const app = await buildProductionApp({
    pool,
    processor,
    settings: readProductionSettings(productionEnv(env)),
    googleKeys: google.keys,
    logger: {stream: {write: line => logs.push(line)}},
  });
  const url = await app.listen({host: '127.0.0.1', port: 0});
  const visitor = caller(url);

  const idTokenFor = subject => google.idToken(subject, {aud: CLIENT_ID});

  async function guest(subject = randomUUID()) {
    const idToken = await idTokenFor(subject);
    const {signupToken} = await visitor.post('/auth/google', {idToken});
    const session = await visitor.post('/auth/signup', {
      signupToken,
      birthDate: '1996-03-05',
      nickname: '봄날',
      gender: 'female',
      termsAccepted: true,
    });
    return {...session, ...caller(url, session.accessToken)};
  }

  async function host() {
    const createdAt = new Date();
    const {id} = await app.ctx.db
      .insertInto('businesses')
      .values({name: '달빛살롱', region: 'seoul', createdAt})
      .returning('id')
      .executeTakeFirstOrThrow();
    const {inviteCode} = await createInvite(app.ctx, id, createdAt);
    const person = await guest();
    await person.post('/me/business', {inviteCode});
    return person;
  }

  return {
    app,
    url,
    logs,
    visitor,
    idTokenFor,
    guest,
    host,
    close: () => app.close(),
  };
}

/**
 * `serve` as a process of its own. Send it no ID token, or it would fetch Google's keys:
 * sign people in through `startProduction` on the same database.
 */
export async function spawnServe(env) {
  const child = spawn(process.execPath, [CLI, 'serve'], {
    env: productionEnv(env),
  });
  let output = '';
  const ready = waitForOutput(child, /listening at (http:[^"]+)/);
  for (const stream of [child.stdout, child.stderr]) {
    stream.on('data', text => (output += text));
  }
  const [, url] = await ready;
  return {child, url, output: () => output};
}
