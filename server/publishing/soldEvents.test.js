// Moving and cancelling an event that people have paid for.
import assert from 'node:assert/strict';
import {once} from 'node:events';
import {after, test} from 'node:test';
import {hoursAfter, verdict} from '../testkit/client.js';
import {TEST_START, startServer} from '../testkit/server.js';

const server = await startServer();
after(server.close);
const host = await server.host();
const at = hours => hoursAfter(TEST_START, hours);
const pathOf = event => `/host/events/${event.id}`;
const edit = (event, changes) => host.patch(pathOf(event), changes);
const tryEdit = (event, changes) => host.send('PATCH', pathOf(event), changes);

const changesTold = async guest =>
  (await guest.get('/notifications')).items
    .filter(({kind}) => kind === 'event_changed')
    .map(({data}) => [data.refundOffered, ...data.changes]);

async function soldEvent(changes) {
  const event = await server.event(host, {
    feeKrw: 30000,
    startsAt: at(30),
    ...changes,
  });
  const guest = await server.guest();
  const ticket = await server.ticket(host, guest, event);
  const refundAndNotice = async () => [
    (await guest.get(`/applications/${ticket.id}`)).refundQuoteKrw,
    (await guest.get('/notifications')).items.some(
      ({kind}) => kind === 'event_changed',
    ),
  ];
  return {event, guest, ticket, refundAndNotice};
}

test('a move offers a full refund and notifies, also for a client that confirms nothing', async () => {
  for (const changes of [
    {startsAt: at(31)},
    {venueName: '옥상달'},
    {endsAt: at(30.5)},
    {type: 'solo_bar'},
    {approxLat: 37.56, approxLng: 126.92},
    {approxLat: 37.48, approxLng: 127.09},
    {district: '마포구', venueReworded: true},
  ]) {
    const {event, refundAndNotice} = await soldEvent();
    await edit(event, changes);
    assert.deepEqual(await refundAndNotice(), [30000, true]);
  }
});

test('a rewording offers nothing', async () => {
  const {event, refundAndNotice} = await soldEvent({address: '예시로1'});
  await edit(event, {
    title: '새 제목',
    venueName: '라운지달빛!',
    address: '예시로 1',
  });
  await edit(event, {startsAt: '2027-03-02T18:00:00+09:00'});
  await edit(event, {venueName: '달빛 라운지', venueReworded: true});
  assert.deepEqual(await refundAndNotice(), [15000, false]);
});

test('a better point for the same venue is not a move', async () => {
  const {event, refundAndNotice} = await soldEvent({
    region: 'jeju',
    district: '서귀포시',
    venueArea: '바닷가',
  });
  // 성산, which is nearer to the centre of the other district.
  const pinned = await edit(event, {approxLat: 33.47, approxLng: 126.92});
  assert.deepEqual(
    [pinned.district, pinned.approxLng, pinned.termsVersion],
    [event.district, 126.92, event.termsVersion],
  );
  await edit(event, {approxLat: 33.46, approxLng: 126.92});
  assert.deepEqual(await refundAndNotice(), [15000, false]);
});

test('an earlier end is judged against the one that each guest agreed to', async () => {
  const {event, guest, refundAndNotice} = await soldEvent();
  await edit(event, {endsAt: at(35)});
  await edit(event, {endsAt: at(32.5)});
  assert.deepEqual(await refundAndNotice(), [15000, false]);
  const newcomer = await server.guest();
  await server.ticket(host, newcomer, event);

  const expectedStake = {applicantCount: 1, totalKrw: 30000};
  await edit(event, {endsAt: at(32.25), expectedStake});
  assert.deepEqual(await refundAndNotice(), [30000, true]);
  await edit(event, {title: '새 제목'});
  assert.deepEqual(await changesTold(guest), [
    [true, {field: 'endsAt', was: at(33), now: at(32.25)}],
  ]);
  assert.deepEqual(await changesTold(newcomer), []);
});

test('a notice says what it was and is, and gives the address only to those who may see it', async () => {
  const {event, guest, refundAndNotice} = await soldEvent();
  const unanswered = await server.guest();
  await server.apply(unanswered, event);
  await edit(event, {address: '예시로 1'});
  assert.deepEqual(await refundAndNotice(), [15000, true]);
  await edit(event, {
    startsAt: at(31),
    venueName: '옥상달',
    address: '예시로 2',
  });
  const moved = [
    true,
    {field: 'startsAt', was: at(30), now: at(31)},
    {field: 'venue', was: '라운지 달빛 (역삼동)', now: '옥상달 (역삼동)'},
  ];
  assert.deepEqual(await changesTold(unanswered), [moved]);
  assert.deepEqual((await changesTold(guest)).toSorted(), [
    [false, {field: 'address', was: null, now: '예시로 1'}],
    [...moved, {field: 'address', was: '예시로 1', now: '예시로 2'}],
  ]);
});

test('a move to a public address does not give away the private one', async () => {
  const event = await server.event(host, {address: '예시로 1, 302호'});
  const unanswered = await server.guest();
  await server.apply(unanswered, event);
  await edit(event, {address: '예시로 2', addressPublic: true});
  assert.deepEqual((await changesTold(unanswered))[0].at(-1), {
    field: 'address',
    was: null,
    now: '예시로 2',
  });
});

test('a move waits while more is at stake than the host confirmed', async () => {
  const {event, guest, refundAndNotice} = await soldEvent();
  const move = expectedStake =>
    tryEdit(event, {startsAt: at(31), expectedStake});
  const {body} = await move({applicantCount: 0, totalKrw: 0});
  assert.deepEqual(
    [body.code, body.stake, body.mayBeRewording],
    ['stake_changed', {applicantCount: 1, totalKrw: 30000}, false],
  );
  assert.deepEqual(await refundAndNotice(), [15000, false]);
  const heard = once(await server.connect(guest), 'event:changed');
  assert.equal((await move(body.stake)).body.startsAt, at(31));
  assert.deepEqual(await heard, [{eventId: event.id}]);
});

test('with applicants, a start is not brought forward to under 24 hours from now', async () => {
  const {event} = await soldEvent();
  assert.deepEqual(verdict(await tryEdit(event, {startsAt: at(23.99)})), [
    409,
    'start_too_soon',
  ]);
  assert.equal((await tryEdit(event, {startsAt: at(24)})).status, 200);
  const empty = await server.event(host);
  assert.equal((await tryEdit(empty, {startsAt: at(1)})).status, 200);
});

test('cancelling refunds exactly the total previewed, earlier leavers included', async () => {
  const {event, ticket} = await soldEvent();
  const leaver = await server.guest();
  const left = await server.ticket(host, leaver, event);
  await leaver.post(`/applications/${left.id}/cancel`);
  const preview = () => host.get(`${pathOf(event)}/cancel-preview`);
  const cancel = expectedStake =>
    host.send('POST', `${pathOf(event)}/cancel`, {
      reason: '태풍',
      expectedStake,
    });
  const seen = await preview();
  assert.deepEqual(seen, {applicantCount: 1, totalKrw: 45000});

  const late = await server.apply(await server.guest(), event);
  assert.deepEqual(verdict(await cancel(seen)), [409, 'stake_changed']);
  const {body} = await cancel(await preview());
  assert.deepEqual(
    [body.status, body.cancelReason, body.refundKrw, body.approvedCount],
    ['cancelled', '태풍', 75000, 0],
  );
  for (const {id} of [ticket, left, late]) {
    assert.deepEqual(await host.get(`/demo/gateway/${id}`), {
      chargedKrw: 30000,
      refundedKrw: 30000,
    });
  }
  assert.deepEqual(verdict(await cancel()), [409, 'event_cancelled']);
  assert.deepEqual(verdict(await tryEdit(event, {status: 'open'})), [
    409,
    'event_cancelled',
  ]);
});

test('a postponement frees tickets already scanned, and a short delay does not', async () => {
  const now = await server.now();
  const staff = await server.host();
  const guest = await server.guest();
  const event = await server.event(staff, {
    startsAt: hoursAfter(now, 1),
    feeKrw: 30000,
  });
  const {id, qr} = await server.ticket(staff, guest, event);
  await staff.post('/checkins', {eventId: event.id, qr});
  const checkedInAfterMoveTo = async hours => {
    await staff.patch(`/host/events/${event.id}`, {
      startsAt: hoursAfter(now, hours),
      endsAt: hoursAfter(now, hours + 3),
    });
    return (await guest.get(`/applications/${id}`)).checkedInAt;
  };
  assert.equal(await checkedInAfterMoveTo(2), now);
  assert.equal(await checkedInAfterMoveTo(25), null);
  assert.equal(
    (await guest.post(`/applications/${id}/cancel`)).refundKrw,
    30000,
  );
});

test('a move promises a refund only to those who can still cancel', async () => {
  const staff = await server.host();
  const startsAt = hoursAfter(await server.now(), 1);
  const event = await server.event(staff, {startsAt, feeKrw: 30000});
  const [inside, onTheWay] = [await server.guest(), await server.guest()];
  const {qr} = await server.ticket(staff, inside, event);
  await server.ticket(staff, onTheWay, event);
  await staff.post('/checkins', {eventId: event.id, qr});
  async function promiseOf(changes) {
    const {body} = await staff.send('PATCH', pathOf(event), {
      ...changes,
      expectedStake: {applicantCount: 0, totalKrw: 0},
    });
    assert.equal(body.stake.applicantCount, 2);
    return [body.stake.totalKrw, body.cannotCancelCount];
  }
  const nextDay = {
    startsAt: hoursAfter(startsAt, 24),
    endsAt: hoursAfter(startsAt, 27),
  };

  assert.deepEqual(await promiseOf({venueName: '옥상달'}), [30000, 1]);
  await server.setClock(startsAt);
  assert.deepEqual(await promiseOf({venueName: '옥상달'}), [0, 2]);
  assert.deepEqual(await promiseOf(nextDay), [60000, 0]);
  assert.equal((await staff.get(pathOf(event))).counts.checkedIn, 1);
});

test("a moved event takes its new place among a guest's events, and stays until its end", async () => {
  const {event, guest} = await soldEvent();
  const other = await server.event(host, {startsAt: at(50)});
  await server.ticket(host, guest, other);
  const listed = async segment =>
    (await guest.get(`/applications?segment=${segment}`)).items.map(
      item => item.eventId,
    );
  assert.deepEqual(await listed('upcoming'), [event.id, other.id]);

  const endsAt = at(400 + 7 * 24);
  await edit(event, {startsAt: at(400), endsAt});
  assert.deepEqual(await listed('upcoming'), [other.id, event.id]);
  await server.setClock(endsAt);
  assert.deepEqual(await listed('upcoming'), [event.id]);
  assert.equal((await guest.get('/home')).nextTicket.event.id, event.id);
  await server.setClock(hoursAfter(endsAt, 1));
  assert.deepEqual(await listed('past'), [event.id, other.id]);
});

test('a notice of a move offers no refund once cancelling has closed', async () => {
  const startsAt = hoursAfter(await server.now(), 30);
  const {event, guest} = await soldEvent({startsAt});
  await server.setClock(hoursAfter(startsAt, 0.5));
  await edit(event, {type: 'solo_bar'});
  assert.deepEqual(await changesTold(guest), [
    [false, {field: 'type', was: event.type, now: 'solo_bar'}],
  ]);
});
