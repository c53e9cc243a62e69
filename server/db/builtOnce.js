import {queryBuilder} from './database.js';

// It only writes SQL, so it has no pool.
const builder = queryBuilder(null);
const SLOTS = new Proxy({}, {get: (_, name) => Symbol(name)});

function valueFor({description: name}, values) {
  // The driver would bind NULL, and the statement would quietly match nothing.
  if (!(name in values)) {
    throw new TypeError(`The statement needs "${name}". Pass null for NULL.`);
  }
  return values[name];
}

/**
 * The fast way to run a statement, for the few that take as long to build as to send.
 * `build(db, slots)` is called once, with a placeholder for whatever it takes from
 * `slots`. Gives `run(ctx, values)`, which fills them in by name and gives the rows.
 */
export function builtOnce(build) {
  const compiled = build(builder, SLOTS).compile(builder);
  return async ({db}, values) => {
    const parameters = compiled.parameters.map(parameter =>
      typeof parameter === 'symbol' ? valueFor(parameter, values) : parameter,
    );
    return (await db.executeQuery({...compiled, parameters})).rows;
  };
}

/** `{[key]: built(value, key)}`, for a statement with a few fixed variants. */
export const variantsOf = (table, built) =>
  Object.fromEntries(
    Object.entries(table).map(([key, value]) => [key, built(value, key)]),
  );
