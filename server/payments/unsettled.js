import {sql} from 'kysely';
import {anyOf} from '../db/anyOf.js';

export const GATEWAY_CALLS_AT_ONCE = 8;
// Sweeps take turns, so a long backlog must not keep the deadlines waiting.
const SWEEP_BUDGET_MS = 10_000;

// The pause doubles slowly, so that an outage is followed by a much shorter wait. It has
// a ceiling and no end: a debt is never given up.
const RETRIES_PER_DOUBLING = 4;
const MOST_DOUBLINGS = 10;
const BACK_OFF = sql.raw(
  `(1 << least(retry_count / ${RETRIES_PER_DOUBLING}, ${MOST_DOUBLINGS}))`,
);

const inHand = new Set();

/** Keeps this process's sweeps off a row while a request is settling it. */
export async function whileSettling(id, settle) {
  inHand.add(id);
  try {
    await settle();
  } finally {
    inHand.delete(id);
  }
}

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
      sql`tried_at <= now() - ${gateway.retryAfterMs} * interval '1 millisecond' * ${BACK_OFF}`,
    )
    .where(sql`not id = ${anyOf([...inHand])}`)
    .orderBy('triedAt')
    .limit(GATEWAY_CALLS_AT_ONCE)
    .forNoKeyUpdate()
    .skipLocked();
  const rows = await db
    .updateTable(table)
    .set({triedAt: sql`now()`, retryCount: sql`retry_count + 1`})
    .where('id', '=', sql`any(array(${due}))`)
    .returning('id')
    .execute();
  return rows.map(row => row.id);
}

/** A sweep that settles a table's open rows until none is left or the processor is down. */
export const sweepUnsettled = (table, status, settle) => async ctx => {
  const stopAtMs = performance.now() + SWEEP_BUDGET_MS;
  let settledCount;
  do {
    const ids = await claim(ctx, table, status);
    settledCount = await settleEach(ctx, ids, settle);
  } while (settledCount > 0 && performance.now() < stopAtMs);
};
