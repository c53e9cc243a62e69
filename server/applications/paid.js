import {holdsSeat} from '../../rules/application.js';
import {isInstant} from '../../rules/eligibility.js';
import {advance} from './machine.js';
import {fillOpenSeats} from './waitingList.js';

/** The lock that `markPaid` needs on the event. */
export const lockForPaid = ({heldUntil, waitUntil}) =>
  heldUntil || waitUntil ? 'seats' : 'shared';

/** Sends on an application that owes nothing more: to its held seat, the line or the host. */
export async function markPaid(tx, event, application, by) {
  const joinsInstantLine = Boolean(application.waitUntil) && isInstant(event);
  const kind = holdsSeat(application) ? 'paid_for_hold' : 'paid';
  await advance(tx, event, [application], kind, {
    ...by,
    needsNoAnswer: joinsInstantLine,
  });
  if (joinsInstantLine) {
    // A seat may have opened while they paid.
    await fillOpenSeats(tx, event, by.now);
  }
}
