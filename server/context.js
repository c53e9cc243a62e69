import {createTokens} from './auth/tokens.js';
import {queryBuilder} from './db/database.js';
import {createTransactions} from './db/transactions.js';
import {createListings} from './events/listings/listings.js';
import {createLive} from './live/live.js';
import {createSweeps} from './sweeps.js';

/** The same calls as `live`, held in `pending` until the transaction commits. */
const heldBack = (live, pending) =>
  Object.fromEntries(
    Object.entries(live).map(([name, send]) => [
      name,
      (...args) => void pending.push(() => send(...args)),
    ]),
  );

/** All that a decision may use. A transaction's context has no `pool`, which would bypass it. */
export function createContext({
  io,
  log,
  pool,
  clock,
  gateway,
  googleKeys,
  settings,
}) {
  const outerDb = queryBuilder(pool);
  const inTransaction = createTransactions(outerDb);
  const ctx = {
    db: outerDb,
    pool,
    clock,
    gateway,
    googleKeys,
    settings,
    log,
    tokens: createTokens(settings.tokenSecret),
    live: createLive(io),
    /** `work` may run again after a rollback, so it changes nothing but through `tx`. */
    async transaction(work, options) {
      let pending;
      const result = await inTransaction(db => {
        pending = [];
        const tx = {
          ...ctx,
          db,
          pool: null,
          live: heldBack(ctx.live, pending),
          transaction: innerWork => innerWork(tx),
        };
        return work(tx);
      }, options);
      pending.forEach(send => send());
      return result;
    },
  };
  ctx.listings = createListings(ctx.db);
  ctx.sweeps = createSweeps(ctx);
  return ctx;
}
