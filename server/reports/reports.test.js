import assert from 'node:assert/strict';
import {once} from 'node:events';
import {after, test} from 'node:test';
import {reinstateUser} from './suspension.js';
import {REVIEW_TEXT, reviewedBusiness} from '../reviews/reviews.testkit.js';
import {verdict} from '../testkit/client.js';
import {startServer} from '../testkit/server.js';
import {decide, guests, report, reportThrice, say} from './reports.testkit.js';

const server = await startServer();
after(server.close);

const countOf = async (person, path) => (await person.get(path)).items.length;
const tryReport = async (person, targetType, targetId) =>
  verdict(
    await person.send('POST', '/reports', {
      targetType,
      targetId,
      reason: 'spam',
    }),
  );

async function room(guestCount) {
  const staff = await server.host();
  const event = await server.event(staff);
  const members = await guests(server, guestCount);
  for (const member of members) {
    await server.ticket(staff, member, event);
  }
  return {staff, event, members, history: `/chats/${event.id}/messages`};
}

test('a report hides a review from the reporter, and three people hide it from all', async () => {
  const {
    staff,
    reviews: [{id}],
    path,
  } = await reviewedBusiness(server, [1]);
  const [first, second, third] = await guests(server, 3);
  const filed = await report(first, 'review', id, {detail: ' 욕설이 있어요 '});
  assert.deepEqual([filed.status, filed.detail], ['open', '욕설이 있어요']);
  assert.equal((await report(first, 'review', id)).id, filed.id);
  await report(second, 'review', id);
  assert.equal(await countOf(first, `${path}/reviews`), 0);
  assert.equal(await countOf(third, `${path}/reviews`), 1);

  await report(third, 'review', id);
  assert.equal(await countOf(staff, `${path}/reviews`), 0);
  assert.equal((await staff.get(path)).reviewCount, 0);
});

test('dismissal restores the target, tells the reporters and stops counting them', async () => {
  const {
    staff,
    reviews: [{id}],
    path,
  } = await reviewedBusiness(server, [1]);
  const reporters = await reportThrice(server, 'review', id);
  assert.equal((await staff.get(path)).reviewCount, 0);
  await decide(server, 'dismiss', 'review', id);

  const {
    reports: [filed],
  } = await reporters[0].get('/me');
  assert.deepEqual([filed.status, filed.targetName], ['dismissed', '손님1']);
  const {
    items: [notice],
  } = await reporters[0].get('/notifications');
  assert.deepEqual(
    [notice.kind, notice.targetId],
    ['report_resolved', filed.id],
  );
  assert.equal(await countOf(reporters[0], `${path}/reviews`), 1);
  await assert.rejects(
    decide(server, 'remove', 'review', id),
    /already resolved/,
  );

  for (const reporter of reporters) {
    assert.equal((await report(reporter, 'review', id)).status, 'open');
  }
  assert.equal((await staff.get(path)).reviewCount, 1);
});

test('deleted accounts and the reviewed business do not count towards the three', async () => {
  const {staff, authors, reviews, path} = await reviewedBusiness(server, [1]);
  const [leaver, ...others] = await guests(server, 3);
  const targets = [
    ['review', reviews[0].id],
    ['user', authors[0].id],
  ];
  for (const person of [leaver, staff, ...others]) {
    await Promise.all(targets.map(target => report(person, ...target)));
    if (person === leaver) {
      await leaver.delete('/me');
    }
  }
  assert.equal((await staff.get(path)).reviewCount, 1);
  const queued = await server.db
    .selectFrom('reports')
    .select('snapshot')
    .where('targetId', '=', reviews[0].id)
    .execute();
  assert.deepEqual(
    queued.map(({snapshot}) => snapshot.text),
    Array(4).fill(REVIEW_TEXT),
  );
});

test('a removed review stays removed when a later report is dismissed', async () => {
  const {
    staff,
    reviews: [{id}],
    path,
  } = await reviewedBusiness(server, [1]);
  const [first, second] = await guests(server, 2);
  await report(first, 'review', id);
  await decide(server, 'remove', 'review', id);
  await report(second, 'review', id);
  await decide(server, 'dismiss', 'review', id);
  assert.equal((await staff.get(path)).reviewCount, 0);
  assert.equal((await first.get('/reports')).items[0].status, 'actioned');
});

test('a hidden person loses their reviews and keeps their sign-in, until suspended', async () => {
  const {
    staff,
    authors: [author],
    path,
  } = await reviewedBusiness(server, [1]);
  await reportThrice(server, 'user', author.id);
  assert.equal((await staff.get(path)).reviewCount, 0);
  const closed = once(await server.connect(author), 'disconnect');

  await decide(server, 'suspend', 'user', author.id);
  await closed;
  assert.equal((await author.send('GET', '/me')).status, 401);
  await assert.rejects(server.beginSignIn(author.subject), /suspended/);

  await server.ctx.transaction(tx =>
    reinstateUser(tx, author.id, tx.clock.now()),
  );
  assert.equal((await server.beginSignIn(author.subject)).status, 'signed_in');
  assert.equal((await staff.get(path)).reviewCount, 1);
});

test('only what the reporter can see can be reported', async () => {
  const {
    staff,
    event,
    members: [writer],
  } = await room(1);
  const message = await say(server, writer, event.id, '안녕하세요');
  const draft = await server.event(staff, {status: 'draft'});
  const outsider = await server.guest();
  for (const target of [
    ['message', message.id],
    ['user', writer.id],
    ['event', draft.id],
    ['review', event.id],
  ]) {
    assert.deepEqual(await tryReport(outsider, ...target), [404, 'not_found']);
  }
  for (const target of [
    ['message', message.id],
    ['user', writer.id],
  ]) {
    assert.deepEqual(await tryReport(writer, ...target), [400, 'own_target']);
    assert.deepEqual(await tryReport(staff, ...target), [200, undefined]);
  }
});

test('a message is hidden by three members, and suspending its author removes it', async () => {
  const {
    staff,
    event,
    members: [writer, ...readers],
    history,
  } = await room(4);
  const {id} = await say(server, writer, event.id, '나쁜 말');
  assert.equal(await countOf(staff, history), 1);
  await Promise.all(readers.map(reader => report(reader, 'message', id)));
  assert.equal(await countOf(staff, history), 0);

  await decide(server, 'suspend', 'message', id);
  const {
    items: [message],
  } = await staff.get(history);
  assert.equal(message.removed, true);
  assert.doesNotMatch(JSON.stringify(message), /나쁜 말/);
  assert.equal((await writer.send('GET', '/me')).status, 401);
});

test('a hidden event keeps its tickets, and removing it refunds everyone', async () => {
  const [staff, holder, newcomer] = [
    await server.host(),
    ...(await guests(server, 2)),
  ];
  const event = await server.event(staff, {title: '처음 제목', feeKrw: 30000});
  const ticket = await server.ticket(staff, holder, event);
  await report(holder, 'event', event.id);
  await reportThrice(server, 'event', event.id);
  await staff.patch(`/host/events/${event.id}`, {title: '고친 제목'});

  assert.equal(
    await countOf(newcomer, `/businesses/${staff.business.id}/events`),
    0,
  );
  await assert.rejects(server.apply(newcomer, event), /: 4\d\d /);
  assert.equal((await holder.get(`/applications/${ticket.id}`)).qr, ticket.qr);
  assert.equal((await holder.get('/me')).reports[0].targetName, '처음 제목');

  await assert.rejects(
    decide(server, 'suspend', 'event', event.id),
    /dismiss, remove/,
  );
  await decide(server, 'remove', 'event', event.id);
  assert.equal(
    (await holder.get(`/applications/${ticket.id}`)).status,
    'refunded',
  );
  assert.deepEqual(await holder.get(`/demo/gateway/${ticket.id}`), {
    chargedKrw: 30000,
    refundedKrw: 30000,
  });
});

test('removing an event that has ended moves no money', async () => {
  const [staff, holder] = [await server.host(), await server.guest()];
  const event = await server.event(staff, {feeKrw: 30000});
  const ticket = await server.ticket(staff, holder, event);
  await server.setClock(event.endsAt);
  await report(holder, 'event', event.id);
  await decide(server, 'remove', 'event', event.id);
  assert.equal((await holder.get(`/demo/gateway/${ticket.id}`)).refundedKrw, 0);
});
