import {sql} from 'kysely';

export const GATEWAY_CALLS_AT_ONCE = 8;

/** Settles rows side by side. Gives how many went through; the rest stay for a sweep. */
export async function settleEach(ctx, ids, settle) {
  const outcomes = await Promise.allSettled(ids.map(id => settle(ctx, id)));
  const failures = outcomes.filter(({status}) => status === 'rejected');
  for (const {reason} of failures) {
    ctx.log.warn({err: reason}, 'left unsettled');
  }
  return ids.length - failures.length;
}

/** Takes the rows that have waited longest, and sends them to the back of the queue. */
async function claim({db, gateway}, table, status) {
  const due = db
    .selectFrom(table)
    .select('id')
    .where('status', '=', sql.lit(status))
    .where(
      sql`tried_at <= now() - ${gateway.retryAfterMs} * interval '1 millisecond'`,
    )
    .orderBy('triedAt')
    .limit(GATEWAY_CALLS_AT_ONCE)
    .forNoKeyUpdate()
    .skipLocked();
  const rows = await db
    .updateTable(table)
    .set({triedAt: sql`now()`})
    .where('id', '=', sql`any(array(${due}))`)
    .returning('id')
    .execute();
  return rows.map(row => row.id);
}

/** A sweep that settles a table's open rows until none is left or the processor is down. */
export const sweepUnsettled = (table, status, settle) => async ctx => {
  let settledCount;
  do {
    const ids = await claim(ctx, table, status);
    settledCount = await settleEach(ctx, ids, settle);
  } while (settledCount > 0);
};
