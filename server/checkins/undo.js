import {hasDoorClosed, UNDONE} from '../../rules/scan.js';
import {doorWindow} from '../../rules/ticket.js';
import {lockHostedApplication} from '../applications/locks.js';
import {refuse} from '../http/errors.js';
import {announceCheckIn} from './announce.js';
import {answerScan} from './refusals.js';

/** Clears and announces the check-ins that `condition` selects. The caller logs them. */
export async function clearCheckIns(ctx, staff, eventId, condition) {
  const cleared = await ctx.db
    .updateTable('applications')
    .set({checkedInAt: null, checkedInBy: null, checkInScanId: null})
    .where('eventId', '=', eventId)
    .where(...condition)
    .returning(['id as applicationId', 'eventId', 'userId'])
    .returning(['checkedInAt', 'checkInRevision as revision'])
    .execute();
  cleared.forEach(ticket => announceCheckIn(ctx, staff, ticket));
  return cleared;
}

async function undoWhere(ctx, {viewer, now}, eventId, condition) {
  const undone = await clearCheckIns(ctx, viewer, eventId, condition);
  for (const {applicationId} of undone) {
    await ctx.db
      .insertInto('doorLog')
      .values({
        eventId,
        applicationId,
        staffId: viewer.id,
        result: UNDONE,
        method: 'list',
        happenedAt: now,
      })
      .execute();
  }
  return undone;
}

export async function undoCheckIn(ctx, {viewer, now, params}) {
  const {event, application} = await lockHostedApplication(
    ctx,
    viewer,
    params.id,
    'shared',
  );
  const {id: applicationId, eventId} = application;
  if (!application.checkedInAt) {
    refuse(409, 'not_checked_in', 'That guest is not checked in.');
  }
  if (hasDoorClosed(event, now)) {
    answerScan({code: 'event_ended', endsAt: event.endsAt});
  }
  const [undone] = await undoWhere(ctx, {viewer, now}, eventId, [
    'id',
    '=',
    applicationId,
  ]);
  return undone;
}

/** After a postponement, scans from before the new door opens no longer use up a ticket. */
export const undoEarlyCheckIns = (ctx, call, event) =>
  undoWhere(ctx, call, event.id, [
    'checkedInAt',
    '<',
    doorWindow(event).opensAt,
  ]);
