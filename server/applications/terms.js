// What an application freezes, and how that can change while it is unpaid.
import {sql} from 'kysely';
import {isUnpaid, needsOpenSeat, payDueAt} from '../../rules/application.js';
import {
  doorFeeFor,
  eligibility,
  feeFor,
  priceFor,
} from '../../rules/eligibility.js';
import {toMs} from '../../rules/koreaTime.js';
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

/** Until when the guest waits, if `problem` is one that waiting solves and they asked to. */
export function waitOf(event, problem, {body, now}) {
  if (problem !== 'event_full' || !event.waitingList || !body.waitUntil) {
    return null;
  }
  const untilMs = toMs(body.waitUntil);
  if (!(untilMs > toMs(now))) {
    invalidInput('waitUntil', 'past', 'has already passed');
  }
  if (
    untilMs >
    Math.max(toMs(event.startsAt), toMs(event.applyUntil), toMs(event.answerBy))
  ) {
    invalidInput(
      'waitUntil',
      'order',
      'is after the event has started and applications have closed',
    );
  }
  return new Date(untilMs);
}

/** The code for why an unpaid application can go no further, or null. */
export function unpaidProblem(event, application, now) {
  if (event.hidden || now >= event.applyUntil) {
    return 'applications_closed';
  }
  return now < payDueAt(event, application) ? null : 'payment_overdue';
}

/**
 * Applying again while unpaid takes up today's terms, to get a lower price or to wait for seats
 * that have filled since. A held seat is kept.
 */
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
  const asNewcomer = eligibility({...event, myApplication: null}, viewer, now);
  const newWait = needsOpenSeat(application) && waitOf(event, asNewcomer, call);
  if (!isUnpaid(application) || !(isCheaper || newWait)) {
    refuseBecause('already_applied', {applicationId: id});
  }
  const problem = application.payment
    ? 'payment_pending'
    : unpaidProblem(row, application, now);
  if (problem) {
    refuseBecause(problem, {applicationId: id});
  }
  const terms = agreedTerms(tx, call, event);
  application.waitUntil = newWait || application.waitUntil;
  await tx.db
    .updateTable('applications')
    .set({
      ...terms,
      waitUntil: application.waitUntil,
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
