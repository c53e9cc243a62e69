import {hasEnded} from '../../rules/event.js';
import {lockEvent} from '../applications/locks.js';
import {takeTurns} from '../db/takeTurns.js';
import {cancelEvent} from '../publishing/cancelEvent.js';
import {invalidInput, refuse} from '../http/errors.js';
import {notify} from '../notifications/notify.js';
import {hide, removeForGood, restore} from './hiding.js';
import {suspendUser} from './suspension.js';

/** What the operator may decide about each kind of target. */
export const DECISIONS = {
  user: ['dismiss', 'suspend'],
  message: ['dismiss', 'remove', 'suspend'],
  review: ['dismiss', 'remove', 'suspend'],
  event: ['dismiss', 'remove'],
};

// Guests read this in their notification, and the server does not know their language.
const REMOVAL_REASON =
  '운영 정책 위반으로 취소되었어요. Cancelled for breaking our rules.';

async function removeEvent(ctx, target, now) {
  const event = await lockEvent(ctx, target.targetId, 'terms');
  await removeForGood(ctx, target, now);
  // An event that took place has earned its fees; its host can still refund by hand.
  const isLive = event.status !== 'cancelled' && !hasEnded(event, now);
  return isLive ? cancelEvent(ctx, event, {reason: REMOVAL_REASON, now}) : {};
}

const UPHOLD = {
  user: hide,
  message: removeForGood,
  review: removeForGood,
  event: removeEvent,
};

/**
 * Settles every open report on a target, inside a transaction. `suspend` removes the
 * target too. Pass the `refundIds` to `settleRefunds` after the commit.
 */
export async function resolveReports(ctx, {decision, ...target}, now) {
  const allowed = DECISIONS[target.targetType];
  if (!allowed.includes(decision)) {
    invalidInput('decision', 'enum', `must be one of: ${allowed.join(', ')}`);
  }
  await takeTurns(ctx, target.targetId);
  const status = decision === 'dismiss' ? 'dismissed' : 'actioned';
  const reports = await ctx.db
    .updateTable('reports as r')
    .set({status, resolvedAt: now})
    .where('r.targetType', '=', target.targetType)
    .where('r.targetId', '=', target.targetId)
    .where('r.status', '=', 'open')
    .returning(['r.id', 'r.reporterId', 'r.authorId'])
    .execute();
  if (reports.length === 0) {
    refuse(409, 'no_open_reports', 'These reports are already resolved.');
  }
  if (decision === 'suspend') {
    await suspendUser(ctx, reports[0].authorId, now);
  }
  const apply = decision === 'dismiss' ? restore : UPHOLD[target.targetType];
  const {refundIds = []} = (await apply(ctx, target, now)) ?? {};

  const notices = reports.map(({id, reporterId}) => ({
    userId: reporterId,
    kind: 'report_resolved',
    targetId: id,
    data: {status},
  }));
  await notify(ctx, notices, now);
  const reporterIds = notices.map(({userId}) => userId);
  ctx.live.toUsers(reporterIds, 'account:changed', {});
  return {resolvedCount: reports.length, refundIds};
}
