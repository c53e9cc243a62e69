// Whatever frees a seat offers it here in the same transaction, under the seat lock.
// So on an instant event a newcomer never finds a seat that someone is waiting for.
import {sql} from 'kysely';
import {answerDueAt} from '../../rules/application.js';
import {closedReason, isInstant} from '../../rules/eligibility.js';
import {GENDERS} from '../../rules/fields.js';
import {inBatches} from '../db/batches.js';
import {isBanned} from '../guests/bans.js';
import {notFound} from '../http/errors.js';
import {lockApplications, lockEvent} from './locks.js';
import {advance} from './machine.js';
import {notifyAbout, notifyManagers} from './notices.js';
import {applicationSql} from './predicates.js';
import {hasSeatFor, seatDealer} from './seats.js';

/** Those who may be given a seat, first in line first. */
async function lockLine(tx, event, now) {
  const line = await lockApplications(tx, event, query =>
    query
      .where(applicationSql.isOnWaitingList('a'))
      .where(sql`not ${isBanned(event.businessId, sql.ref('a.userId'))}`)
      .where(sql`(select suspended_at is null from users where id = a.user_id)`)
      .orderBy('a.lineSeq'),
  );
  return line.filter(
    ({reviewSince, waitUntil}) =>
      now < answerDueAt(event, reviewSince, waitUntil),
  );
}

async function sendSeatAlerts(tx, event, genders, now) {
  const canUseSeat = sql`not ${isBanned(event.businessId, sql.ref('users.id'))} and not exists (
    select from applications a where a.user_id = users.id and a.event_id = ${event.id}
      and (${applicationSql.hasTicket('a')} or ${applicationSql.awaitsAnswer('a')}))`;
  const asked = await tx.db
    .deleteFrom('seatAlerts')
    .using('users')
    .whereRef('users.id', '=', 'seatAlerts.userId')
    .where('seatAlerts.eventId', '=', event.id)
    .where('users.gender', 'in', genders)
    .returning(['userId', canUseSeat.as('canUseSeat')])
    .execute();
  const notices = asked
    .filter(row => row.canUseSeat)
    .map(({userId}) => ({userId, kind: 'seat_open', targetId: event.id}));
  for (const some of inBatches(notices)) {
    await notifyAbout(tx, event, some, now);
  }
}

/**
 * Seats the waiting list of an instant event, and announces the seats that the list leaves
 * over to everyone who asked. Gives the waiting applications that a seat was there for.
 */
export async function fillOpenSeats(tx, event, now) {
  if (
    event.status === 'cancelled' ||
    !GENDERS.some(gender => hasSeatFor(event, gender))
  ) {
    return [];
  }
  const paper = {...event};
  const next = (await lockLine(tx, event, now)).filter(seatDealer(paper));
  if (isInstant(event)) {
    await advance(tx, event, next, 'approved', {now});
  }
  const leftOver = GENDERS.filter(gender => hasSeatFor(paper, gender));
  if (leftOver.length > 0 && !closedReason(event, now)) {
    await sendSeatAlerts(tx, event, leftOver, now);
  }
  return next;
}

/** The same for a seat given back. A host who chooses each guest is told to choose. */
export async function passOnSeats(tx, event, now) {
  const next = await fillOpenSeats(tx, event, now);
  if (next.length > 0 && !isInstant(event)) {
    await notifyManagers(tx, event, {kind: 'seat_for_waiter'}, now);
  }
}

/** For someone whom lines have passed over, once their ban or suspension is lifted. */
export async function resumeWaiting(tx, userId, now) {
  const waits = await tx.db
    .selectFrom('applications as a')
    .select('eventId')
    .where('userId', '=', userId)
    .where(applicationSql.isOnWaitingList('a'))
    .orderBy('eventId')
    .execute();
  for (const {eventId} of waits) {
    await fillOpenSeats(tx, await lockEvent(tx, eventId, 'seats'), now);
  }
}

/** How many others await an answer for the seats that the viewer could have. */
export async function readLine({db}, {viewer, params}) {
  const rivals = db
    .selectFrom('applications as a')
    .innerJoin('users as u', 'u.id', 'a.userId')
    .whereRef('a.eventId', '=', 'e.id')
    .where(applicationSql.awaitsAnswer('a'))
    .where('u.id', '<>', viewer.id)
    .where(sql`(e.female_capacity is null or u.gender = ${viewer.gender})`);
  const line = await db
    .selectFrom('events as e')
    .select(rivals.select(sql`count(*)`.as('count')).as('waitingCount'))
    .select(sql`e.female_capacity is not null`.as('byGender'))
    .where('e.id', '=', params.id)
    .where('e.status', '<>', 'draft')
    .where('e.hidden', '=', false)
    .executeTakeFirst();
  return line ?? notFound('event');
}
