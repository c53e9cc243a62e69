import {sql} from 'kysely';
import {id, instant, orNull, shape, string} from '../../rules/fields.js';
import {
  reportReason,
  REPORTS_TO_HIDE,
  reportStatus,
  reportTargetType,
} from '../../rules/report.js';
import {asJson} from '../db/json.js';
import {takeTurns} from '../db/takeTurns.js';
import {notFound, refuse} from '../http/errors.js';
import {pageByTime} from '../http/paging.js';
import {hide} from './hiding.js';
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

/** Lists add `targetName`: an event's title, or else the nickname of the person or author. */
export const reportSchema = shape(REPORT_FIELDS, {targetName: orNull(string)});

const reportsOn = ({db}, {targetType, targetId}) =>
  db
    .selectFrom('reports')
    .where('targetType', '=', targetType)
    .where('targetId', '=', targetId);

/** Whether enough people have an open report on a target to hide it from everyone. */
export async function hasEnoughReports(ctx, target) {
  const counted = await reportsOn(ctx, target)
    .innerJoin('users', 'users.id', 'reporterId')
    .select('reporterId')
    .where('status', '=', 'open')
    .where('countsTowardsHiding', '=', true)
    // Otherwise one person could report, delete, sign up and report again.
    .where('users.deletedAt', 'is', null)
    .limit(REPORTS_TO_HIDE)
    .execute();
  return counted.length === REPORTS_TO_HIDE;
}

export async function fileReport(ctx, {viewer, now, body}) {
  // Reports that arrive together must each see the others, or none would be the third.
  await takeTurns(ctx, body.targetId);
  const target =
    (await findTarget(ctx, body, viewer)) ?? notFound(body.targetType);
  if (target.authorId === viewer.id) {
    refuse(400, 'own_target', 'You cannot report yourself or what you wrote.');
  }
  const earlier = await reportsOn(ctx, body)
    .select(Object.keys(REPORT_FIELDS))
    .where('reporterId', '=', viewer.id)
    .execute();
  const standing = earlier.find(({status}) => status !== 'dismissed');
  if (standing) {
    return standing;
  }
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
  if (await hasEnoughReports(ctx, body)) {
    await hide(ctx, body);
  }
  return report;
}

const targetName = sql`case
  when r.target_type = 'event' then r.snapshot ->> 'title' else u.nickname
end`.as('targetName');

export const listReports = ({db}, userId, cursor) =>
  pageByTime(
    db
      .selectFrom('reports as r')
      .leftJoin('users as u', 'u.id', 'r.authorId')
      .select([
        ...Object.keys(REPORT_FIELDS).map(name => `r.${name}`),
        targetName,
      ])
      .where('r.reporterId', '=', userId),
    {cursor, by: ['r.createdAt', 'r.id']},
  );
