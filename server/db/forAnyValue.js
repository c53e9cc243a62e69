import {sql} from 'kysely';

/**
 * A value that the planner cannot see, so that a prepared statement keeps one plan.
 * Otherwise a plan made for the value looks cheaper, and is made again on every run.
 */
export const forAnyValue = (value, type) =>
  sql`(select ${value}::${sql.raw(type)})`;
