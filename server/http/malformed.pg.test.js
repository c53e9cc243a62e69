// For a deeper search, set FUZZ_SEED=7 FUZZ_COUNT=40.
import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {shape} from '../../rules/fields.js';
import {newKey, sendApplication} from '../applications/money.testkit.js';
import {newPhotoId} from '../photos/photos.testkit.js';
import {eventBody, hoursAfter} from '../testkit/client.js';
import {startServer, TEST_START} from '../testkit/server.js';
import {inputsFor} from './malformed.testkit.js';

const seed = Number(process.env.FUZZ_SEED ?? 1);
const count = Number(process.env.FUZZ_COUNT ?? 2);
const BROKEN_BODIES = [
  ['application/json', '{"a":'],
  ['application/json', '{"__proto__":{"a":1}}'],
  ['text/plain', 'text'],
  ['multipart/form-data; boundary=x', '--x\r\nbroken'],
];

const server = await startServer();
after(server.close);
const {paths} = await server.visitor.get('/openapi.json');

/** A business whose doors are open, with a ticket, a guest in review and one yet to pay. */
async function buildWorld() {
  const [host, holder, waiting, unpaid, newcomer] = await Promise.all([
    server.host(),
    server.guest(),
    server.guest(),
    server.guest(),
    server.guest(),
  ]);
  const body = eventBody({startsAt: hoursAfter(TEST_START, 1), feeKrw: 30000});
  const event = await host.post('/host/events', body);
  const ticket = await server.ticket(host, holder, event);
  const review = await server.apply(waiting, event);
  const {body: application} = await sendApplication(unpaid, event);
  const {signupToken} = await server.beginSignIn(`new-${host.id}`);
  const idsByName = {
    applicationId: ticket.id,
    eventId: event.id,
    roomId: event.id,
    targetId: event.id,
    userId: waiting.id,
    applications: ticket.id,
    events: event.id,
    chats: event.id,
    businesses: host.business.id,
    payments: ticket.payment.id,
    photos: photoId,
    gateway: ticket.id,
  };
  const values = {
    ...Object.fromEntries(
      Object.entries(body).map(([name, value]) => [name, [value]]),
    ),
    qr: [ticket.qr],
    code: [ticket.checkInCode],
    methodToken: ['sandbox-ok', 'sandbox-declined'],
    signupToken: [signupToken],
    refreshToken: [unpaid.refreshToken],
    birthDate: ['1996-03-05'],
    nickname: ['봄날'],
    conditionsAccepted: [true],
    termsAccepted: [true],
    amountKrw: [1000, 30001],
    to: ['/app/'],
  };
  // Who calls, and which of their things an id names, so that the handler is reached.
  return (method, path) => {
    const isStaffCall = /^\/(host|checkins)|refund$/.test(path);
    const isPaying =
      method === 'POST' && /^\/payments(\/checkout)?$/.test(path);
    const own = {
      ...idsByName,
      ...(isPaying && {applicationId: application.id}),
      ...(path.startsWith('/host') && {
        applications: review.id,
        applicationId: review.id,
      }),
    };
    const guest =
      path === '/applications' && method === 'POST' ? newcomer : holder;
    const noun = /(\w+)\/\{id\}/.exec(path)?.[1];
    return {
      person: isStaffCall ? host : isPaying ? unpaid : guest,
      known: {
        values,
        alwaysSent: ['approxLat', 'approxLng'],
        ids: Object.values(own),
        idFor: name => own[name === 'id' ? noun : name] ?? event.id,
      },
    };
  };
}

const photoId = await newPhotoId(server, await server.host());

function schemaOf({parameters = [], requestBody}) {
  const fieldsIn = (place, isRequired) =>
    Object.fromEntries(
      parameters
        .filter(
          field => field.in === place && Boolean(field.required) === isRequired,
        )
        .map(({name, schema}) => [name, schema]),
    );
  const body = requestBody?.content['application/json']?.schema;
  return shape({
    path: shape(fieldsIn('path', true)),
    query: shape(fieldsIn('query', true), fieldsIn('query', false)),
    ...(body && {body}),
  });
}

const asText = value =>
  typeof value === 'string'
    ? value.toWellFormed()
    : (JSON.stringify(value) ?? '');

function addressOf(pattern, input) {
  const path = pattern.replace(/\{(\w+)\}/g, (_, name) =>
    encodeURIComponent(asText(input?.path?.[name])),
  );
  const pairs = Object.entries(input?.query ?? {})
    .slice(0, 30)
    .flatMap(([name, value]) =>
      [value].flat().map(one => [name, asText(one).slice(0, 500)]),
    );
  return `${path.slice(0, 2000)}?${new URLSearchParams(pairs)}`;
}

const failures = () =>
  server.logs.splice(0).filter(line => JSON.parse(line).level >= 50);

const operations = Object.entries(paths)
  .flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, operation]) => [
      method.toUpperCase(),
      path,
      operation,
    ]),
  )
  // The demo's own calls move the clock and switch faults on, so they go last.
  .sort(([, a], [, b]) => a.startsWith('/demo') - b.startsWith('/demo'));

// Calls that can end the event, the ticket or the account leave the next call a new world.
const SPOILS_WORLD =
  /^DELETE \/me$|^PATCH|cancel|refund|approve|reject|decisions|decline|reports|logout/;
let world = await buildWorld();
const succeeded = new Set();

for (const [method, path, operation] of operations) {
  const name = `${method} ${path}`;
  test(`${name} survives malformed input`, async () => {
    const {person, known} = world(method, path);
    const inputs = inputsFor(schemaOf(operation), known, {seed, count});
    for (const [at, input] of inputs.entries()) {
      const body = method === 'GET' ? undefined : input?.body;
      const address = addressOf(path, input);
      const {status} = await person.send(
        method,
        address,
        body,
        at % 2 ? newKey() : {},
      );
      const sent = `${address} ${JSON.stringify(body)}`.slice(0, 1500);
      assert.deepEqual(
        [status < 500, failures()],
        [true, []],
        `${status} for ${sent}`,
      );
      if (status < 400) {
        succeeded.add(name);
      }
    }
    for (const [type, body] of method === 'GET' ? [] : BROKEN_BODIES) {
      const headers = {
        authorization: `Bearer ${person.accessToken}`,
        'content-type': type,
      };
      const reply = await fetch(server.url + addressOf(path, inputs.at(-1)), {
        method,
        headers,
        body,
      });
      assert.ok(reply.status < 500, `${await reply.text()} for ${body}`);
    }
    if (SPOILS_WORLD.test(name)) {
      world = await buildWorld();
    }
  });
}

test('most calls also succeeded, so the inputs do reach the handlers', t => {
  const others = operations
    .map(([method, path]) => `${method} ${path}`)
    .filter(name => !succeeded.has(name));
  t.diagnostic(`Never succeeded: ${others.join(', ')}`);
  assert.ok(succeeded.size >= operations.length * 0.75);
});

test('every socket event survives malformed input', async () => {
  await server.setClock(TEST_START);
  await server.visitor.put('/demo/faults', {signupRefused: false});
  const {person, known} = (await buildWorld())('GET', '/chats');
  const socket = await server.connect(person);
  for (const [name, {schema}] of server.app.socketEvents) {
    const inputs = [
      Buffer.from('a'),
      {roomId: Buffer.from('a')},
      ...inputsFor(schema, known, {seed, count: 5 * count}),
    ];
    const replies = [];
    for (const input of inputs) {
      socket.emit(name, input);
      replies.push(await socket.emitWithAck(name, input));
      assert.deepEqual(failures(), [], JSON.stringify(input));
    }
    assert.ok(
      replies.some(reply => reply.ok),
      name,
    );
  }
  for (const name of ['', 7, '__proto__', 'error', 'resync']) {
    assert.equal((await socket.emitWithAck(name)).code, 'not_found');
  }
  for (const accessToken of [undefined, null, 7, {}, ['a'], 'a.b.c']) {
    await assert.rejects(server.connect({accessToken}), /unauthorized/);
  }
});
