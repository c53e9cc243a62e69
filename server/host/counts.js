// How many of an event's applicants stand where.
import {sql} from 'kysely';
import {isManager} from '../../rules/staff.js';
import {NET_KRW} from '../applications/money.js';
import {applicationSql} from '../applications/predicates.js';
import {anyOfPlannedOnce} from '../db/anyOf.js';

const IN_REVIEW = applicationSql.awaitsAnswer('a');
const WAITLISTED = applicationSql.isOnWaitingList('a');
const CAME = sql`a.checked_in_at is not null`;

/** As the door counts: someone who came stays counted after a refund. */
export const IS_EXPECTED = sql`(${applicationSql.hasTicket('a')} or ${CAME})`;

const HAS_FREE_SEAT = sql`case
  when e.female_capacity is null
    then e.approved_count + e.female_held + e.male_held < e.capacity
  when (select gender from users where id = a.user_id) = 'female'
    then e.female_approved + e.female_held < e.female_capacity
  else e.male_approved + e.male_held < e.male_capacity end`;

/** Of the application `a` to the event `e`. The waiting list needs none until a seat opens. */
export const NEEDS_ANSWER = sql`(${IN_REVIEW} and (not ${WAITLISTED} or ${HAS_FREE_SEAT}))`;

const count = condition => sql`count(*) filter (where ${condition})`;

const withGenders = (name, condition) => ({
  [name]: count(condition),
  [`${name}Female`]: count(sql`${condition} and u.gender = 'female'`),
  [`${name}Male`]: count(sql`${condition} and u.gender = 'male'`),
});

const HEADCOUNTS = {
  unpaid: count(applicationSql.isUnpaid('a')),
  ...withGenders('pending', IN_REVIEW),
  ...withGenders('waitlisted', WAITLISTED),
  toAnswer: count(NEEDS_ANSWER),
  approved: count(applicationSql.hasTicket('a')),
  expected: count(IS_EXPECTED),
  checkedIn: count(CAME),
  ended: count(applicationSql.isEnded('a')),
};
export const HEADCOUNT_NAMES = Object.keys(HEADCOUNTS);

const WITH_MONEY = {
  ...HEADCOUNTS,
  pendingPaidKrw: sql`coalesce(sum(${NET_KRW}), 0)`,
};

// Joining on null costs no lookup, and only those in review are counted by gender or fee.
const ifInReview = column =>
  sql`case when ${IN_REVIEW} then ${sql.ref(column)} end`;

/** The events, each with its `counts`. Door staff get no sum of money. */
export async function withCounts({db}, viewer, events) {
  const figures = Object.entries(isManager(viewer) ? WITH_MONEY : HEADCOUNTS);
  const {rows} = await sql`
    select a.event_id, ${sql.join(figures.map(([name, figure]) => figure.as(name)))}
    from applications a
    join events e on e.id = a.event_id
    left join users u on u.id = ${ifInReview('a.user_id')}
    left join payments p on p.application_id = ${ifInReview('a.id')} and p.paid_at is not null
    where e.id = ${anyOfPlannedOnce(events.map(event => event.id))}
    group by a.event_id
  `.execute(db);
  const counts = new Map(rows.map(({eventId, ...row}) => [eventId, row]));
  const nobody = Object.fromEntries(figures.map(([name]) => [name, 0]));
  return events.map(event => ({
    ...event,
    counts: counts.get(event.id) ?? nobody,
  }));
}
