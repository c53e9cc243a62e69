import pg from 'pg';

const {INT8, NUMERIC, DATE} = pg.types.builtins;

/** Counts and sums arrive as numbers, and days as text that no time zone can shift. */
export const PARSERS = {[INT8]: Number, [NUMERIC]: Number, [DATE]: String};
