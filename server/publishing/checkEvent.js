import {eventProblems, withDeadlines} from '../../rules/event.js';
import {feeFor} from '../../rules/eligibility.js';
import {changesField} from '../../rules/eventEdits.js';
import {GENDERS} from '../../rules/fields.js';
import {invalidInput, refuse} from '../http/errors.js';

export function refuseProblem(problem) {
  if (problem) {
    invalidInput(problem.field, problem.rule, problem.message);
  }
}

/** A whole event in the form in which it is stored, or the 400 that says why not. */
export function checkedEvent(fields, before) {
  const event = withDeadlines(fields);
  // A fee from before there was a least one must not block every other edit.
  const keepsFee = before && !changesField(before, event, 'feeKrw');
  refuseProblem(
    eventProblems(event).find(({rule}) => !(keepsFee && rule === 'least_fee')),
  );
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
      'This server has no payment gateway, so feeKrw must be 0. Charge doorFeeKrw instead.',
    );
  }
}
