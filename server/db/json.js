import {sql} from 'kysely';

/** For a jsonb column, from text that is JSON already. */
export const fromJsonText = text => sql`${text}::text::jsonb`;

/** A value for a jsonb column. Bound directly, an array would be sent as a SQL array. */
export const asJson = value => fromJsonText(JSON.stringify(value));
