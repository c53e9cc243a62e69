import {sql} from 'kysely';
import {cancelStakeOf} from '../applications/eventChanges.js';
import {hasEndedSql} from '../eventEnd.js';
import {notFound, refuse} from '../http/errors.js';
import {pageByTime} from '../http/paging.js';
import {REPORT_COUNTS} from '../reports/hiding.js';
import {DECISIONS, resolveReports} from '../reports/resolve.js';

const OPEN_ON_TARGET = sql`reports o where o.target_id = r.target_id
  and o.target_type = r.target_type and o.status = 'open'`;

const isHidden = sql`case r.target_type
  when 'user' then (select hidden from users where id = r.target_id)
  when 'message' then (select hidden or removed from messages where id = r.target_id)
  when 'review' then (select hidden from reviews where id = r.target_id)
  else (select hidden from events where id = r.target_id)
end`;

/** Reports, each with the present state of its target. */
const withTargets = db =>
  db
    .selectFrom('reports as r')
    .leftJoin('users as author', 'author.id', 'r.authorId')
    .leftJoin('events as e', join =>
      join.onRef('e.id', '=', 'r.targetId').on('r.targetType', '=', 'event'),
    )
    .leftJoin('businesses as b', 'b.id', 'e.businessId')
    .selectAll('r')
    .select([
      'author.nickname as authorName',
      'e.photoIds',
      'b.id as businessId',
      'b.name as businessName',
      isHidden.as('isHidden'),
      sql`(select count(*) from ${OPEN_ON_TARGET})`.as('openCount'),
      sql`array(select distinct reason from ${OPEN_ON_TARGET})`.as('reasons'),
    ]);

/** Each target once, by its oldest open report. */
export const queuePage = {
  view: 'queue',
  load: async ({db}, {query: {cursor}}) => ({
    page: await pageByTime(
      withTargets(db)
        .where('r.status', '=', sql.lit('open'))
        .where(
          sql`not exists (select from ${OPEN_ON_TARGET}
            and (o.created_at, o.id) < (r.created_at, r.id))`,
        ),
      {cursor, by: ['r.createdAt', 'r.id'], direction: 'asc'},
    ),
  }),
};

async function stakeOfRemoval(ctx, eventId, now) {
  const isLive = await ctx.db
    .selectFrom('events')
    .select('id')
    .where('id', '=', eventId)
    .where('status', '<>', 'cancelled')
    .where(({not}) => not(hasEndedSql(now)))
    .executeTakeFirst();
  return isLive && cancelStakeOf(ctx, eventId);
}

export const targetPage = {
  view: 'target',
  async load(ctx, {params: {type, id}, query: {cursor}, now}) {
    const onTarget = query =>
      query.where('r.targetType', '=', type).where('r.targetId', '=', id);
    const target = await onTarget(withTargets(ctx.db))
      .orderBy(sql`r.status <> 'open'`)
      .orderBy('r.createdAt')
      .orderBy('r.id')
      .limit(1)
      .executeTakeFirst();
    return {
      target: target ?? notFound('report'),
      decisions: DECISIONS[type],
      stake: type === 'event' && (await stakeOfRemoval(ctx, id, now)),
      page: await pageByTime(
        onTarget(ctx.db.selectFrom('reports as r'))
          .innerJoin('users as reporter', 'reporter.id', 'r.reporterId')
          .selectAll('r')
          .select(['reporter.nickname', REPORT_COUNTS.as('isCounted')]),
        {cursor, by: ['r.createdAt', 'r.id']},
      ),
    };
  },
};

export async function decideReports(tx, {params, typed, now}) {
  const {decision, seen} = typed;
  const {resolvedCount, refundIds} = await resolveReports(
    tx,
    {decision, targetType: params.type, targetId: params.id},
    now,
  );
  if (resolvedCount !== Number(seen)) {
    refuse(409, 'more_reports', 'More reports have come in meanwhile.');
  }
  return {
    action: `reports_${decision}`,
    subjectType: params.type,
    subjectId: params.id,
    details: {reportCount: resolvedCount},
    refundIds,
  };
}
