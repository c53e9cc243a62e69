import {hasTicket} from '../../rules/application.js';
import {hasEnded} from '../../rules/event.js';
import {endApplications} from '../applications/end.js';
import {lockHostedApplication} from '../applications/locks.js';
import {refuse} from '../http/errors.js';

/** Ends an approved guest's seat, ticket and chat, and refunds all that remains. */
export async function removeGuest(tx, {viewer, params, body, now}) {
  const {event, application} = await lockHostedApplication(
    tx,
    viewer,
    params.id,
    'seats',
  );
  if (!hasTicket(application)) {
    refuse(409, 'not_approved', 'Only an approved guest can be removed.', {
      applicationStatus: application.status,
    });
  }
  if (hasEnded(event, now)) {
    refuse(
      409,
      'event_ended',
      'This event has ended. Refund the guest instead.',
    );
  }
  return endApplications(tx, event, [application], 'removed', {
    actorId: viewer.id,
    now,
    hostReason: body.reason,
  });
}
