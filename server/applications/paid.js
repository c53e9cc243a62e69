import {holdsSeat, needsOpenSeat} from '../../rules/application.js';
import {isInstant} from '../../rules/eligibility.js';
import {advance} from './machine.js';
import {hasSeatFor} from './seats.js';
import {fillOpenSeats} from './waitingList.js';

/** The least lock that `markPaid` needs on the event. A held seat is the guest's already. */
export const lockForPaid = ({event, application}) =>
  isInstant(event) && !holdsSeat(application) ? 'seats' : 'shared';

// Someone who applied before the event became instant has no hold.
const getsSeat = (event, application) =>
  needsOpenSeat(application)
    ? isInstant(event) && hasSeatFor(event, application.gender)
    : holdsSeat(application);

/** Sends on an application that owes nothing more: to its seat, the line or the host. */
export async function markPaid(tx, event, application, by) {
  const joinsInstantLine = Boolean(application.waitUntil) && isInstant(event);
  const kind = getsSeat(event, application) ? 'paid_for_seat' : 'paid';
  await advance(tx, event, [application], kind, {
    ...by,
    needsNoAnswer: joinsInstantLine,
  });
  if (joinsInstantLine) {
    // A seat may have opened while they paid.
    await fillOpenSeats(tx, event, by.now);
  }
}
