// One charge or refund of a payment is sent at a time, on all servers together. A turn is a
// stored time and not a lock, because the processor carries on when its caller dies.
import {randomUUID} from 'node:crypto';
import {sql} from 'kysely';

export const milliseconds = count =>
  sql`(${count}::integer * interval '1 millisecond')`;

/** Whether the processor may be working on the payment `p`. */
export const IS_TURN_TAKEN = sql`p.turn_until > clock_timestamp()`;

/**
 * Gives null if the turn is someone else's. Otherwise gives `keepFor(ms)`, which says whether
 * the turn was still ours. `keepFor(0)` ends it.
 */
export async function takeTurn({db}, paymentId, forMs) {
  const turnId = randomUUID();
  const keepIf = async (condition, ms) =>
    Boolean(
      await db
        .updateTable('payments as p')
        .set({turnId, turnUntil: sql`now() + ${milliseconds(ms)}`})
        .where('id', '=', paymentId)
        .where(condition)
        .returning('id')
        .executeTakeFirst(),
    );
  return (await keepIf(sql`not ${IS_TURN_TAKEN}`, forMs))
    ? ms => keepIf(sql`turn_id = ${turnId}`, ms)
    : null;
}
