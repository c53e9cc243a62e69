import {randomBytes} from 'node:crypto';
import {sql} from 'kysely';
import {
  HOLD_MINUTES,
  IN_REVIEW,
  isUnpaid,
  MAX_APPLICATIONS_PER_EVENT,
  payDueAt,
  UNPAID,
} from '../../rules/application.js';
import {eligibility, isInstant} from '../../rules/eligibility.js';
import {MINUTE_MS, toMs} from '../../rules/koreaTime.js';
import {refuseSignedOut} from '../auth/tokens.js';
import {builtOnce} from '../db/builtOnce.js';
import {fromJsonText} from '../db/json.js';
import {toEvent} from '../events/eventRows.js';
import {isBanned} from '../guests/bans.js';
import {invalidInput, notFound} from '../http/errors.js';
import {lockEvent} from './locks.js';
import {advance} from './machine.js';
import {businessProblem, refuseBecause} from './refusals.js';
import {holdSeat} from './seats.js';
import {nextInLine} from './steps.js';
import {agreedTerms, renew, waitOf} from './terms.js';
import {loadApplication} from './view.js';

const selectLatest = builtOnce((db, {userId, eventId}) => {
  const latest = db
    .selectFrom('applications')
    .select(['id', 'status', 'endReason'])
    .select(sql`count(*) over ()`.as('timesApplied'))
    .where('userId', '=', userId)
    .where('eventId', '=', eventId)
    .orderBy('seq', 'desc')
    .limit(sql.lit(1));
  const businessId = sql`(select business_id from events where id = ${eventId})`;
  return db
    .selectFrom('users')
    .leftJoin(latest.as('latest'), join => join.onTrue())
    .selectAll('latest')
    .select(isBanned(businessId, userId).as('isBanned'))
    .where('users.id', '=', userId)
    .where('users.deletedAt', 'is', null)
    .forShare('users');
});

const insertApplication = builtOnce((db, slots) =>
  db
    .insertInto('applications')
    .values({
      eventId: slots.eventId,
      userId: slots.userId,
      message: slots.message,
      status: slots.status,
      reviewSince: slots.reviewSince,
      heldUntil: slots.heldUntil,
      waitUntil: slots.waitUntil,
      lineSeq: nextInLine(slots.waitUntil),
      feeKrw: slots.feeKrw,
      doorFeeKrw: slots.doorFeeKrw,
      refundRules: fromJsonText(slots.refundRules),
      refundInReview: slots.refundInReview,
      conditions: slots.conditions,
      questions: fromJsonText(slots.questions),
      answers: fromJsonText(slots.answers),
      checkInCode: slots.checkInCode,
      createdAt: slots.createdAt,
    })
    .onConflict(conflict => conflict.doNothing())
    .returning(['id', 'userId', 'status', 'heldUntil', 'waitUntil']),
);

/** The viewer's latest application. Its lock keeps the account from being deleted meanwhile. */
async function holdAccount(tx, viewer, eventId) {
  const [row] = await selectLatest(tx, {userId: viewer.id, eventId});
  return row ?? refuseSignedOut();
}

/**
 * Locks the viewer's account and the event, which it gives as a row and as they see it.
 * `modeFor(myApplication)` chooses the event's lock.
 */
export async function lockAsApplicant(tx, {viewer, now}, eventId, modeFor) {
  const myApplication = await holdAccount(tx, viewer, eventId);
  const row = await lockEvent(tx, eventId, modeFor(myApplication));
  if (!row || row.status === 'draft') {
    notFound('event');
  }
  const problem = businessProblem(row, myApplication);
  if (problem) {
    refuseBecause(problem);
  }
  return {row, event: {...toEvent(row, now), myApplication}};
}

/** `{waitUntil, isSeated}`: whether the guest joins the line, gets a seat now, or goes to the host. */
function wayIn(event, call) {
  const {id, timesApplied} = event.myApplication;
  const problem = eligibility(event, call.viewer, call.now);
  const waitUntil = waitOf(event, problem, call);
  if (problem && !waitUntil) {
    refuseBecause(problem, {applicationId: id ?? undefined});
  }
  if (timesApplied >= MAX_APPLICATIONS_PER_EVENT) {
    refuseBecause('too_many_applications', {limit: MAX_APPLICATIONS_PER_EVENT});
  }
  return {waitUntil, isSeated: !waitUntil && isInstant(event)};
}

async function insert(tx, call, event, {waitUntil, isSeated}) {
  const {viewer, now} = call;
  const terms = agreedTerms(tx, call, event);
  const mustPay = terms.feeKrw > 0;
  const heldUntil = toMs(now) + HOLD_MINUTES * MINUTE_MS;
  const [application] = await insertApplication(tx, {
    ...terms,
    refundRules: JSON.stringify(terms.refundRules),
    questions: JSON.stringify(terms.questions),
    answers: JSON.stringify(terms.answers),
    eventId: event.id,
    userId: viewer.id,
    status: mustPay ? UNPAID : IN_REVIEW,
    reviewSince: mustPay ? null : now,
    heldUntil: mustPay && isSeated ? payDueAt(event, {heldUntil}) : null,
    waitUntil,
    checkInCode: randomBytes(16).toString('hex'),
    createdAt: now,
  });
  if (!application) {
    const {id} = await holdAccount(tx, viewer, event.id);
    refuseBecause('already_applied', {applicationId: id});
  }
  return {...application, gender: viewer.gender};
}

export async function apply(tx, call) {
  const {viewer, now, body} = call;
  if (!body.conditionsAccepted) {
    invalidInput('conditionsAccepted', 'const', 'must be true');
  }
  // Under the seat lock, no seat can open unseen while someone joins the line.
  const {row, event} = await lockAsApplicant(tx, call, body.eventId, mine =>
    body.waitUntil || isUnpaid(mine) ? 'seats' : 'shared',
  );
  if (isUnpaid(event.myApplication)) {
    await renew(tx, call, {row, event});
    return loadApplication(tx, call, event.myApplication.id);
  }
  const way = wayIn(event, call);
  const application = await insert(tx, call, event, way);
  await advance(tx, row, [application], 'applied', {
    actorId: viewer.id,
    now,
    needsNoAnswer: isInstant(event),
  });
  if (way.isSeated && !application.heldUntil) {
    await advance(tx, row, [application], 'approved', {now});
  }
  if (application.heldUntil) {
    tx.beforeCommit(() => holdSeat(tx, row, application));
  }
  return loadApplication(tx, call, application.id);
}
