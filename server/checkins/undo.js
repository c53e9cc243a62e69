import {hasDoorClosed} from '../../rules/scan.js';
import {doorWindow} from '../../rules/ticket.js';
import {lockHostedApplication} from '../applications/locks.js';
import {refuse} from '../http/errors.js';
import {announceCheckIn} from './announce.js';
import {answerScan} from './refusals.js';

async function undoWhere(ctx, {viewer, now}, eventId, condition) {
  const undone = await ctx.db
    .updateTable('applications')
    .set({checkedInAt: null, checkedInBy: null, checkInScanId: null})
    .where('eventId', '=', eventId)
    .where(...condition)
    .returning(['id as applicationId', 'userId'])
    .execute();
  for (const {applicationId, userId} of undone) {
    await ctx.db
      .insertInto('doorLog')
      .values({
        eventId,
        applicationId,
        staffId: viewer.id,
        result: 'undone',
        method: 'list',
        happenedAt: now,
      })
      .execute();
    announceCheckIn(
      ctx,
      viewer,
      {eventId, applicationId, userId},
      {checkedInAt: null},
    );
  }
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
  await undoWhere(ctx, {viewer, now}, eventId, ['id', '=', applicationId]);
  return {applicationId, checkedInAt: null};
}

/** After a postponement, scans from before the new door opens no longer use up a ticket. */
export const undoEarlyCheckIns = (ctx, call, event) =>
  undoWhere(ctx, call, event.id, [
    'checkedInAt',
    '<',
    doorWindow(event).opensAt,
  ]);
