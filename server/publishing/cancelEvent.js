import {
  cancelStakeOf,
  endForCancelledEvent,
} from '../applications/eventChanges.js';
import {refuse} from '../http/errors.js';
import {findOwnEvent, loadHostEvent} from '../host/hostEvents.js';
import {
  announceChange,
  lockOwnEvent,
  refuseGrownStake,
  refuseIfOver,
} from './changeSteps.js';

export const previewCancel = async (ctx, call) =>
  cancelStakeOf(ctx, (await findOwnEvent(ctx, call)).id);

/**
 * Cancels a published event whose row the caller has locked for its terms, and gives
 * `{refundIds, refundKrw}`. Pass the ids to settleRefunds after the commit.
 */
export async function cancelEvent(tx, event, {reason, actorId, now}) {
  await announceChange(tx, event);
  const cancelled = await tx.db
    .updateTable('events')
    .set({
      status: 'cancelled',
      cancelReason: reason,
      version: event.version + 1,
    })
    .where('id', '=', event.id)
    .returningAll()
    .executeTakeFirst();
  return endForCancelledEvent(tx, cancelled, {actorId, now});
}

export async function cancelOwnEvent(tx, call) {
  const {viewer, body, now} = call;
  const event = await lockOwnEvent(tx, call);
  refuseIfOver(event, now);
  // Anyone may read a cancelled event, and a draft was never meant to be seen.
  if (event.status === 'draft') {
    refuse(409, 'event_is_draft', 'A draft is deleted, not cancelled.');
  }
  refuseGrownStake(body.expectedStake, await cancelStakeOf(tx, event.id));
  return cancelEvent(tx, event, {reason: body.reason, actorId: viewer.id, now});
}

export async function loadCancelled(ctx, {refundKrw}, call) {
  return {...(await loadHostEvent(ctx, call, call.params.id)), refundKrw};
}

export async function deleteDraft(tx, call) {
  const event = await lockOwnEvent(tx, call);
  if (event.status !== 'draft') {
    refuse(409, 'not_a_draft', 'A published event is cancelled, not deleted.');
  }
  await tx.db.deleteFrom('events').where('id', '=', event.id).execute();
  await announceChange(tx, event);
}
