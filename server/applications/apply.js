import {randomBytes} from 'node:crypto';
import {eligibility, feeFor} from '../../rules/eligibility.js';
import {refuseSignedOut} from '../auth/tokens.js';
import {asJson} from '../db/json.js';
import {toEvent} from '../events/eventRows.js';
import {invalidInput, notFound} from '../http/errors.js';
import {lockEvent} from './locks.js';
import {advance} from './machine.js';
import {refuseBecause} from './refusals.js';
import {loadApplication} from './view.js';

/** The viewer's latest application. Its lock keeps the account from being deleted meanwhile. */
async function holdAccount({db}, viewer, eventId) {
  const latest = db
    .selectFrom('applications')
    .select(['id', 'status', 'endReason'])
    .where('userId', '=', viewer.id)
    .where('eventId', '=', eventId)
    .orderBy('seq', 'desc')
    .limit(1);
  const row = await db
    .selectFrom('users')
    .leftJoin(latest.as('latest'), join => join.onTrue())
    .selectAll('latest')
    .where('users.id', '=', viewer.id)
    .where('users.deletedAt', 'is', null)
    .forShare('users')
    .executeTakeFirst();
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
  const application = await tx.db
    .insertInto('applications')
    .values({
      eventId: event.id,
      userId: viewer.id,
      message: body.message || null,
      status: feeKrw > 0 ? 'pending_payment' : 'pending_review',
      reviewSince: feeKrw > 0 ? null : now,
      feeKrw,
      refundRules: asJson(event.refundRules),
      conditions: event.conditions,
      checkInCode: randomBytes(16).toString('hex'),
      createdAt: now,
    })
    .onConflict(conflict => conflict.doNothing())
    .returning(['id', 'userId', 'status'])
    .executeTakeFirst();
  if (!application) {
    const {id} = await holdAccount(tx, viewer, event.id);
    refuseBecause('already_applied', {applicationId: id});
  }
  await advance(tx, row, [application], 'applied', {actorId: viewer.id, now});
  return loadApplication(tx, call, application.id);
}
