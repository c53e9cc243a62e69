// What an application freezes, and the one way in which that changes: a fall in price.
import {sql} from 'kysely';
import {isUnpaid, payDueAt} from '../../rules/application.js';
import {doorFeeFor, feeFor, priceFor} from '../../rules/eligibility.js';
import {asJson} from '../db/json.js';
import {invalidInput} from '../http/errors.js';
import {lockApplications} from './locks.js';
import {advance} from './machine.js';
import {withPayments} from './money.js';
import {markPaid} from './paid.js';
import {applicationSql} from './predicates.js';
import {refuseBecause} from './refusals.js';

/** The price of the event `e`, if it has fallen below that of the unpaid application `a`. */
export const LOWER_PRICE_KRW =
  sql`case when ${applicationSql.isUnpaid('a')} then nullif(least(
  a.fee_krw + a.door_fee_krw,
  case (select gender from users where id = a.user_id) when 'female'
    then coalesce(e.female_fee_krw, e.fee_krw) + coalesce(e.female_door_fee_krw, e.door_fee_krw)
    else coalesce(e.male_fee_krw, e.fee_krw) + coalesce(e.male_door_fee_krw, e.door_fee_krw) end
), a.fee_krw + a.door_fee_krw) end`.as('lowerPriceKrw');

/** The event's terms for this guest and their answers, if those are the terms that they read. */
export function agreedTerms({gateway}, {viewer, body}, event) {
  if ((body.termsVersion ?? event.termsVersion) !== event.termsVersion) {
    refuseBecause('terms_changed', {termsVersion: event.termsVersion});
  }
  const {questions} = event;
  const answers = body.answers ?? [];
  if (answers.length !== questions.length) {
    invalidInput(
      'answers',
      answers.length < questions.length ? 'minItems' : 'maxItems',
      `must have one text for each of the host's ${questions.length} questions`,
      questions.length,
    );
  }
  const feeKrw = feeFor(event, viewer.gender);
  if (feeKrw > 0 && !gateway) {
    refuseBecause('payments_unavailable');
  }
  return {
    feeKrw,
    doorFeeKrw: doorFeeFor(event, viewer.gender),
    refundRules: event.refundRules,
    refundInReview: event.refundInReview,
    conditions: event.conditions,
    questions,
    answers,
    message: body.message || null,
  };
}

/** The code for why an unpaid application can go no further, or null. */
export function unpaidProblem(event, application, now) {
  if (event.hidden || now >= event.applyUntil) {
    return 'applications_closed';
  }
  return now < payDueAt(event, application) ? null : 'payment_overdue';
}

/** Applying again while unpaid takes up a lower price with its terms, and keeps a held seat. */
export async function renew(tx, call, {row, event}) {
  const {viewer, now} = call;
  const {id} = event.myApplication;
  const [application] = await withPayments(
    tx,
    await lockApplications(tx, row, query => query.where('a.id', '=', id)),
  );
  const isCheaper =
    priceFor(event, viewer.gender) <
    application.feeKrw + application.doorFeeKrw;
  if (!isUnpaid(application) || !isCheaper) {
    refuseBecause('already_applied', {applicationId: id});
  }
  const problem = application.payment
    ? 'payment_pending'
    : unpaidProblem(row, application, now);
  if (problem) {
    refuseBecause(problem, {applicationId: id});
  }
  const terms = agreedTerms(tx, call, event);
  await tx.db
    .updateTable('applications')
    .set({
      ...terms,
      refundRules: asJson(terms.refundRules),
      questions: asJson(terms.questions),
      answers: asJson(terms.answers),
    })
    .where('id', '=', id)
    .execute();
  const by = {actorId: viewer.id, now};
  await advance(tx, row, [application], 'renewed', by);
  if (terms.feeKrw === 0) {
    await markPaid(tx, row, application, by);
  }
}
