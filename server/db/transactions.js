import PQueue from 'p-queue';
import {sql} from 'kysely';
import {isLockTimeout} from './outage.js';
import {WAIT_MS} from './postgres.js';

const WAITING_CONNECTIONS = 2;

/**
 * Gives `inTransaction(work, {waitMs})`. A transaction that meets a held lock gives its
 * connection back, and takes turns on two of them until `waitMs` has passed. One stuck
 * row therefore cannot use up the pool.
 */
export function createTransactions(db) {
  const turns = new PQueue({concurrency: WAITING_CONNECTIONS});

  const runPatiently = work =>
    db.transaction().execute(async tx => {
      await sql`set local lock_timeout = '500ms'`.execute(tx);
      return work(tx);
    });

  return (work, {waitMs = WAIT_MS} = {}) => {
    const giveUpAtMs = performance.now() + waitMs;
    const isLate = () => performance.now() >= giveUpAtMs;
    const retry = error =>
      isLockTimeout(error) && !isLate()
        ? turns
            .add(() => (isLate() ? Promise.reject(error) : runPatiently(work)))
            .catch(retry)
        : Promise.reject(error);
    return db.transaction().execute(work).catch(retry);
  };
}
