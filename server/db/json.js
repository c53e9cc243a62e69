import {sql} from 'kysely';

/** For a jsonb column, from text that is JSON already. */
export const fromJsonText = text => sql`${text}::text::jsonb`;

/** A value for a jsonb column. Bound directly, an array would be sent as a SQL array. */
export const asJson = value => fromJsonText(JSON.stringify(value));

/** SQL text for a time column inside SQL-built JSON, spelled as every instant in the API is. */
export const isoTextOf = column =>
  `to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;

export const isoText = column => sql.raw(isoTextOf(column));
