import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {after, test} from 'node:test';
import {sql} from 'kysely';
import {settleRefunds} from '../payments/refunds.js';
import {report, say} from '../reports/reports.testkit.js';
import {REVIEW_TEXT} from '../reviews/reviews.testkit.js';
import {hoursAfter, verdict} from '../testkit/client.js';
import {startServer} from '../testkit/server.js';
import {deleteAccount} from './deletion.js';
import {createInvite} from '../staff/invites.js';
import {reinstateUser, suspendUser} from '../reports/suspension.js';
import {removeStaff} from '../staff/team.js';

const server = await startServer();
after(server.close);

const operate = (decision, subject) =>
  server.ctx.transaction(tx =>
    decision(tx, subject, tx.clock.now(), {byOperator: true}),
  );
const keyed = (key = randomUUID()) => ({'idempotency-key': key});

async function tablesHolding(text) {
  const {rows: tables} = await sql`
    select tablename from pg_tables where schemaname = 'public' order by 1`.execute(
    server.db,
  );
  const found = [];
  for (const {tablename} of tables) {
    const {rows} = await sql`
      select 1 from ${sql.id(tablename)} t where strpos(t::text, ${text}) > 0`.execute(
      server.db,
    );
    if (rows.length > 0) {
      found.push(tablename);
    }
  }
  return found;
}

async function colleagueOf({business}) {
  const {inviteCode} = await operate(createInvite, business.id);
  const person = await server.guest();
  await person.post('/me/business', {inviteCode});
  return person;
}

test('deletion leaves no nickname, birth date, subject or message in any table', async () => {
  const profile = {
    nickname: '지워질이름',
    birthDate: '1987-11-23',
    subject: 'google-subject-to-erase',
  };
  const message = '신청할 때 쓴 자기소개';
  const [staff, leaver, other] = [
    await server.host(),
    await server.guest(profile),
    await server.guest(),
  ];
  const startsAt = hoursAfter(await server.now(), 1);
  const event = await server.event(staff, {startsAt, feeKrw: 30000});
  await server.ticket(staff, other, event);
  const {id, payment} = await server.apply(leaver, event, {message});
  await staff.post(`/host/applications/${id}/approve`, {}, keyed());
  const scan = {eventId: event.id, applicationId: id};
  await staff.post('/checkins', scan, keyed());
  await staff.send('POST', '/checkins', scan, keyed());
  const refund = [`/payments/${payment.id}/refund`, {amountKrw: 1000}, keyed()];
  await staff.post(...refund);
  const said = await say(server, leaver, event.id, '반가워요');
  await server.setClock(event.endsAt);
  const review = await leaver.post(
    '/reviews',
    {applicationId: id, rating: 5, text: REVIEW_TEXT},
    keyed(),
  );
  await report(other, 'user', leaver.id);
  await report(other, 'message', said.id);
  await report(other, 'review', review.id);
  await report(leaver, 'user', other.id);
  await other.put(`/blocks/${leaver.id}`, {}, keyed());
  assert.deepEqual(await tablesHolding(profile.nickname), [
    'idempotency_keys',
    'users',
  ]);

  const closed = once(await server.connect(leaver), 'disconnect');
  await leaver.delete('/me', undefined, keyed());
  await closed;

  for (const text of [...Object.values(profile), message]) {
    assert.deepEqual(await tablesHolding(text), [], text);
  }
  await staff.post(...refund);
  const kept = await server.db
    .selectFrom('payments')
    .select(['amountKrw', 'refundedKrw'])
    .where('userId', '=', leaver.id)
    .execute();
  assert.deepEqual(kept, [{amountKrw: 30000, refundedKrw: 1000}]);
  for (const [path, text] of [
    [`/businesses/${event.businessId}/reviews`, REVIEW_TEXT],
    [`/chats/${event.id}/messages`, '반가워요'],
  ]) {
    assert.deepEqual(
      (await staff.get(path)).items.map(item => item.text),
      [text],
    );
  }
  assert.equal((await leaver.send('GET', '/me')).status, 401);
  const returned = await server.guest(profile);
  assert.notEqual(returned.id, leaver.id);
  assert.deepEqual((await returned.get('/me')).payments, []);
});

test('a future ticket blocks deletion, and pending applications end by the usual rules', async () => {
  const [staff, guest] = [await server.host(), await server.guest()];
  const booked = await server.event(staff);
  const ticket = await server.ticket(staff, guest, booked);
  const startsAt = hoursAfter(await server.now(), 30);
  const pending = await server.apply(
    guest,
    await server.event(staff, {startsAt, feeKrw: 30000}),
  );

  const refused = await guest.send('DELETE', '/me');
  assert.deepEqual(verdict(refused), [409, 'deletion_blocked']);
  assert.deepEqual(refused.body.events, [
    {
      eventId: booked.id,
      applicationId: ticket.id,
      title: booked.title,
      startsAt: booked.startsAt,
      checkedIn: false,
    },
  ]);
  assert.deepEqual(
    (await guest.get('/me/deletion')).events,
    refused.body.events,
  );
  assert.equal(
    (await guest.get(`/applications/${pending.id}`)).status,
    'pending_review',
  );

  await guest.post(`/applications/${ticket.id}/cancel`);
  await guest.delete('/me');
  assert.equal(
    (await staff.get(`/demo/gateway/${pending.id}`)).refundedKrw,
    15000,
  );
});

test('the seat of a guest who left during an event can still be refunded', async () => {
  const [staff, guest] = [await server.host(), await server.guest()];
  const event = await server.event(staff, {feeKrw: 30000});
  const {payment} = await server.ticket(staff, guest, event);
  await server.setClock(event.startsAt);
  await guest.delete('/me');
  const refund = await staff.post(`/payments/${payment.id}/refund`, {
    amountKrw: 30000,
  });
  assert.equal(refund.refundedKrw, 30000);
  assert.equal((await staff.get(`/events/${event.id}`)).approvedCount, 0);
});

test('of two colleagues leaving at once, the last must cancel the live events', async () => {
  const first = await server.host();
  const staff = [first, await colleagueOf(first)];
  const event = await server.event(first);
  const replies = await Promise.all(
    staff.map(person => person.send('DELETE', '/me')),
  );
  assert.deepEqual(replies.map(({status}) => status).sort(), [200, 409]);

  const last = staff[replies.findIndex(({status}) => status === 409)];
  await last.post(`/host/events/${event.id}/cancel`, {reason: '폐업했어요'});
  assert.equal((await last.send('DELETE', '/me')).status, 200);
});

test('deleting a suspended account refunds its ticket and keeps the suspension until it is lifted', async () => {
  const [staff, person] = [await server.host(), await server.guest()];
  const event = await server.event(staff, {feeKrw: 30000});
  const ticket = await server.ticket(staff, person, event);
  await operate(suspendUser, person.id);
  const {refundIds} = await operate(deleteAccount, person.id);
  await settleRefunds(server.ctx, refundIds);
  assert.equal(
    (await staff.get(`/demo/gateway/${ticket.id}`)).refundedKrw,
    30000,
  );
  assert.deepEqual(await tablesHolding(person.subject), []);
  await assert.rejects(server.beginSignIn(person.subject), /suspended/);
  await operate(reinstateUser, person.id);
  assert.equal(
    (await server.beginSignIn(person.subject)).status,
    'needs_signup',
  );
});

test('a removed staff member loses the host calls and their socket at once', async () => {
  const [staff, rival] = [await server.host(), await server.host()];
  const closed = once(await server.connect(staff), 'disconnect');
  const removeFrom = ({business}) =>
    operate(removeStaff, {userId: staff.id, businessId: business.id});
  await assert.rejects(removeFrom(rival), /No such user/);
  await removeFrom(staff);
  await closed;
  assert.equal((await staff.send('GET', '/host/events')).status, 403);
  assert.equal((await staff.get('/me')).user.role, 'participant');
});

test('My page gives the newest page of each list and where it goes on', async () => {
  const [staff, guest] = [await server.host(), await server.guest()];
  await server.apply(guest, await server.event(staff, {feeKrw: 30000}));
  await sql`
    insert into reports (reporter_id, target_type, target_id, reason, created_at)
    select ${guest.id}, 'event', gen_random_uuid(), 'spam', now()
    from generate_series(1, 25)`.execute(server.db);

  const {payments, reports, nextCursors} = await guest.get('/me');
  assert.deepEqual(
    payments.map(({amountKrw}) => amountKrw),
    [30000],
  );
  const rest = await guest.get(`/reports?cursor=${nextCursors.reports}`);
  assert.deepEqual(
    [reports.length, rest.items.length, nextCursors.payments],
    [20, 5, null],
  );
});
