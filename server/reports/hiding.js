// Taking a reported target out of sight, and putting it back.
import {sql} from 'kysely';
import {REPORTS_TO_HIDE} from '../../rules/report.js';
import {lockEvent} from '../applications/locks.js';
import {notifyManagers} from '../applications/notices.js';
import {announceChangedMessages} from '../chat/announce.js';
import {takeTurns} from '../db/takeTurns.js';

const NOT_REMOVED = ['removed', '=', false];

const tellChats =
  column =>
  (ctx, {id}) =>
    announceChangedMessages(ctx, column, id);

async function tellStaff(ctx, {id}, outcome, now) {
  const event = await lockEvent(ctx, id, 'shared');
  ctx.live.toStaff(event.businessId, 'event:changed', {eventId: event.id});
  await notifyManagers(ctx, event, {kind: `event_${outcome}`}, now);
}

// A person can be reinstated, but what was removed stays removed.
const TARGETS = {
  user: {
    table: 'users',
    mayReturn: ['suspendedAt', 'is', null],
    tell: tellChats('senderId'),
  },
  message: {table: 'messages', mayReturn: NOT_REMOVED, tell: tellChats('id')},
  review: {table: 'reviews', mayReturn: NOT_REMOVED},
  event: {table: 'events', mayReturn: NOT_REMOVED, tell: tellStaff},
};

const changeTo =
  (outcome, describe) =>
  async (ctx, {targetType, targetId}, now) => {
    const {table, tell} = TARGETS[targetType];
    const changed = await describe(ctx.db.updateTable(table), targetType)
      .where('id', '=', targetId)
      .returningAll()
      .executeTakeFirst();
    if (changed) {
      await tell?.(ctx, changed, outcome, now);
    }
  };

export const hide = changeTo('hidden', row =>
  row.set({hidden: true}).where('hidden', '=', false),
);

export const restore = changeTo('restored', (row, type) =>
  row
    .set({hidden: false})
    .where('hidden', '=', true)
    .where(...TARGETS[type].mayReturn),
);

/** For a message, review or event. A removed message keeps its place in the chat, without its text. */
export const removeForGood = changeTo('removed', (row, type) =>
  row.set({removed: true, hidden: type !== 'message'}).where(...NOT_REMOVED),
);

/**
 * Of the report `r` by the user `reporter`. Were a deleted account's to count, one person
 * could report, delete, sign up and report again.
 */
export const REPORT_COUNTS = sql`(r.counts_towards_hiding
  and reporter.deleted_at is null and reporter.suspended_at is null)`;

/** Hides a target while enough people have an open report on it, and otherwise shows it. */
export async function judgeByReports(ctx, target, now) {
  await takeTurns(ctx, target.targetId);
  const counted = await ctx.db
    .selectFrom('reports as r')
    .innerJoin('users as reporter', 'reporter.id', 'r.reporterId')
    .select('r.id')
    .where('r.targetType', '=', target.targetType)
    .where('r.targetId', '=', target.targetId)
    .where('r.status', '=', 'open')
    .where(REPORT_COUNTS)
    .limit(REPORTS_TO_HIDE)
    .execute();
  await (counted.length === REPORTS_TO_HIDE ? hide : restore)(ctx, target, now);
}

/** Taken before any target's turn. */
export const takeReporterTurn = (ctx, userId) =>
  takeTurns(ctx, `reports by ${userId}`);

/** For when a person's reports start or stop counting. */
export async function rejudgeReportsBy(ctx, reporterId, now) {
  await takeReporterTurn(ctx, reporterId);
  const targets = await ctx.db
    .selectFrom('reports')
    .select(['targetType', 'targetId'])
    .where('reporterId', '=', reporterId)
    .where('status', '=', 'open')
    .orderBy('targetId')
    .execute();
  for (const target of targets) {
    await judgeByReports(ctx, target, now);
  }
}
