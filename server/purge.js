import {sql} from 'kysely';
import {DAY_MS, HOUR_MS} from '../rules/koreaTime.js';
import {
  DOOR_LOG_DAYS,
  MESSAGE_DAYS,
  NOTIFICATION_DAYS,
  PAYMENT_YEARS,
  RESOLVED_REPORT_DAYS,
  STORED_REPLY_DAYS,
} from '../rules/retention.js';
import {IS_OLD_CHANGE} from './events/listings/changeLog.js';

const ROWS_PER_BATCH = 2000;

const daysBefore = (instant, days) => new Date(instant - days * DAY_MS);

// Skipping locked rows keeps servers out of each other's way, and out of requests'.
const batchOf = (table, condition) => sql`
  ctid = any(array(select ctid from ${sql.table(table)} where ${condition}
    limit ${ROWS_PER_BATCH} for update skip locked))`;

const deleteWhere = (table, condition) =>
  sql`delete from ${sql.table(table)} where ${batchOf(table, condition)} returning 1`;

// Money that is still open or owed is kept, however old.
function deleteOldPayments(now) {
  const cutoff = sql`${now}::timestamptz - ${PAYMENT_YEARS} * interval '1 year'`;
  const isPast = sql`created_at < ${cutoff} and status <> 'authorized' and refund_owed_krw = 0
    and not exists (select from refunds r where r.payment_id = payments.id and r.paid_at >= ${cutoff})`;
  return sql`
    with gone as (delete from payments where ${batchOf('payments', isPast)} returning id),
      refunds_gone as (delete from refunds where payment_id in (select id from gone))
    select from gone`;
}

// Sign-ins and stored replies age in real time, and the rest by the product's clock.
const purges = (now, realNow) => [
  deleteWhere(
    'sessions',
    sql`id in (select session_id from refresh_tokens where expires_at <= ${realNow})
      and not exists (select from refresh_tokens t
        where t.session_id = sessions.id and t.expires_at > ${realNow})`,
  ),
  // A session's last tokens go with it, above, so that none is left empty.
  deleteWhere(
    'refreshTokens',
    sql`expires_at <= ${realNow} and exists (select from refresh_tokens t
      where t.session_id = refresh_tokens.session_id and t.expires_at > ${realNow})`,
  ),
  deleteWhere(
    'idempotencyKeys',
    sql`created_at < ${daysBefore(realNow, STORED_REPLY_DAYS)}`,
  ),
  deleteWhere('operatorSessions', sql`expires_at <= ${realNow}`),
  deleteWhere('staffInvites', sql`expires_at <= ${now}`),
  deleteWhere(
    'notifications',
    sql`created_at < ${daysBefore(now, NOTIFICATION_DAYS)}`,
  ),
  deleteWhere('sentReminders', sql`starts_at < ${daysBefore(now, 30)}`),
  deleteWhere('messages', sql`sent_at < ${daysBefore(now, MESSAGE_DAYS)}`),
  deleteWhere('doorLog', sql`happened_at < ${daysBefore(now, DOOR_LOG_DAYS)}`),
  deleteWhere(
    'reports',
    sql`resolved_at < ${daysBefore(now, RESOLVED_REPORT_DAYS)}`,
  ),
  deleteWhere('listingChanges', IS_OLD_CHANGE),
  deleteOldPayments(now),
];

/** Deletes one batch of each kind. Says whether more may be left. */
export async function purgeBatch({db}, now) {
  let hasMore = false;
  for (const purge of purges(now, new Date())) {
    const {rows} = await purge.execute(db);
    hasMore ||= rows.length === ROWS_PER_BATCH;
  }
  return hasMore;
}

/** A sweep that purges once an hour, and on each following turn while a backlog lasts. */
export function purgeHourly() {
  let finishedAt = new Date(0);
  return async (ctx, now) => {
    if (
      Math.abs(now - finishedAt) >= HOUR_MS &&
      !(await purgeBatch(ctx, now))
    ) {
      finishedAt = now;
    }
  };
}
