import {sql} from 'kysely';

/** For `column = anyOf(ids)`. It binds one parameter, however many ids there are. */
export const anyOf = ids => sql`any(${ids}::uuid[])`;

/**
 * For a frequent read by primary key. PostgreSQL plans afresh for each list that it can see
 * is short, which takes longer than the read; the subquery hides the length.
 */
export const anyOfPlannedOnce = ids => anyOf(sql`(select ${ids}::uuid[])`);
