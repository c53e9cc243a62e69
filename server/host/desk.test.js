import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {hoursAfter} from '../testkit/client.js';
import {TEST_START, startServer} from '../testkit/server.js';

const server = await startServer();
after(server.close);
const host = await server.host();
const at = hours => hoursAfter(TEST_START, hours);

const event = await server.event(host, {feeKrw: 30000});
const path = `/host/events/${event.id}`;
const join = async (nickname, gender, message) =>
  server.apply(await server.guest({nickname, gender}), event, {message});
const approve = ({id}) => host.post(`/host/applications/${id}/approve`);

const formula = await join('=1+1', 'female', '첫 줄\n"둘째", 줄');
const agent = await join('007', 'male', '@SUM(A1)');
const declined = await join('<b>x</b>', 'male');
await join('Blue 달빛', 'female');
await join('100%', 'male');
const unpaid = await server.guest({nickname: '미결제'});
await unpaid.post('/applications', {
  eventId: event.id,
  conditionsAccepted: true,
});
await approve(formula);
await approve(agent);
await host.post(`/payments/${agent.payment.id}/refund`, {amountKrw: 10000});
await host.put('/demo/faults', {refundsDown: true});
await host.post(`/host/applications/${declined.id}/reject`);

const nicknames = async query => {
  const {items} = await host.get(
    `${path}/applications?${new URLSearchParams(query)}`,
  );
  return items.map(({guest}) => guest.nickname).sort();
};

async function download(name, {id} = event) {
  const response = await fetch(`${server.url}/host/events/${id}/${name}`, {
    headers: {authorization: `Bearer ${host.accessToken}`},
  });
  return {
    disposition: response.headers.get('content-disposition'),
    // Response.text() would drop the byte order mark.
    csv: Buffer.from(await response.arrayBuffer()).toString(),
  };
}

test('the counts and the segments of applicants agree', async () => {
  assert.deepEqual((await host.get(path)).counts, {
    unpaid: 1,
    pending: 2,
    pendingFemale: 1,
    pendingMale: 1,
    waitlisted: 0,
    waitlistedFemale: 0,
    waitlistedMale: 0,
    toAnswer: 2,
    expected: 2,
    pendingPaidKrw: 60000,
    approved: 2,
    checkedIn: 0,
    ended: 1,
  });
  assert.equal((await host.get('/host/desk')).pendingCount, 2);
  assert.deepEqual(await nicknames({status: 'approved'}), ['007', '=1+1']);
  assert.deepEqual(await nicknames({status: 'ended'}), ['<b>x</b>']);
  assert.deepEqual(
    await nicknames({status: 'pending_review', gender: 'male'}),
    ['100%'],
  );
});

test('search takes what was typed as text, in any spelling', async () => {
  for (const q of ['ＢＬＵＥ', 'blue달', ' 달빛 '.normalize('NFD')]) {
    assert.deepEqual(await nicknames({q}), ['Blue 달빛']);
  }
  assert.deepEqual(await nicknames({q: '%'}), ['100%']);
  assert.deepEqual(await nicknames({q: '_'}), []);
});

test('a host never sees a birth date, a sign-in or a ticket code', async () => {
  const {items} = await host.get(`${path}/applications`);
  assert.deepEqual(items.find(({id}) => id === formula.id).guest, {
    id: formula.userId,
    nickname: '=1+1',
    gender: 'female',
    birthYear: 1996,
  });
  const shown = JSON.stringify([
    items,
    await host.get(`${path}/takings`),
    await download('guests.csv'),
    await download('takings.csv'),
  ]);
  const codes = await server.db
    .selectFrom('applications')
    .select('checkInCode')
    .execute();
  for (const secret of [
    '1996-03-05',
    unpaid.subject,
    ...codes.map(row => row.checkInCode),
  ]) {
    assert.ok(!shown.includes(secret), secret);
  }
});

test('takings tell refunds made from refunds owed', async () => {
  const {totals, items} = await host.get(`${path}/takings`);
  assert.deepEqual(totals, {
    paymentCount: 5,
    chargedKrw: 150000,
    refundedKrw: 10000,
    owedKrw: 30000,
    netKrw: 110000,
    checkedInCount: 0,
    doorKrw: 0,
  });
  assert.equal(items.length, 5);
});

test('exports open in Korean Excel, in Korea time, and text stays text', async () => {
  const {csv, disposition} = await download('guests.csv');
  assert.equal(disposition, 'attachment; filename="guests-20270305-1600.csv"');
  const [header, ...lines] = csv.split('\r\n');
  assert.ok(header.startsWith('\ufeff"닉네임","성별"'));
  assert.deepEqual(lines.sort(), [
    '',
    `"'007","남성",1996,2027-03-01 12:00,,20000,"'@SUM(A1)",2,0`,
    `"'=1+1","여성",1996,2027-03-01 12:00,,30000,"첫 줄\n""둘째"", 줄",1,0`,
  ]);
  assert.match(
    (await download('takings.csv?lang=en')).csv,
    /\r\n2027-03-01 12:00,"<b>x<\/b>","Male","Declined",30000,0,30000,0,/,
  );
});

test("a free event's guest sheet is in order of nickname, with nothing taken", async () => {
  const free = await server.event(host);
  for (const nickname of ['하늘', '가람', '나래']) {
    await approve(await server.apply(await server.guest({nickname}), free));
  }
  const {csv} = await download('guests.csv', free);
  const [, ...rows] = csv.trimEnd().split('\r\n');
  assert.deepEqual(
    rows.map(row => row.split(',')).map(cells => [cells[0], cells[5]]),
    [
      ['"가람"', '0'],
      ['"나래"', '0'],
      ['"하늘"', '0'],
    ],
  );
});

test('applicants page in the order they came, each once', async () => {
  const busy = await server.event(host);
  const ids = [];
  for (let minute = 1; minute <= 22; minute++) {
    await server.ctx.clock.set(new Date(at(minute / 60)), true);
    ids.push((await server.apply(await server.guest(), busy)).id);
  }
  const list = `/host/events/${busy.id}/applications`;
  const first = await host.get(list);
  const second = await host.get(`${list}?cursor=${first.nextCursor}`);
  assert.deepEqual(
    [...first.items, ...second.items].map(({id}) => id),
    ids,
  );
  assert.equal(second.nextCursor, null);
});

test("each of a business's events is in one segment, and its venues are offered again", async () => {
  const staff = await server.host();
  const make = (title, hours, more) =>
    server.event(staff, {title, startsAt: at(hours), ...more});
  await make('later', 50, {address: '새 주소'});
  await make('running', 4, {address: '옛 주소'});
  await make('over', 1);
  await make('draft', 60, {status: 'draft', venueName: '옥상달'});
  const called = await make('called off', 40);
  await staff.post(`/host/events/${called.id}/cancel`, {reason: '사정'});
  await server.setClock(at(5));

  const titles = async segment =>
    (await staff.get(`/host/events?segment=${segment}`)).items.map(
      ({title}) => title,
    );
  assert.deepEqual(await titles('upcoming'), ['running', 'later']);
  assert.deepEqual(await titles('drafts'), ['draft']);
  assert.deepEqual(await titles('past'), ['called off', 'over']);
  const {upcomingCount, draftCount, pendingCount} =
    await staff.get('/host/desk');
  assert.deepEqual([upcomingCount, draftCount, pendingCount], [2, 1, 0]);
  assert.deepEqual(
    (await staff.get('/host/venues')).items.map(venue => [
      venue.venueName,
      venue.address,
    ]),
    [
      ['옥상달', null],
      ['라운지 달빛', '새 주소'],
    ],
  );
});

test('a blank parameter is no filter', async () => {
  assert.deepEqual(
    await nicknames({status: '', q: ' ', cursor: ''}),
    await nicknames({}),
  );
});
