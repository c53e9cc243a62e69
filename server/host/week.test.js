import assert from 'node:assert/strict';
import {after, beforeEach, test} from 'node:test';
import {signedInOffice} from '../office/office.testkit.js';
import {TEST_START, startServer} from '../testkit/server.js';
import {
  applicants,
  at,
  checkIn,
  idsOf,
  listed,
  noticesOf,
} from './desk.testkit.js';
import {assertStatementMatchesGateway} from './statement.testkit.js';

const server = await startServer();
after(server.close);
beforeEach(() => server.setClock(TEST_START));

const korea = dayAndTime => `2027-${dayAndTime}:00+09:00`;
const columnsFrom = (first, csv) =>
  csv
    .trim()
    .split('\r\n')
    .map(line => line.split(',').slice(first).join());
const join = async (event, gender, form) =>
  server.apply(await server.guest({gender}), event, form);

test("a week is seven of Korea's days, and tells door staff of no money", async () => {
  const host = await server.host();
  const events = [];
  for (const start of [
    '03-07T23:59',
    '03-08T00:00',
    '03-14T23:59',
    '03-15T00:00',
  ]) {
    events.push(
      await server.event(host, {startsAt: korea(start), feeKrw: 30000}),
    );
  }
  await server.event(await server.host(), {startsAt: korea('03-09T19:00')});
  await join(events[0], 'male');

  assert.deepEqual(idsOf(await host.get('/host/week?from=2027-03-08')), [
    events[1].id,
    events[2].id,
  ]);
  const thisWeek = await host.get('/host/week');
  assert.deepEqual(idsOf(thisWeek), [events[0].id]);
  const {pendingPaidKrw, ...headcounts} = thisWeek.items[0].counts;
  assert.deepEqual([pendingPaidKrw, headcounts.pendingMale], [30000, 1]);

  const door = await server.colleague(host, 'door');
  for (const {counts} of [
    (await door.get('/host/week')).items[0],
    (await door.get('/host/events')).items[0],
    await door.get(`/host/events/${events[0].id}`),
  ]) {
    assert.deepEqual(counts, headcounts);
  }
});

test('the queue pages through every event by deadline, then by arrival', async () => {
  const host = await server.host();
  const relaxed = await server.event(host, {startsAt: at(50)});
  const urgent = await server.event(host, {startsAt: at(90), answerBy: at(9)});
  const [first, second] = [[], []];
  for (let count = 0; count < 11; count++) {
    const guest = await server.guest();
    second.push((await server.apply(guest, relaxed)).id);
    first.push((await server.apply(guest, urgent)).id);
  }
  await host.post(`/host/applications/${first.shift()}/approve`);

  const page = await host.get('/host/queue');
  const rest = await host.get(`/host/queue?cursor=${page.nextCursor}`);
  assert.deepEqual([...idsOf(page), ...idsOf(rest)], [...first, ...second]);
  assert.deepEqual(
    page.events.map(({id, approvedCount}) => [id, approvedCount]),
    [
      [urgent.id, 1],
      [relaxed.id, 0],
    ],
  );
  assert.deepEqual([rest.items[0].dueAt, rest.nextCursor], [at(50), null]);
  const {pendingCount, firstDueAt, nextStartsAt} = await host.get('/host/desk');
  assert.deepEqual(
    [pendingCount, firstDueAt, nextStartsAt],
    [21, at(9), at(50)],
  );
  assert.deepEqual(idsOf(await (await server.host()).get('/host/queue')), []);
  assert.deepEqual(
    (await noticesOf(host, 'new_application')).map(({actorNickname, data}) => [
      actorNickname,
      data.count,
    ]),
    [
      ['봄날', 11],
      ['봄날', 11],
    ],
  );
});

test('the waiting list shows its places, and joins the queue only for a seat that fits', async () => {
  const host = await server.host();
  const event = await server.event(host, {
    waitingList: true,
    capacity: 2,
    genders: {female: {capacity: 1}, male: {capacity: 1}},
  });
  const seated = await server.ticket(host, await server.guest(), event);
  const early = await join(event, 'female', {waitUntil: at(20)});
  const late = await join(event, 'female', {waitUntil: at(20)});
  const line = await applicants(host, event, 'waiting_list');
  assert.deepEqual(
    Object.fromEntries(line.items.map(each => [each.id, each.waitingPlace])),
    {[early.id]: 1, [late.id]: 2},
  );
  const {counts} = await host.get(`/host/events/${event.id}`);
  assert.deepEqual([counts.waitlistedFemale, counts.toAnswer], [2, 0]);
  assert.deepEqual(idsOf(await host.get('/host/queue')), []);

  await host.post(`/host/applications/${seated.id}/remove`, {reason: '사정'});
  const queue = await host.get('/host/queue');
  assert.deepEqual(idsOf(queue), [early.id, late.id]);
  assert.equal(queue.items[0].dueAt, at(20));
});

test('answers are listed and exported under the question that each guest was asked', async () => {
  const host = await server.host();
  const event = await server.event(host, {
    questions: ['직업', '=주량'],
    doorFeeKrw: 15000,
  });
  const answer = async (nickname, answers) => {
    const application = await server.apply(
      await server.guest({nickname}),
      event,
      {answers},
    );
    await host.post(`/host/applications/${application.id}/approve`);
    return application;
  };
  const first = await answer('가람', ['교사', '+한 병']);
  await host.patch(`/host/events/${event.id}`, {questions: ['취미', '직업']});
  await answer('나래', ['등산', '간호사']);

  const {questions, answers} = await listed(host, first);
  assert.deepEqual(
    [...questions, ...answers],
    ['직업', '=주량', '교사', '+한 병'],
  );
  const csv = await host.get(`/host/events/${event.id}/guests.csv`);
  assert.deepEqual(columnsFrom(7, csv), [
    `"참가 번호","현장 결제(원)","직업","'=주량","취미"`,
    `1,15000,"교사","'+한 병",`,
    '2,15000,"간호사",,"등산"',
  ]);
});

test('the applicant export tells seats taken, held and waited for', async () => {
  const host = await server.host();
  const event = await server.event(host, {
    approval: 'instant',
    waitingList: true,
    capacity: 2,
    feeKrw: 10000,
  });
  await join(event, 'female');
  const holder = await server.guest();
  await holder.post('/applications', {
    eventId: event.id,
    conditionsAccepted: true,
  });
  await join(event, 'male', {waitUntil: at(20)});

  const csv = await host.get(`/host/events/${event.id}/applicants.csv?lang=en`);
  assert.deepEqual(columnsFrom(9, csv), [
    '"Application","Waiting place","Seat held until (Korea time)"',
    '"Approved",,',
    '"Unpaid",,2027-03-01 12:10',
    '"In review",1,',
  ]);
});

test("a statement takes Korea's month by each start, and equals the gateway's books", async () => {
  const host = await server.host();
  const make = (start, more) =>
    server.event(host, {
      startsAt: korea(start),
      feeKrw: 10000,
      doorFeeKrw: 15000,
      ...more,
    });
  const first = await make('03-01T13:00', {title: '=1+1'});
  const last = await make('03-31T23:59', {title: '말일'});
  const april = await make('04-01T00:00');
  await make('03-20T19:00', {status: 'draft'});
  const tickets = [];
  for (const event of [first, first, last, april]) {
    tickets.push(await server.ticket(host, await server.guest(), event));
  }
  await checkIn(host, tickets[0]);
  await host.patch(`/host/events/${first.id}`, {doorFeeKrw: 99000});
  await host.post(`/payments/${tickets[1].payment.id}/refund`, {
    amountKrw: 3000,
  });
  await host.put('/demo/faults', {refundsDown: true});
  await host.post(`/host/events/${last.id}/cancel`, {reason: '사정'});

  const {events, ...totals} = await host.get('/host/statement?month=2027-03');
  assert.deepEqual(totals, {
    month: '2027-03',
    paymentCount: 3,
    chargedKrw: 30000,
    refundedKrw: 3000,
    owedKrw: 10000,
    netKrw: 17000,
    checkedInCount: 1,
    doorKrw: 15000,
  });
  for (const {id} of [...events, april]) {
    await assertStatementMatchesGateway(server, host, id);
  }
  const csv = await host.get('/host/statement.csv?month=2027-03&lang=en');
  assert.deepEqual(csv.trim().split('\r\n'), [
    '"Start (Korea time)","Event","Payments","Charged (KRW)","Refunded (KRW)","Owed (KRW)","Net (KRW)","Checked in","Door fee (KRW)"',
    `2027-03-01 13:00,"'=1+1",2,20000,3000,0,17000,1,15000`,
    '2027-03-31 23:59,"말일",1,10000,0,10000,0,0,0',
    ',"Total",3,30000,3000,10000,17000,1,15000',
  ]);

  const office = await signedInOffice(server);
  const {businessId} = await host.get('/host/desk');
  const inOffice = tail =>
    office.request(`/office/businesses/${businessId}/statement${tail}`);
  assert.match(
    (await inOffice('')).text,
    /Total 3 ₩30,000 ₩3,000 ₩10,000 ₩17,000 ₩15,000/,
  );
  assert.match((await inOffice('?month=2027-04')).text, /Total 1 ₩10,000/);
  assert.equal((await inOffice('.csv?month=2027-03')).html, csv);
  assert.equal((await inOffice('?month=March')).status, 400);

  for (const month of ['2027-13', '2027-03-01', '0000-01', '']) {
    const {status, body} = await host.send(
      'GET',
      `/host/statement?month=${month}`,
    );
    assert.deepEqual([status, body.field], [400, 'month']);
  }
});
