import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {after, test} from 'node:test';
import {verdict} from '../testkit/client.js';
import {startServer} from '../testkit/server.js';
import {refuse} from './errors.js';
import {write} from './route.js';

// Two routes of the test's own, so that each step can be made to fail.
const failures = {decide: [], finish: []};
const failIfDue = step =>
  failures[step].length > 0 &&
  refuse(failures[step].shift(), 'planned', 'Planned.');

async function decide(ctx, {viewer, body}) {
  const name = `${body.label}:${randomUUID()}`;
  await ctx.db.insertInto('meta').values({name, value: body.label}).execute();
  ctx.live.toUsers([viewer.id], 'written', body.label);
  failIfDue('decide');
  return {name, unlisted: 'not for clients'};
}

async function finish(ctx, decided) {
  failIfDue('finish');
  return {...decided, finished: true};
}

const server = await startServer({
  extend(app) {
    const answer = {name: {type: 'string'}, finished: {type: 'boolean'}};
    const schema = {
      body: {type: 'object'},
      response: {200: {type: 'object', required: ['name'], properties: answer}},
    };
    app.post('/one-step', {schema}, write(decide));
    app.post('/two-steps', {schema}, write(decide, {finish}));
  },
});
after(server.close);
const person = await server.guest();

const send = (path, label, {as = person, ...fields} = {}) =>
  as.send('POST', path, {label, ...fields}, {'idempotency-key': label});
const timesWritten = async label =>
  (
    await server.db
      .selectFrom('meta')
      .select('name')
      .where('value', '=', label)
      .execute()
  ).length;

test('one key sent five times at once writes once and answers alike', async () => {
  const replies = await Promise.all(
    [1, 2, 3, 4, 5].map(() => send('/one-step', 'burst')),
  );
  assert.equal(
    new Set(replies.map(({status, body}) => `${status} ${body.name}`)).size,
    1,
  );
  assert.equal(await timesWritten('burst'), 1);
});

test('keys belong to one person, one path and one body', async () => {
  await send('/one-step', 'mine', {a: 1, b: 2});
  assert.equal((await send('/one-step', 'mine', {b: 2, a: 1})).status, 200);
  assert.deepEqual(verdict(await send('/one-step', 'mine', {a: 2, b: 2})), [
    409,
    'idempotency_key_reused',
  ]);
  assert.equal((await send('/two-steps', 'mine', {a: 1, b: 2})).status, 409);
  assert.equal(
    (await send('/one-step', 'mine', {as: server.visitor, a: 1, b: 2})).status,
    401,
  );
  await send('/one-step', 'mine', {as: await server.guest(), a: 1, b: 2});
  assert.equal(await timesWritten('mine'), 2);
});

test('a refusal is remembered and a temporary failure is not', async () => {
  failures.decide.push(409, 503);
  assert.equal((await send('/one-step', 'refused')).status, 409);
  assert.equal((await send('/one-step', 'outage')).status, 503);
  assert.deepEqual(verdict(await send('/one-step', 'refused')), [
    409,
    'planned',
  ]);
  assert.equal((await send('/one-step', 'outage')).status, 200);
  assert.deepEqual(
    [await timesWritten('refused'), await timesWritten('outage')],
    [0, 1],
  );
});

test('a write cut short after its commit resumes without deciding again', async () => {
  failures.finish.push(503);
  assert.equal((await send('/two-steps', 'resumed')).status, 503);
  assert.equal((await send('/two-steps', 'resumed')).body.finished, true);
  assert.equal(await timesWritten('resumed'), 1);
});

test('what became of a key is told to its owner alone, as the reply would have been', async () => {
  const ask = (key, as = person) => as.get(`/writes/${key}`);
  assert.deepEqual(await ask('asked'), {state: 'unreceived'});
  failures.finish.push(503);
  await send('/two-steps', 'asked');
  assert.deepEqual(await ask('asked'), {state: 'unfinished'});
  const {body} = await send('/two-steps', 'asked');
  assert.deepEqual(await ask('asked'), {state: 'done', status: 200, body});
  assert.deepEqual(await ask('asked', await server.guest()), {
    state: 'unreceived',
  });

  failures.decide.push(409);
  const refusal = await send('/one-step', 'turned-down');
  assert.deepEqual(await ask('turned-down'), {
    state: 'refused',
    status: 409,
    body: refusal.body,
  });
  assert.equal(await timesWritten('asked'), 1);
});

test('an answer stored before its route gained a field is given again as it was', async () => {
  await send('/two-steps', 'older');
  await server.ctx.pool.query(
    `update idempotency_keys set outcome = outcome #- '{answer,name}' where key = 'older'`,
  );
  const {status, body} = await send('/two-steps', 'older');
  assert.deepEqual([status, body], [200, {finished: true}]);
});

test('a live event of a write that rolled back is never sent', async () => {
  const firstHeard = once(await server.connect(person), 'written');
  failures.decide.push(409);
  await send('/one-step', 'rolled-back');
  await send('/one-step', 'committed');
  assert.deepEqual(await firstHeard, ['committed']);
});

test('deep nesting, a huge body and an overlong key are refused by name', async () => {
  const deep = JSON.parse('['.repeat(50) + ']'.repeat(50));
  assert.equal((await send('/one-step', 'deep', {deep})).body.rule, 'nesting');
  assert.deepEqual(
    verdict(await send('/one-step', 'huge', {text: 'x'.repeat(300_000)})),
    [413, 'too_large'],
  );
  assert.equal(
    (await send('/one-step', 'k'.repeat(201))).body.field,
    'Idempotency-Key',
  );
});

test('a write with no body may still say that it is JSON', async () => {
  const [person, other] = [await server.guest(), await server.guest()];
  const sendEmpty = (method, path) =>
    person.send(method, path, undefined, {'content-type': 'application/json'});
  assert.equal((await sendEmpty('PUT', `/blocks/${other.id}`)).status, 200);
  assert.equal((await sendEmpty('POST', '/reports')).body.field, 'targetType');
  assert.equal((await sendEmpty('DELETE', '/me')).status, 200);
});
