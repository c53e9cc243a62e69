import {sql} from 'kysely';
import {
  holdsSeat,
  isActive,
  isUnpaid,
  needsOpenSeat,
  payDueAt,
} from '../../rules/application.js';
import {
  applicationLocker,
  applicationReader,
  requireApplicant,
} from '../applications/locks.js';
import {withPayments} from '../applications/money.js';
import {lockForPaid} from '../applications/paid.js';
import {businessProblem, refuseBecause} from '../applications/refusals.js';
import {hasSeatFor} from '../applications/seats.js';
import {LOWER_PRICE_KRW, unpaidProblem} from '../applications/terms.js';
import {builtOnce} from '../db/builtOnce.js';
import {digest} from '../digest.js';
import {isBanned} from '../guests/bans.js';
import {refuse} from '../http/errors.js';
import {confirmCharge, recoverCharge} from './charges.js';
import {openCheckout} from './checkouts.js';
import {loadPayment} from './history.js';
import {milliseconds} from './turns.js';
import {trySettling, waitAWhile} from './unsettled.js';

// JSON drops symbols, so only the request that made an attempt has this. A retry,
// which reads the decision back, looks the charge up first.
const NEW_ATTEMPT = Symbol('new attempt');

const MAX_FAILURES_AN_HOUR = 10;

const FACTS = [
  LOWER_PRICE_KRW,
  isBanned(sql.ref('e.businessId'), sql.ref('a.userId')).as('isBanned'),
  // How long each of the guest's failures still counts, longest first. In real time.
  sql`to_json(array(
    select ceil(1000 * extract(epoch from tried_at + interval '1 hour' - now())) from payments
    where user_id = a.user_id and status = 'failed' and tried_at > now() - interval '1 hour'
    order by tried_at desc))`.as('failuresLeftMs'),
];
const lockToPay = applicationLocker('shared', FACTS);
const readForCheckout = applicationReader([
  ...FACTS,
  sql`(select id from payments
    where application_id = a.id and status = 'authorized')`.as('openAttemptId'),
]);

async function loadPayable(load, ctx, {viewer, body}) {
  const found = requireApplicant(viewer, await load(ctx, body.applicationId));
  if (!isActive(found.application)) {
    refuseBecause('application_ended');
  }
  return found;
}

function offerProblem({gateway}, {event, application, lowerPriceKrw}) {
  if (lowerPriceKrw !== null) {
    return 'terms_changed';
  }
  if (needsOpenSeat(application) && !hasSeatFor(event, application.gender)) {
    return 'event_full';
  }
  return gateway ? null : 'payments_unavailable';
}

/** The code for why no new charge may start, or null. */
function chargeProblem(ctx, locked, now) {
  const {event, application} = locked;
  return isUnpaid(application)
    ? (businessProblem(event, locked) ??
        unpaidProblem(event, application, now) ??
        offerProblem(ctx, locked))
    : 'already_paid';
}

// Keeps an account from being used to try out stolen cards.
function limitFailures({settings}, {failuresLeftMs}) {
  const limit = Math.ceil(MAX_FAILURES_AN_HOUR * settings.rateLimitFactor);
  if (failuresLeftMs.length >= limit) {
    refuse(
      429,
      'too_many_failed_payments',
      'Too many payments have failed in the last hour.',
      {
        retryAfterMs: failuresLeftMs[limit - 1],
      },
    );
  }
}

/** It takes no lock: paying checks all of this again, and so does a retry. */
export async function checkOut(ctx, call) {
  const found = await loadPayable(readForCheckout, ctx, call);
  const {event, application, openAttemptId} = found;
  if (openAttemptId) {
    refuseBecause('payment_pending', {paymentId: openAttemptId});
  }
  const problem = chargeProblem(ctx, found, call.now);
  if (problem) {
    refuseBecause(problem);
  }
  limitFailures(ctx, found);
  const order = {
    orderId: application.id,
    orderName: event.title,
    amountKrw: application.feeKrw,
    payDueAt: payDueAt(event, application),
    holdsSeat: holdsSeat(application),
  };
  return openCheckout(ctx, order, call);
}

const insertAttempt = builtOnce((db, slots) =>
  db
    .insertInto('payments')
    .values({
      applicationId: slots.applicationId,
      userId: slots.userId,
      amountKrw: slots.amountKrw,
      methodToken: slots.methodToken,
      createdAt: slots.createdAt,
      status: 'authorized',
      turnUntil: sql`now() + ${milliseconds(slots.turnMs)}`,
      // With two tabs open, the token need not be the latest checkout's.
      checkoutRef: sql`(select checkout_ref from checkouts
        where application_id = ${slots.applicationId}
        order by return_digest is distinct from ${slots.tokenDigest}, seq desc limit 1)`,
    })
    .onConflict(conflict => conflict.doNothing())
    .returning([
      'id',
      'applicationId',
      'amountKrw',
      'methodToken',
      'checkoutRef',
    ]),
);

async function newAttempt(tx, {id, userId, feeKrw}, {body, now}) {
  const [attempt] = await insertAttempt(tx, {
    applicationId: id,
    userId,
    amountKrw: feeKrw,
    methodToken: body.methodToken,
    tokenDigest: digest(body.methodToken),
    turnMs: tx.gateway.doubtMs,
    createdAt: now,
  });
  return attempt;
}

/** Records an attempt, unless one is open or paid already: then that one is the answer. */
export async function beginPayment(tx, call) {
  const locked = await loadPayable(lockToPay, tx, call);
  const problem = chargeProblem(tx, locked, call.now);
  const attempt = !problem && (await newAttempt(tx, locked.application, call));
  if (attempt) {
    // Only now, so that an earlier charge can always be asked about. A refusal rolls this one back.
    limitFailures(tx, locked);
    const lockMode = lockForPaid(locked);
    return {paymentId: attempt.id, [NEW_ATTEMPT]: {...attempt, lockMode}};
  }
  const [{payment}] = await withPayments(tx, [locked.application]);
  return payment ? {paymentId: payment.id} : refuseBecause(problem);
}

export async function finishPayment(ctx, decided, {viewer}) {
  const {paymentId, [NEW_ATTEMPT]: attempt} = decided;
  const settle = attempt ? () => confirmCharge(ctx, attempt) : recoverCharge;
  if (ctx.gateway) {
    await waitAWhile(ctx, trySettling(ctx, paymentId, settle));
  }
  const payment = await loadPayment(ctx, viewer, paymentId);
  if (payment.status === 'authorized') {
    refuse(504, 'payment_pending', 'The payment is being checked.', {
      paymentId,
    });
  }
  if (payment.status === 'failed') {
    refuse(402, 'payment_declined', 'The payment was declined.', {
      id: paymentId,
      status: 'failed',
      reason: payment.failureReason,
    });
  }
  return payment;
}
