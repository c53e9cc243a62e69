import {eventProblems, withDeadlines} from '../../rules/event.js';
import {feeFor} from '../../rules/eligibility.js';
import {GENDERS} from '../../rules/fields.js';
import {invalidInput, refuse} from '../http/errors.js';

export function refuseProblem(problem) {
  if (problem) {
    invalidInput(problem.field, problem.rule, problem.message);
  }
}

/** A whole event in the form in which it is stored, or the 400 that says why not. */
export function checkedEvent(fields) {
  const event = withDeadlines(fields);
  refuseProblem(eventProblems(event)[0]);
  return {
    ...event,
    refundRules: event.refundRules.toSorted(
      (a, b) => b.hoursBeforeStart - a.hoursBeforeStart,
    ),
  };
}

export function requireGatewayForFees({gateway}, event) {
  if (!gateway && GENDERS.some(gender => feeFor(event, gender) > 0)) {
    refuse(
      409,
      'payments_unavailable',
      'This server has no payment gateway, so it publishes free events only.',
    );
  }
}
