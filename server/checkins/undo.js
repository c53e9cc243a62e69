import {hasEnded} from '../../rules/scan.js';
import {lockHostedApplication} from '../applications/locks.js';
import {refuse} from '../http/errors.js';
import {announceCheckIn} from './announce.js';
import {answerScan} from './refusals.js';

export async function undoCheckIn(ctx, {viewer, now, params}) {
  const {event, application} = await lockHostedApplication(
    ctx,
    viewer,
    params.id,
    'shared',
  );
  const {id: applicationId, eventId, userId} = application;
  if (!application.checkedInAt) {
    refuse(409, 'not_checked_in', 'That guest is not checked in.');
  }
  if (hasEnded(event, now)) {
    answerScan({code: 'event_ended', endsAt: event.endsAt});
  }
  await ctx.db
    .updateTable('applications')
    .set({checkedInAt: null, checkedInBy: null, checkInScanId: null})
    .where('id', '=', applicationId)
    .execute();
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
  return {applicationId, checkedInAt: null};
}
