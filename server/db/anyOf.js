import {sql} from 'kysely';

/** For `column = anyOf(ids)`. It binds one parameter, however many ids there are. */
export const anyOf = ids => sql`any(${ids}::uuid[])`;
