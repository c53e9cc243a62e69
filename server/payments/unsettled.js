// A call to the processor can take a minute. Requests and sweeps wait less than that, and
// leave the rest to go on by itself.
import {sql} from 'kysely';
import PQueue from 'p-queue';
import {anyOf} from '../db/anyOf.js';
import {milliseconds} from './turns.js';

export const GATEWAY_CALLS_AT_ONCE = 8;
const EVENTS_AT_ONCE = 8;

// The pause doubles slowly, so that an outage is followed by a much shorter wait. It has
// a ceiling and no end: a debt is never given up.
const RETRIES_PER_DOUBLING = 4;
const MOST_DOUBLINGS = 10;
const BACK_OFF = sql.raw(
  `(1 << least(t.retry_count / ${RETRIES_PER_DOUBLING}, ${MOST_DOUBLINGS}))`,
);

// From each piece of work in this process to its row, which sweeps leave alone meanwhile.
const inHand = new Map();

export const finishWorkInHand = () => Promise.all(inHand.keys());

/** Waits for `work`, but no longer than a request may. Gives its result if it came in time. */
export async function waitAWhile({gateway}, work) {
  let timer;
  try {
    return await Promise.race([
      work,
      new Promise(resolve => (timer = setTimeout(resolve, gateway.patienceMs))),
    ]);
  } finally {
    clearTimeout(timer);
  }
}

/** Runs `settle(ctx, id)` and says whether it went through. If not, the row stays for a sweep. */
export function trySettling(ctx, id, settle) {
  const work = settle(ctx, id)
    .then(
      () => true,
      err => {
        ctx.log.warn({err, id}, 'left unsettled');
        return false;
      },
    )
    .finally(() => inHand.delete(work));
  inHand.set(work, id);
  return work;
}

/** Settles each batch that `nextIds` gives, until time is up or none of a batch goes through. */
export async function settleInBatches(ctx, nextIds, settle, budgetMs) {
  const stopAtMs = performance.now() + budgetMs;
  let outcomes;
  do {
    const ids = await nextIds();
    outcomes = await Promise.all(ids.map(id => trySettling(ctx, id, settle)));
  } while (outcomes.includes(true) && performance.now() < stopAtMs);
}

const dueRows = ({db, gateway}, {table, open}, triedIds) =>
  open(db.selectFrom(`${table} as t`))
    .where(
      sql`t.tried_at <= now() - ${milliseconds(gateway.retryAfterMs)} * ${BACK_OFF}`,
    )
    .where(sql`not t.id = ${anyOf([...inHand.values(), ...triedIds])}`);

/** Gives a function that takes an event's longest waiting rows, and sends them to the back. */
function claimer(ctx, queue, eventId) {
  const triedIds = [];
  return async () => {
    const due = dueRows(ctx, queue, triedIds)
      .select('t.id')
      .where('a.eventId', '=', eventId)
      .orderBy('t.triedAt')
      .limit(GATEWAY_CALLS_AT_ONCE)
      .forNoKeyUpdate('t')
      .skipLocked();
    const rows = await ctx.db
      .updateTable(queue.table)
      .set({triedAt: sql`now()`, retryCount: sql`retry_count + 1`})
      .where('id', '=', sql`any(array(${due}))`)
      .returning('id')
      .execute();
    const ids = rows.map(row => row.id);
    triedIds.push(...ids);
    return ids;
  };
}

/**
 * A sweep that calls `queue.settle(ctx, id)` for the rows `t` of `queue.table` that
 * `queue.open(query)` selects and joins to their applications `a`. Each event has a lane of
 * its own, so one whose calls fail or hang delays no other.
 */
export function sweepUnsettled(queue) {
  const lanes = new PQueue({concurrency: EVENTS_AT_ONCE});
  const busyEventIds = new Set();

  function startLane(ctx, {eventId, fewestRetries}) {
    const claim = claimer(ctx, queue, eventId);
    const budgetMs = ctx.gateway.patienceMs;
    busyEventIds.add(eventId);
    lanes.add(
      () =>
        settleInBatches(ctx, claim, queue.settle, budgetMs)
          .catch(err => ctx.log.warn({err, eventId}, 'left unsettled'))
          .finally(() => busyEventIds.delete(eventId)),
      {priority: -fewestRetries},
    );
  }

  return async ctx => {
    const events = await dueRows(ctx, queue, [])
      .select(['a.eventId', sql`min(t.retry_count)`.as('fewestRetries')])
      .groupBy('a.eventId')
      .orderBy('fewestRetries')
      .execute();
    events
      .filter(({eventId}) => !busyEventIds.has(eventId))
      .forEach(event => startLane(ctx, event));
    await waitAWhile(ctx, lanes.onIdle());
  };
}
