// A business's events as its own staff see them.
import {sql} from 'kysely';
import {applicationSql} from '../applications/predicates.js';
import {anyOf} from '../db/anyOf.js';
import {isUpcomingSql} from '../eventEnd.js';
import {loadEvents} from '../events/loadEvents.js';
import {pageByTime} from '../http/paging.js';
import {NET_KRW} from '../payments/sums.js';
import {requireOwn} from '../staff/ownership.js';

const {isUnpaid, awaitsAnswer, hasTicket, isEnded} = applicationSql;

const NOBODY = {
  unpaid: 0,
  pending: 0,
  pendingFemale: 0,
  pendingMale: 0,
  pendingPaidKrw: 0,
  approved: 0,
  checkedIn: 0,
  ended: 0,
};
export const COUNT_NAMES = Object.keys(NOBODY);

export const SEGMENTS = {
  upcoming: {direction: 'asc', holds: isUpcomingSql},
  drafts: {direction: 'asc', holds: () => sql`events.status = 'draft'`},
  past: {
    direction: 'desc',
    holds: now => sql`events.status <> 'draft' and not ${isUpcomingSql(now)}`,
  },
};

// Joining on null costs no lookup, and only those in review are counted by gender or fee.
const ifInReview = column =>
  sql`case when ${awaitsAnswer('a')} then ${sql.ref(column)} end`;

async function withCounts({db}, events) {
  const {rows} = await sql`
    select a.event_id,
      count(*) filter (where ${isUnpaid('a')}) as unpaid,
      count(*) filter (where ${awaitsAnswer('a')}) as pending,
      count(*) filter (where ${awaitsAnswer('a')} and u.gender = 'female') as pending_female,
      count(*) filter (where ${awaitsAnswer('a')} and u.gender = 'male') as pending_male,
      coalesce(sum(${NET_KRW})
        filter (where ${awaitsAnswer('a')}), 0) as pending_paid_krw,
      count(*) filter (where ${hasTicket('a')}) as approved,
      count(*) filter (where ${hasTicket('a')} and a.checked_in_at is not null) as checked_in,
      count(*) filter (where ${isEnded('a')}) as ended
    from applications a
    left join users u on u.id = ${ifInReview('a.user_id')}
    left join payments p on p.application_id = ${ifInReview('a.id')} and p.paid_at is not null
    where a.event_id = ${anyOf(events.map(event => event.id))}
    group by a.event_id
  `.execute(db);
  const counts = new Map(rows.map(({eventId, ...row}) => [eventId, row]));
  return events.map(event => ({
    ...event,
    counts: counts.get(event.id) ?? NOBODY,
  }));
}

export const findOwnEvent = async ({db}, {viewer, params}) =>
  requireOwn(
    viewer,
    await db
      .selectFrom('events')
      .select(['id', 'businessId', 'startsAt'])
      .where('id', '=', params.id)
      .executeTakeFirst(),
    'event',
  );

export async function loadHostEvent(ctx, call, id) {
  const [event] = await loadEvents(ctx, call, [id]);
  return (await withCounts(ctx, [requireOwn(call.viewer, event, 'event')]))[0];
}

export async function listHostEvents(ctx, call) {
  const {viewer, query, now} = call;
  const {direction, holds} = SEGMENTS[query.segment];
  const {items, nextCursor} = await pageByTime(
    ctx.db
      .selectFrom('events')
      .where('businessId', '=', viewer.businessId)
      .where(holds(now)),
    {cursor: query.cursor, by: ['startsAt', 'id'], direction},
  );
  const ids = items.map(row => row.pageId);
  return {
    items: await withCounts(ctx, await loadEvents(ctx, call, ids)),
    nextCursor,
  };
}
