import PQueue from 'p-queue';
import {refuseBusy} from '../http/limits.js';
import {WAIT_MS} from './postgres.js';

/**
 * Two views of a pool, with one queue for its connections. Whoever asks through `ahead`
 * gets the next free one, however many wait in `ordinary`.
 */
export function queuedPools(pool) {
  const queue = new PQueue({concurrency: pool.options.max});
  let writeCount = 0;

  function countIfWrite(result) {
    writeCount += Number(result.command !== 'SELECT');
    return result;
  }

  async function lend(handOver, askedAtMs) {
    if (performance.now() - askedAtMs >= WAIT_MS) {
      refuseBusy();
    }
    const client = await pool.connect();
    await new Promise(release =>
      handOver({
        query: (...args) => client.query(...args).then(countIfWrite),
        release,
      }),
    );
    client.release();
  }

  function viewAt(priority) {
    const connect = () =>
      new Promise((resolve, reject) => {
        const askedAtMs = performance.now();
        queue.add(() => lend(resolve, askedAtMs), {priority}).catch(reject);
      });
    return {
      connect,
      async query(...args) {
        const {query, release} = await connect();
        return query(...args).finally(release);
      },
      get waitingCount() {
        return queue.size;
      },
      /** Rises with every statement, a commit included, that is not a plain read. */
      get writeCount() {
        return writeCount;
      },
      options: pool.options,
      end: () => pool.end(),
    };
  }

  return {ordinary: viewAt(0), ahead: viewAt(1)};
}
