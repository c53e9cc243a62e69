import {sql} from 'kysely';
import {closedReason, seatsLeftFor} from '../../rules/eligibility.js';
import {GENDERS} from '../../rules/fields.js';
import {inBatches} from '../db/batches.js';
import {builtOnce} from '../db/builtOnce.js';
import {toEvent} from '../events/eventRows.js';
import {notifyAbout} from './notices.js';
import {refuseBecause} from './refusals.js';

const countOf = (applications, gender) =>
  applications.filter(application => application.gender === gender).length;

const addSeats = builtOnce((db, {eventId, female, male}) =>
  db
    .updateTable('events')
    .set({
      approvedCount: sql`approved_count + ${female} + ${male}`,
      femaleApproved: sql`female_approved + ${female}`,
      maleApproved: sql`male_approved + ${male}`,
    })
    .where('id', '=', eventId)
    .where(
      sql`approved_count + ${female} + ${male} <= capacity
        and female_approved + ${female} <= coalesce(female_capacity, capacity)
        and male_approved + ${male} <= coalesce(male_capacity, capacity)`,
    )
    .returning(['approvedCount', 'femaleApproved', 'maleApproved']),
);

/** Moves the counters only if the result fits, and updates the row given. */
async function moveCounters(tx, event, female, male) {
  const [moved] = await addSeats(tx, {eventId: event.id, female, male});
  Object.assign(event, moved ?? refuseBecause('event_full'));
}

export async function takeSeats(tx, event, applications) {
  if (applications.length > 0) {
    const female = countOf(applications, 'female');
    await moveCounters(tx, event, female, applications.length - female);
  }
}

// A deleted account has no gender left, so its seat is whichever the counter holds
// beyond the women who are still known.
async function erasedWomenAmong({db}, event, applications) {
  const erased = countOf(applications, null);
  if (erased === 0) {
    return 0;
  }
  const {seated} = await db
    .selectFrom('applications as a')
    .innerJoin('users as u', 'u.id', 'a.userId')
    .select(sql`count(*)`.as('seated'))
    .where('a.eventId', '=', event.id)
    .where('a.status', '=', 'approved')
    .where('u.gender', '=', 'female')
    .executeTakeFirstOrThrow();
  const known = seated + countOf(applications, 'female');
  return Math.min(erased, event.femaleApproved - known);
}

/** Gives back the seats of applications that have just stopped being approved. */
export async function freeSeats(tx, event, applications, now) {
  if (applications.length > 0) {
    const female =
      countOf(applications, 'female') +
      (await erasedWomenAmong(tx, event, applications));
    await moveCounters(tx, event, -female, female - applications.length);
    await announceOpenSeats(tx, event, now);
  }
}

/** Tells everyone who asked, once, if the event now has a seat that they could apply for. */
export async function announceOpenSeats(tx, eventRow, now) {
  const event = toEvent(eventRow, now);
  const genders = GENDERS.filter(gender => seatsLeftFor(event, gender) > 0);
  if (closedReason(event, now) || genders.length === 0) {
    return;
  }
  const waiting = await tx.db
    .deleteFrom('seatAlerts')
    .using('users')
    .whereRef('users.id', '=', 'seatAlerts.userId')
    .where('seatAlerts.eventId', '=', event.id)
    .where('users.gender', 'in', genders)
    .returning('userId')
    .execute();
  const notices = waiting.map(({userId}) => ({
    userId,
    kind: 'seat_open',
    targetId: event.id,
  }));
  for (const some of inBatches(notices)) {
    await notifyAbout(tx, event, some, now);
  }
}
