import {sql} from 'kysely';

/** A value for a jsonb column. Bound directly, an array would be sent as a SQL array. */
export const asJson = value => sql`${JSON.stringify(value)}::text::jsonb`;
