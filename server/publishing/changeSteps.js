// What editing and cancelling an event have in common.
import {ACTIVE_STATUSES} from '../../rules/application.js';
import {hasEnded} from '../../rules/event.js';
import {lockEvent} from '../applications/locks.js';
import {notFound, refuse} from '../http/errors.js';
import {findOwnEvent} from '../host/hostEvents.js';

/** Ownership is checked first, so that nobody can hold up another business's event. */
export async function lockOwnEvent(tx, call) {
  const {id} = await findOwnEvent(tx, call);
  return (await lockEvent(tx, id, 'terms')) ?? notFound('event');
}

export function refuseIfOver(event, now) {
  if (event.status === 'cancelled') {
    refuse(409, 'event_cancelled', 'This event has been cancelled.');
  }
  if (event.status !== 'draft' && hasEnded(event, now)) {
    refuse(409, 'event_ended', 'This event has ended.');
  }
}

/** A host who names the stake they saw is stopped if more people or money are now at stake. */
export function refuseGrownStake(expected, stake, details) {
  if (
    expected &&
    (stake.applicantCount > expected.applicantCount ||
      stake.totalKrw > expected.totalKrw)
  ) {
    refuse(409, 'stake_changed', 'More is at stake than was confirmed.', {
      stake,
      ...details,
    });
  }
}

export async function announceChange({db, live}, {id, businessId}) {
  const applicants = await db
    .selectFrom('applications')
    .select('userId')
    .where('eventId', '=', id)
    .where('status', 'in', ACTIVE_STATUSES)
    .execute();
  const userIds = applicants.map(row => row.userId);
  live.toUsers(userIds, 'event:changed', {eventId: id});
  live.toStaff(businessId, 'event:changed', {eventId: id});
}
