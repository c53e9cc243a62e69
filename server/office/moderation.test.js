import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {
  FEE,
  gatewayBooks,
  paidApplication,
  reread,
  sendCancel,
  setRefundsDown,
} from '../applications/money.testkit.js';
import {contentsOf} from '../db/backup.testkit.js';
import {newPhotoId} from '../photos/photos.testkit.js';
import {report, reportThrice, say} from '../reports/reports.testkit.js';
import {REVIEW_TEXT, reviewedBusiness} from '../reviews/reviews.testkit.js';
import {startServer} from '../testkit/server.js';
import {auditedOn, signedInOffice} from './office.testkit.js';

const server = await startServer();
after(server.close);
const office = await signedInOffice(server);

const textAt = async path => (await office.request(`/office/${path}`)).text;
const decide = (type, id, decision) =>
  office.fillIn(`/office/reports/${type}/${id}`, {decision});
const onPerson = ({id}, action) => office.press(`/office/people/${id}`, action);

test('the queue shows a target once, and dismissing restores it', async () => {
  const {reviews, path, staff} = await reviewedBusiness(server, [1]);
  const [{id}] = reviews;
  await report(staff, 'review', id, {reason: 'spam', detail: '<img src=x>'});
  assert.match(await textAt('reports'), /Review Still visible Spam/);
  await reportThrice(server, 'review', id);
  const queue = await textAt('reports');
  assert.match(queue, /Review Hidden .*손님1 .*★ 1 .* 4 open reports/);
  assert.equal(queue.split(REVIEW_TEXT).length, 2);

  const stale = await office.request(`/office/reports/review/${id}`);
  assert.match(stale.text, /Not counted towards hiding &lt;img src=x&gt;/);
  assert.match(
    (await decide('review', id, 'dismiss')).text,
    /No reports are waiting/,
  );
  const late = await office.submit(stale, stale.path, {decision: 'remove'});
  assert.match(late.text, /already settled/);
  assert.equal((await staff.get(path)).reviewCount, 1);
  assert.deepEqual(await auditedOn(server, id), ['reports_dismiss']);
});

test('a decision does not settle a report that came after the page was opened', async () => {
  const {reviews, staff} = await reviewedBusiness(server, [2]);
  const [{id}] = reviews;
  await report(staff, 'review', id);
  const stale = await office.request(`/office/reports/review/${id}`);
  await report(await server.guest(), 'review', id, {detail: '읽지 않은 신고'});
  const refused = await office.submit(stale, stale.path, {decision: 'dismiss'});
  assert.match(
    refused.text,
    /More reports came .*읽지 않은 신고.* 2 open reports/,
  );
  await office.submit(refused, stale.path, {decision: 'dismiss'});
  assert.deepEqual(await auditedOn(server, id), ['reports_dismiss']);
});

test('an event is shown as it read when reported, and removing it refunds everyone', async () => {
  const {host, guest, event, application} = await paidApplication(server, {
    title: '원래 제목',
  });
  await report(guest, 'event', event.id);
  const photoId = await newPhotoId(server, host);
  await host.patch(`/host/events/${event.id}`, {
    version: event.version,
    title: '고친 제목',
    photoIds: [photoId],
  });
  const {text, html} = await office.request(
    `/office/reports/event/${event.id}`,
  );
  assert.ok(html.includes(`/photos/${photoId}/full`));
  assert.match(text, /원래 제목 .* for 1 applicant, and refunds ₩30,000/);
  assert.doesNotMatch(text, /고친 제목|Suspend/);
  assert.equal((await decide('event', event.id, 'suspend')).status, 400);
  await decide('event', event.id, 'remove');
  assert.deepEqual(await gatewayBooks(server, application), [30000, 30000]);
});

test('a suspension outlives deletion until it is lifted, and no table keeps the nickname', async () => {
  const [staff, author] = [
    await server.host(),
    await server.guest({nickname: '<script>별'}),
  ];
  const event = await server.event(staff);
  await server.ticket(staff, author, event);
  const message = await say(server, author, event.id, '<img src=x>');
  await report(staff, 'message', message.id);
  await decide('message', message.id, 'suspend');
  await assert.rejects(server.beginSignIn(author.subject), /suspended/);
  assert.match(await textAt('people'), /&lt;script&gt;별 .* Suspended/);
  await onPerson(author, 'reinstate');
  assert.equal((await server.beginSignIn(author.subject)).status, 'signed_in');

  await onPerson(author, 'suspend');
  await onPerson(author, 'delete');
  assert.doesNotMatch(
    JSON.stringify(await contentsOf(server.ctx.pool)),
    /<script>별/,
  );
  assert.match(await textAt('audit'), /Account deleted Deleted user/);
  assert.match(await textAt('people'), new RegExp(`Deleted user ${author.id}`));
  await assert.rejects(server.beginSignIn(author.subject), /suspended/);
  await onPerson(author, 'reinstate');
  assert.equal(
    (await server.beginSignIn(author.subject)).status,
    'needs_signup',
  );
  assert.match(await textAt('people'), /Nobody is suspended/);
});

test('someone who cannot sign in is found by nickname and deleted, with their ticket refunded', async () => {
  const [staff, guest] = [
    await server.host(),
    await server.guest({nickname: 'Lost Key'}),
  ];
  const ticket = await server.ticket(
    staff,
    guest,
    await server.event(staff, FEE),
  );
  const {html} = await office.request('/office/people?q=+lostkey');
  assert.ok(html.includes(`/office/people/${guest.id}`));
  assert.match(
    await textAt(`people/${guest.id}`),
    /1996-03-05 .* 1 upcoming ticket .* ₩30,000/,
  );
  await onPerson(guest, 'delete');
  assert.deepEqual(await gatewayBooks(server, ticket), [30000, 30000]);
  assert.equal(
    (await server.beginSignIn(guest.subject)).status,
    'needs_signup',
  );
});

test("a business's last staff member is deleted once their events are cancelled", async () => {
  const {host, guest, event, application} = await paidApplication(server);
  const blocked = await onPerson(host, 'delete');
  assert.match(blocked.text, /not deleted, because of: 금요일 밤/);
  const viaGuest = await office.request(
    `/office/people/${guest.id}/events/${event.id}/cancel`,
    {_csrf: blocked.token},
  );
  assert.equal(viaGuest.status, 404);
  await onPerson(host, `events/${event.id}/cancel`);
  assert.deepEqual(await gatewayBooks(server, application), [30000, 30000]);
  await onPerson(host, 'delete');
  assert.deepEqual(await auditedOn(server, host.id), ['account_deleted']);
});

test('a profile is corrected, but not under an application that rests on it', async () => {
  const [host, guest] = [await server.host(), await server.guest()];
  const path = `/office/people/${guest.id}`;
  const profile = {
    nickname: '고친 이름',
    birthDate: '1995-04-05',
    gender: 'male',
  };
  const correct = change => office.fillIn(path, {...profile, ...change});
  const stored = () =>
    server.db
      .selectFrom('users')
      .select(Object.keys(profile))
      .where('id', '=', guest.id)
      .executeTakeFirst();
  const wrong = await correct({nickname: '운영자'});
  assert.match(wrong.text, /not reserved/);
  assert.match((await correct({birthDate: '2020.1.1'})).text, /19 to 120/);
  await correct({birthDate: '1995년 4월 5일'});
  assert.deepEqual(await stored(), profile);
  assert.match(
    await textAt('audit'),
    /Profile corrected Nickname, Birth date, Gender/,
  );

  const event = await server.event(host);
  await server.ticket(host, guest, event);
  assert.match((await correct({birthDate: '19900405'})).text, /has not ended/);
  await server.setClock(event.endsAt);
  assert.match((await correct({gender: 'female'})).text, /Seats were counted/);
  await correct({birthDate: '19900405'});
  assert.deepEqual(await stored(), {...profile, birthDate: '1990-04-05'});
});

test('a refund cannot be recorded as paid by hand while the processor is being asked', async t => {
  const {guest, application} = await paidApplication(server);
  await setRefundsDown(server, true);
  await sendCancel(guest, application);
  await setRefundsDown(server, false);
  await server.ctx.pool.query("update refunds set tried_at = '2020-01-01'");
  const page = await office.request('/office/refunds');
  const [path] = /\/office\/refunds\/[\da-f-]{36}/.exec(page.html);

  const {gateway} = server.ctx;
  const {refund, retryAfterMs} = gateway;
  t.after(() => Object.assign(gateway, {refund, retryAfterMs}));
  let byHand;
  gateway.retryAfterMs = 600_000;
  gateway.refund = async request => {
    byHand = await office.submit(page, `${path}/paid`);
    return refund(request);
  };
  await office.submit(page, `${path}/retry`);
  assert.match(byHand.text, /may still pay/);
  assert.deepEqual(await gatewayBooks(server, application), [30000, 30000]);
});

test('owed refunds are listed and totalled, then retried or recorded as paid by hand', async () => {
  const host = await server.host({name: '정산살롱'});
  const startsAt = '2027-05-01T00:30:00+09:00';
  const event = await server.event(host, {...FEE, startsAt});
  const guests = [await server.guest(), await server.guest()];
  const tickets = [
    await server.ticket(host, guests[0], event),
    await server.ticket(host, guests[1], event),
  ];
  await setRefundsDown(server, true);
  await guests[0].post(`/applications/${tickets[0].id}/cancel`);
  await host.post(
    `/payments/${tickets[1].payment.id}/refund`,
    {amountKrw: 5000},
    {'idempotency-key': 'part'},
  );
  const owed = await office.request('/office/refunds');
  assert.match(owed.text, /₩35,000 2 refunds .* Last failure/);
  const totals = query => textAt(`totals?q=정산&${query}`);
  assert.match(await totals(''), /정산살롱 2 ₩60,000 ₩0 ₩35,000 ₩25,000/);

  await setRefundsDown(server, false);
  const rows = await server.db
    .selectFrom('refunds')
    .select('id')
    .where('status', '=', 'owed')
    .orderBy('amountKrw')
    .execute();
  const [part, whole] = rows.map(({id}) => `/office/refunds/${id}`);
  await office.submit(owed, `${part}/retry`);
  const late = await office.submit(owed, `${part}/paid`);
  assert.match(late.text, /Do not pay it by hand/);
  assert.match(
    (await office.submit(owed, `${whole}/paid`)).text,
    /Every refund has been paid/,
  );
  await server.ctx.sweeps.run();
  assert.deepEqual(await gatewayBooks(server, tickets[0]), [30000, 0]);
  assert.deepEqual(await gatewayBooks(server, tickets[1]), [30000, 5000]);
  assert.equal((await reread(guests[0], tickets[0])).status, 'refunded');

  assert.match(
    await totals('firstDay=2027.5.1&lastDay=20270501'),
    /2 ₩60,000 ₩35,000 ₩0 ₩25,000/,
  );
  assert.match(await totals('lastDay=2027-04-30'), /정산살롱 0 ₩0/);
  assert.match(await totals('firstDay=soon'), /day that exists/);
});
