import {sql} from 'kysely';
import {flag, id, instant, orNull, shape, string} from '../../rules/fields.js';
import {
  reportReason,
  reportStatus,
  reportTargetType,
} from '../../rules/report.js';
import {hasBlocked, viewerRow} from '../blocks/shutOut.js';
import {asJson} from '../db/json.js';
import {takeTurns} from '../db/takeTurns.js';
import {notFound, refuse} from '../http/errors.js';
import {pageByTime} from '../http/paging.js';
import {requireRoomToReport} from './caps.js';
import {judgeByReports, takeReporterTurn} from './hiding.js';
import {findTarget} from './targets.js';

const REPORT_FIELDS = {
  id,
  reporterId: id,
  targetType: reportTargetType,
  targetId: id,
  reason: reportReason,
  detail: orNull(string),
  status: reportStatus,
  createdAt: instant,
};

/**
 * Lists add `targetName`: an event's title, or else the nickname of the person or author.
 * They add the author too, who is out of the reporter's sight and could not be blocked otherwise.
 */
export const reportSchema = shape(REPORT_FIELDS, {
  targetName: orNull(string),
  authorId: orNull(id),
  authorBlocked: flag,
});

export async function fileReport(ctx, {viewer, now, body}) {
  // Reports that arrive together must each see the others, or none would meet a cap or be the third.
  await takeReporterTurn(ctx, viewer.id);
  await takeTurns(ctx, body.targetId);
  const target =
    (await findTarget(ctx, body, viewer)) ?? notFound(body.targetType);
  if (target.authorId === viewer.id) {
    refuse(400, 'own_target', 'You cannot report yourself or what you wrote.');
  }
  const earlier = await ctx.db
    .selectFrom('reports')
    .select(Object.keys(REPORT_FIELDS))
    .where('reporterId', '=', viewer.id)
    .where('targetType', '=', body.targetType)
    .where('targetId', '=', body.targetId)
    .execute();
  const inForce = earlier.find(({status}) => status !== 'dismissed');
  if (inForce) {
    return inForce;
  }
  await requireRoomToReport(ctx, viewer.id, body.targetType, now);
  const report = await ctx.db
    .insertInto('reports')
    .values({
      ...body,
      detail: body.detail || null,
      reporterId: viewer.id,
      authorId: target.authorId,
      snapshot: asJson(target.snapshot),
      countsTowardsHiding: !target.selfServing && earlier.length === 0,
      createdAt: now,
    })
    .returning(Object.keys(REPORT_FIELDS))
    .executeTakeFirstOrThrow();
  await judgeByReports(ctx, body, now);
  return report;
}

const targetName = sql`case
  when r.target_type = 'event' then r.snapshot ->> 'title' else u.nickname
end`.as('targetName');

export const listReports = ({db}, userId, cursor) =>
  pageByTime(
    db
      .selectFrom('reports as r')
      .crossJoin(viewerRow({id: userId}))
      .leftJoin('users as u', 'u.id', 'r.authorId')
      .select([
        ...Object.keys(REPORT_FIELDS).map(name => `r.${name}`),
        targetName,
        'r.authorId',
        sql.raw(hasBlocked('viewer_id', 'r.author_id')).as('authorBlocked'),
      ])
      .where('r.reporterId', '=', userId),
    {cursor, by: ['r.createdAt', 'r.id']},
  );
