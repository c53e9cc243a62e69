import {queryBuilder} from './database.js';

// It only writes SQL, so it has no pool.
const builder = queryBuilder(null);
const SLOTS = new Proxy({}, {get: (_, name) => Symbol(name)});

/**
 * For hot statements, which take about as long to build as to send. `build(db, slots)`
 * is called once, with a placeholder for whatever it takes from `slots`. Gives
 * `run(ctx, values)`, which fills them in by name and gives the rows.
 */
export function builtOnce(build) {
  const compiled = build(builder, SLOTS).compile(builder);
  return async ({db}, values) => {
    const parameters = compiled.parameters.map(parameter =>
      typeof parameter === 'symbol' ? values[parameter.description] : parameter,
    );
    return (await db.executeQuery({...compiled, parameters})).rows;
  };
}

/** `{[key]: built(value, key)}`, for a statement with a few fixed variants. */
export const variantsOf = (table, built) =>
  Object.fromEntries(
    Object.entries(table).map(([key, value]) => [key, built(value, key)]),
  );
