import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {after, test} from 'node:test';
import {shortCode, ticketQr} from '../../rules/ticket.js';
import {hoursAfter, verdict} from '../testkit/client.js';
import {startServer} from '../testkit/server.js';
import {checkedInAtOf, colleagueOf, openDoor} from './door.testkit.js';

const server = await startServer();
after(server.close);

const SECOND = 1 / 3600;
const OK = [200, undefined];
const UNKNOWN = [404, 'unknown_ticket'];

test('acceptance check 6: the first scan records the time, and the second says already checked in', async () => {
  const {
    host,
    guests: [guest],
    scan,
  } = await openDoor(server);
  const {qr, id: applicationId} = guest.ticket;
  const checkedInAt = await server.now();
  assert.deepEqual((await scan({qr})).body, {
    checkedInAt,
    doorFeeKrw: 0,
    revision: 1,
    guest: {
      id: guest.id,
      applicationId,
      nickname: '봄날',
      gender: 'female',
      birthYear: 1996,
      guestNumber: 1,
      doorFeeKrw: 0,
    },
  });
  await server.setClock(hoursAfter(checkedInAt, 0.1));
  const second = await scan({qr}, await colleagueOf(server, host));
  assert.deepEqual(verdict(second), [409, 'already_checked_in']);
  assert.equal(second.body.checkedInAt, checkedInAt);
  assert.deepEqual(second.body.checkedInBy, {
    id: host.id,
    nickname: '달빛지기',
  });
  assert.equal(await checkedInAtOf(guest), checkedInAt);
});

test('both edges of the window admit, and one second beyond either does not', async () => {
  const {event, guests, scan} = await openDoor(server, [{}, {}, {}]);
  const scanAt = async (instant, index) => {
    await server.setClock(instant);
    return scan({qr: guests[index].ticket.qr});
  };
  const opensAt = hoursAfter(event.startsAt, -2);
  const early = await scanAt(hoursAfter(opensAt, -SECOND), 0);
  assert.deepEqual(
    [early.body.code, early.body.opensAt],
    ['too_early', opensAt],
  );
  assert.deepEqual(verdict(await scanAt(opensAt, 0)), OK);
  assert.deepEqual(verdict(await scanAt(event.endsAt, 1)), OK);
  const late = hoursAfter(event.endsAt, SECOND);
  assert.deepEqual(verdict(await scanAt(late, 2)), [422, 'event_ended']);
  assert.deepEqual(verdict(await scanAt(late, 1)), [409, 'already_checked_in']);
  assert.equal(await checkedInAtOf(guests[2]), null);
});

test('a short code, a whole code and the list each check in, and the log says who and how', async () => {
  const {host, guests, scan, log} = await openDoor(server, [{}, {}, {}]);
  const [first, second, third] = guests.map(guest => guest.ticket);
  const colleague = await colleagueOf(server, host);
  assert.deepEqual(
    verdict(await scan({code: ` ${shortCode(first.checkInCode)} `})),
    OK,
  );
  assert.deepEqual(
    verdict(await scan({code: second.checkInCode.toUpperCase()})),
    OK,
  );
  assert.deepEqual(
    verdict(await scan({applicationId: third.id}, colleague)),
    OK,
  );
  await scan({qr: third.qr});
  await colleague.delete(`/checkins/${first.id}`);
  assert.deepEqual(
    (await log()).map(row => [
      row.result,
      row.method,
      row.guest.id,
      row.staff.id,
    ]),
    [
      ['undone', 'list', guests[0].id, colleague.id],
      ['already_checked_in', 'qr', guests[2].id, host.id],
      ['admitted', 'list', guests[2].id, colleague.id],
      ['admitted', 'code', guests[1].id, host.id],
      ['admitted', 'code', guests[0].id, host.id],
    ],
  );
});

test('anything that is not the ticket is refused, and the log pages through it all', async () => {
  const {
    host,
    event,
    guests: [guest],
    scan,
  } = await openDoor(server);
  const {id, checkInCode} = guest.ticket;
  const forged = checkInCode.slice(0, 31) + (checkInCode.endsWith('0') ? 1 : 0);
  const proofs = [
    {qr: 'https://example.com/menu'},
    {qr: '잡음%'.repeat(700)},
    {qr: ''},
    {qr: ticketQr(id, forged)},
    {qr: ticketQr(randomUUID(), checkInCode)},
    {code: forged},
    {code: checkInCode.slice(0, 7)},
    {code: ''},
    {applicationId: randomUUID()},
  ];
  for (const proof of [...proofs, ...proofs, ...proofs]) {
    assert.deepEqual(verdict(await scan(proof)), UNKNOWN);
  }
  for (const body of [
    {},
    {qr: 'a', code: 'b'},
    {applicationId: 'x'},
    {qr: 7},
  ]) {
    assert.deepEqual(verdict(await scan(body)), [400, 'invalid_input']);
  }
  assert.equal(await checkedInAtOf(guest), null);
  const path = `/host/events/${event.id}/scans`;
  const first = await host.get(path);
  const rest = await host.get(`${path}?cursor=${first.nextCursor}`);
  assert.equal(
    new Set([...first.items, ...rest.items].map(row => row.id)).size,
    27,
  );
  assert.equal(rest.nextCursor, null);
});

test("another event's ticket is named only to its own business", async () => {
  const {
    host,
    event,
    guests: [guest],
    scan,
  } = await openDoor(server);
  const {qr, id, checkInCode} = guest.ticket;
  const code = shortCode(checkInCode);
  const sibling = await server.event(host);
  for (const proof of [{qr}, {code}, {applicationId: id}]) {
    const {body} = await scan({...proof, eventId: sibling.id});
    assert.deepEqual(
      [body.code, body.event.id, body.guest],
      ['wrong_event', event.id, undefined],
    );
  }
  const rival = await server.host();
  const eventId = (await server.event(rival)).id;
  const {body} = await scan({qr, eventId}, rival);
  assert.deepEqual(
    [body.code, Object.keys(body)],
    ['wrong_event', ['code', 'message']],
  );
  assert.deepEqual(verdict(await scan({code, eventId}, rival)), UNKNOWN);
  assert.deepEqual(
    verdict(await scan({applicationId: id, eventId}, rival)),
    UNKNOWN,
  );
  const {items} = await rival.get(`/host/events/${eventId}/scans`);
  assert.deepEqual(
    items.map(row => row.guest),
    [null, null, null],
  );
});

test('a ticket that is not approved says why, and a closed event still admits', async () => {
  const {
    host,
    event,
    guests: [leaver, stayer],
    scan,
  } = await openDoor(server, [{}, {}]);
  const waiting = await server.apply(await server.guest(), event);
  await leaver.post(`/applications/${leaver.ticket.id}/cancel`);
  const why = async proof => {
    const {body} = await scan(proof);
    return [body.code, body.status];
  };
  assert.deepEqual(await why({qr: leaver.ticket.qr}), [
    'not_approved',
    'cancelled',
  ]);
  assert.deepEqual(await why({applicationId: waiting.id}), [
    'not_approved',
    'pending_review',
  ]);
  await host.patch(`/host/events/${event.id}`, {status: 'closed'});
  assert.deepEqual(verdict(await scan({qr: stayer.ticket.qr})), OK);
  const cancel = await stayer.send(
    'POST',
    `/applications/${stayer.ticket.id}/cancel`,
    {},
  );
  assert.equal(cancel.status, 409);
});

test('a short code that two approved guests share admits neither', async () => {
  const {
    guests: [first, twin],
    scan,
  } = await openDoor(server, [{}, {}]);
  const code = first.ticket.checkInCode.slice(0, 8);
  await server.db
    .updateTable('applications')
    .set({checkInCode: code + twin.ticket.checkInCode.slice(8)})
    .where('id', '=', twin.ticket.id)
    .execute();
  assert.deepEqual(verdict(await scan({code})), [422, 'ambiguous_code']);
  await twin.post(`/applications/${twin.ticket.id}/cancel`);
  assert.equal((await scan({code})).body.guest.id, first.id);
});

test('a scan repeated after a lost reply succeeds, by its id or by its Idempotency-Key', async () => {
  const {host, guests, scan, log} = await openDoor(server, [{}, {}]);
  const key = {'idempotency-key': randomUUID()};
  const byId = {qr: guests[0].ticket.qr, scanId: randomUUID()};
  const byKey = {qr: guests[1].ticket.qr};
  const firsts = [await scan(byId), await scan(byKey, host, key)];
  await server.setClock(hoursAfter(await server.now(), 0.1));
  const repeats = [await scan(byId), await scan(byKey, host, key)];
  assert.deepEqual(repeats.map(verdict), [OK, OK]);
  assert.deepEqual(
    repeats.map(reply => reply.body),
    firsts.map(reply => reply.body),
  );
  assert.equal((await log()).length, 2);
  assert.equal((await scan({...byId, scanId: randomUUID()})).status, 409);
  assert.deepEqual(verdict(await scan(byId, host, key)), [
    409,
    'idempotency_key_reused',
  ]);

  const rival = await server.host();
  await server.db
    .updateTable('users')
    .set({businessId: rival.business.id})
    .where('id', '=', host.id)
    .execute();
  assert.deepEqual(verdict(await scan(byKey, host, key)), [404, 'not_found']);
});

test('a check-in can be undone until the end, and the guest and staff hear of both', async () => {
  const {
    host,
    event,
    guests: [guest],
    scan,
  } = await openDoor(server);
  const {qr, id} = guest.ticket;
  const sockets = [await server.connect(guest), await server.connect(host)];
  const heardAfter = async act => {
    const heard = sockets.map(socket => once(socket, 'checkin:changed'));
    await act();
    return (await Promise.all(heard)).map(([change]) => change.checkedInAt);
  };
  const undo = () => host.send('DELETE', `/checkins/${id}`);
  assert.deepEqual(verdict(await undo()), [409, 'not_checked_in']);
  const now = await server.now();
  assert.deepEqual(await heardAfter(() => scan({qr})), [now, now]);
  await server.setClock(event.endsAt);
  assert.deepEqual(await heardAfter(undo), [null, null]);
  assert.deepEqual(verdict(await scan({qr})), OK);
  await server.setClock(hoursAfter(event.endsAt, SECOND));
  assert.deepEqual(verdict(await undo()), [422, 'event_ended']);
  assert.equal(await checkedInAtOf(guest), event.endsAt);
});

test('scans that arrive together each get their own answer', async () => {
  const names = ['하나', '두리', '세찌'];
  const door = await openDoor(
    server,
    names.map(nickname => ({nickname})),
  );
  const stranger = await server.host();
  const replies = await Promise.all(
    door.guests.flatMap(({ticket}) => [
      door.scan({qr: ticket.qr}, stranger),
      door.scan({code: '00000000'}),
      door.scan({qr: ticket.qr}),
    ]),
  );
  assert.deepEqual(
    replies.map(({body}) => body.guest?.nickname ?? body.code),
    names.flatMap(name => ['not_found', 'unknown_ticket', name]),
  );
});
