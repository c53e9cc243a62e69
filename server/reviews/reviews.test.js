import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, test} from 'node:test';
import fc from 'fast-check';
import {sql} from 'kysely';
import {DAY_MS, toMs} from '../../rules/koreaTime.js';
import {verdict} from '../testkit/client.js';
import {startServer} from '../testkit/server.js';
import {
  attendedEvent,
  REVIEW_TEXT,
  reviewedBusiness,
} from './reviews.testkit.js';

const server = await startServer();
after(server.close);

const review = (person, ticket, changes) =>
  person.send('POST', '/reviews', {
    applicationId: ticket.id,
    rating: 4,
    text: REVIEW_TEXT,
    ...changes,
  });
const setClock = ms => server.setClock(new Date(ms).toISOString());

test('a review needs a check-in, an ended event and at most 14 days', async () => {
  const [staff, first, last, late, absent] = [
    await server.host(),
    await server.guest(),
    await server.guest(),
    await server.guest(),
    await server.guest(),
  ];
  const {event, tickets} = await attendedEvent(server, staff, [
    first,
    last,
    late,
  ]);
  const unused = await server.ticket(staff, absent, event);
  const endMs = toMs(event.endsAt);

  await setClock(endMs - 1);
  assert.deepEqual(verdict(await review(first, tickets[0])), [
    409,
    'event_not_ended',
  ]);
  await setClock(endMs);
  assert.deepEqual(verdict(await review(absent, unused)), [
    403,
    'not_checked_in',
  ]);
  assert.deepEqual(verdict(await review(absent, tickets[0])), [
    404,
    'not_found',
  ]);
  const twice = await Promise.all([
    review(first, tickets[0]),
    review(first, tickets[0]),
  ]);
  assert.deepEqual(twice.map(verdict).sort(), [
    [200, undefined],
    [409, 'already_reviewed'],
  ]);
  await setClock(endMs + 14 * DAY_MS);
  assert.equal((await review(last, tickets[1], {rating: 5})).status, 200);
  await setClock(endMs + 14 * DAY_MS + 1);
  assert.deepEqual(verdict(await review(late, tickets[2])), [
    409,
    'review_too_late',
  ]);

  const business = await late.get(`/businesses/${staff.business.id}`);
  assert.deepEqual([business.ratingAvg, business.reviewCount], [4.5, 2]);
});

test('bad input is refused, and a refund after check-in keeps the right to review', async () => {
  const [staff, guest] = [await server.host(), await server.guest()];
  const {
    event,
    tickets: [ticket],
  } = await attendedEvent(server, staff, [guest], {feeKrw: 30000});
  await staff.post(`/payments/${ticket.payment.id}/refund`, {amountKrw: 30000});
  await server.setClock(event.endsAt);

  for (const changes of [
    ...[0, 6, 4.5, '4', true].map(rating => ({rating})),
    ...[`  ${'가'.repeat(9)}  `, '😀'.repeat(9), '가'.repeat(1001)].map(
      text => ({text}),
    ),
  ]) {
    const {status, body} = await review(guest, ticket, changes);
    assert.deepEqual([status, body.field], [400, Object.keys(changes)[0]]);
  }
  const text = `${'각'.repeat(999)}😀`;
  const {body} = await review(guest, ticket, {text: text.normalize('NFD')});
  assert.equal(body.text, text);
});

test('a block hides reviews from the blocker alone, until it is lifted', async () => {
  const {staff, authors, path} = await reviewedBusiness(server, [5, 1]);
  const reader = await server.guest();
  const ratingsFor = async person =>
    (await person.get(`${path}/reviews`)).items
      .map(({rating}) => rating)
      .sort();

  await reader.put(`/blocks/${authors[1].id}`);
  await reader.put(`/blocks/${authors[1].id}`);
  assert.deepEqual(await ratingsFor(reader), [5]);
  assert.deepEqual(await ratingsFor(staff), [1, 5]);
  const {blocks} = await reader.get('/me');
  assert.deepEqual(
    blocks.map(({blockedId, nickname}) => [blockedId, nickname]),
    [[authors[1].id, '손님2']],
  );
  assert.deepEqual((await authors[1].get('/me')).blocks, []);

  await reader.delete(`/blocks/${authors[1].id}`);
  assert.deepEqual(await ratingsFor(reader), [1, 5]);
});

test('oneself cannot be blocked, and unknown people and businesses are not found', async () => {
  const reader = await server.guest();
  assert.deepEqual(verdict(await reader.send('PUT', `/blocks/${reader.id}`)), [
    400,
    'own_target',
  ]);
  for (const [method, path] of [
    ['PUT', `/blocks/${randomUUID()}`],
    ['GET', `/businesses/${randomUUID()}`],
    ['GET', `/businesses/${randomUUID()}/reviews`],
  ]) {
    assert.equal((await reader.send(method, path)).status, 404);
  }
});

test('the rating covers exactly the listed reviews after any hiding and restoring', async () => {
  const {staff, authors, reviews, path} = await reviewedBusiness(
    server,
    [5, 3, 1],
  );
  const rows = [
    ...authors.map(({id}) => ['users', id]),
    ...reviews.map(({id}) => ['reviews', id]),
  ];
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...rows),
      fc.boolean(),
      async ([table, id], hidden) => {
        await server.db
          .updateTable(table)
          .set({hidden})
          .where('id', '=', id)
          .execute();
        const {items} = await staff.get(`${path}/reviews`);
        const {ratingAvg, reviewCount} = await staff.get(path);
        const sum = items.reduce((total, {rating}) => total + rating, 0);
        assert.deepEqual(
          [reviewCount, ratingAvg * reviewCount],
          [items.length, sum],
        );
      },
    ),
    {seed: 6, numRuns: 40},
  );
});

test('45 reviews written in one instant page once each', async () => {
  const {
    staff,
    reviews: [{id}],
    path,
  } = await reviewedBusiness(server, [4]);
  await sql`
    with source as (select * from reviews where id = ${id}), visits as (
      insert into applications
        (event_id, user_id, status, fee_krw, refund_rules, conditions, check_in_code, created_at)
      select event_id, user_id, 'cancelled', 0, '[]', '', md5(n::text), created_at
      from source, generate_series(1, 44) n returning id
    )
    insert into reviews (application_id, event_id, business_id, user_id, rating, text, created_at)
    select visits.id, event_id, business_id, user_id, rating, text, created_at
    from source, visits`.execute(server.db);

  const pages = [];
  for (let cursor = ''; cursor !== null; cursor = pages.at(-1).nextCursor) {
    pages.push(await staff.get(`${path}/reviews?cursor=${cursor}`));
  }
  assert.deepEqual(
    pages.map(({items}) => items.length),
    [20, 20, 5],
  );
  assert.equal(
    new Set(pages.flatMap(({items}) => items.map(item => item.id))).size,
    45,
  );
  assert.equal((await staff.get(path)).reviewCount, 45);
});
