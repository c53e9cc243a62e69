import {randomBytes} from 'node:crypto';
import {sql} from 'kysely';
import {eligibility, feeFor} from '../../rules/eligibility.js';
import {refuseSignedOut} from '../auth/tokens.js';
import {builtOnce} from '../db/builtOnce.js';
import {fromJsonText} from '../db/json.js';
import {toEvent} from '../events/eventRows.js';
import {invalidInput, notFound} from '../http/errors.js';
import {lockEvent} from './locks.js';
import {advance} from './machine.js';
import {refuseBecause} from './refusals.js';
import {loadApplication} from './view.js';

const selectLatest = builtOnce((db, {userId, eventId}) => {
  const latest = db
    .selectFrom('applications')
    .select(['id', 'status', 'endReason'])
    .where('userId', '=', userId)
    .where('eventId', '=', eventId)
    .orderBy('seq', 'desc')
    .limit(sql.lit(1));
  return db
    .selectFrom('users')
    .leftJoin(latest.as('latest'), join => join.onTrue())
    .selectAll('latest')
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
      feeKrw: slots.feeKrw,
      refundRules: fromJsonText(slots.refundRules),
      conditions: slots.conditions,
      checkInCode: slots.checkInCode,
      createdAt: slots.createdAt,
    })
    .onConflict(conflict => conflict.doNothing())
    .returning(['id', 'userId', 'status']),
);

/** The viewer's latest application. Its lock keeps the account from being deleted meanwhile. */
async function holdAccount(tx, viewer, eventId) {
  const [row] = await selectLatest(tx, {userId: viewer.id, eventId});
  return row ?? refuseSignedOut();
}

/** Locks the viewer's account and the event, which it gives as a row and as they see it. */
export async function lockAsApplicant(tx, {viewer, now}, eventId, mode) {
  const myApplication = await holdAccount(tx, viewer, eventId);
  const row = await lockEvent(tx, eventId, mode);
  if (!row || row.status === 'draft') {
    notFound('event');
  }
  return {row, event: {...toEvent(row, now), myApplication}};
}

export async function apply(tx, call) {
  const {viewer, now, body} = call;
  if (!body.conditionsAccepted) {
    invalidInput('conditionsAccepted', 'const', 'must be true');
  }
  const {row, event} = await lockAsApplicant(tx, call, body.eventId, 'shared');
  const problem = eligibility(event, viewer, now);
  if (problem) {
    refuseBecause(problem, {
      applicationId: event.myApplication.id ?? undefined,
    });
  }
  if ((body.termsVersion ?? event.termsVersion) !== event.termsVersion) {
    refuseBecause('terms_changed', {termsVersion: event.termsVersion});
  }
  const feeKrw = feeFor(event, viewer.gender);
  if (feeKrw > 0 && !tx.gateway) {
    refuseBecause('payments_unavailable');
  }
  const [application] = await insertApplication(tx, {
    eventId: event.id,
    userId: viewer.id,
    message: body.message || null,
    status: feeKrw > 0 ? 'pending_payment' : 'pending_review',
    reviewSince: feeKrw > 0 ? null : now,
    feeKrw,
    refundRules: JSON.stringify(event.refundRules),
    conditions: event.conditions,
    checkInCode: randomBytes(16).toString('hex'),
    createdAt: now,
  });
  if (!application) {
    const {id} = await holdAccount(tx, viewer, event.id);
    refuseBecause('already_applied', {applicationId: id});
  }
  await advance(tx, row, [application], 'applied', {actorId: viewer.id, now});
  return loadApplication(tx, call, application.id);
}
