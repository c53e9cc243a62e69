// Single named values that belong to the database as a whole.

export async function readMeta(db, name) {
  const row = await db
    .selectFrom('meta')
    .select('value')
    .where('name', '=', name)
    .executeTakeFirst();
  return row?.value;
}

const upsert = (db, name, value, onConflict) =>
  db
    .insertInto('meta')
    .values({name, value})
    .onConflict(conflict => conflict.column('name').doUpdateSet(onConflict))
    .returning('value')
    .executeTakeFirstOrThrow();

export const writeMeta = (db, name, value) => upsert(db, name, value, {value});

/** The stored value, made on first use. Servers that start together get the same one. */
export const keepMeta = async (db, name, make) =>
  (await readMeta(db, name)) ??
  (await upsert(db, name, await make(), {name})).value;
