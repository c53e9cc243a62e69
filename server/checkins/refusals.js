import {ADMITTED} from '../../rules/scan.js';
import {refuse} from '../http/errors.js';

const REFUSALS = {
  unknown_ticket: [404, 'That is not a ticket.'],
  ambiguous_code: [422, 'Two guests share that short code. Scan the QR.'],
  wrong_event: [422, 'That ticket is for another event.'],
  not_approved: [422, 'That application is not approved.'],
  already_checked_in: [409, 'That ticket is already checked in.'],
  too_early: [422, 'The door is not open yet.'],
  event_ended: [422, 'The event has ended.'],
};

/** Returns an admission, and throws any other verdict as its refusal. */
export function answerScan({code, ...details}) {
  if (code === ADMITTED) {
    return details;
  }
  const [status, message] = REFUSALS[code];
  return refuse(status, code, message, details);
}
