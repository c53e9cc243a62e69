import DataLoader from 'dataloader';
import {CompiledQuery} from 'kysely';

const MAX_CALLS_PER_STATEMENT = 16;

/**
 * For the hottest reads: requests that arrive together share one statement, and nothing is
 * kept between them. `types` names each argument with its SQL type. `select(calls)` reads
 * them from `calls`, a table named `call`, and must give `call.turn` back. One bad value
 * would fail its neighbours, so validate first. Gives `read(ctx, values)`.
 */
export function sharedRead(name, types, select) {
  const fields = Object.keys(types);
  // A subquery hides the length from the planner, which then keeps one plan.
  const arrays = fields.map(
    (field, at) => `(select $${at + 1}::${types[field]}[])`,
  );
  const text = select(
    `unnest(${arrays}) with ordinality as call (${fields.map(field => `"${field}"`)}, turn)`,
  );
  const valuesOf = calls => fields.map(field => calls.map(call => call[field]));
  const loaders = new WeakMap();

  async function readAll(pool, calls) {
    const {rows} = await pool.query({name, text}, valuesOf(calls));
    const answers = calls.map(() => []);
    rows.forEach(row => answers[row.turn - 1].push(row));
    return answers;
  }

  return async ({pool, db}, values) => {
    // A transaction has no pool, and reads alone.
    if (!pool) {
      return (
        await db.executeQuery(CompiledQuery.raw(text, valuesOf([values])))
      ).rows;
    }
    if (!loaders.has(pool)) {
      loaders.set(
        pool,
        new DataLoader(calls => readAll(pool, calls), {
          cache: false,
          maxBatchSize: MAX_CALLS_PER_STATEMENT,
          batchScheduleFn: setImmediate,
        }),
      );
    }
    return loaders.get(pool).load(values);
  };
}
