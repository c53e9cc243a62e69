import pg from 'pg';
import {PARSERS} from './parsers.js';

export function openPostgres(connectionString) {
  const types = new pg.TypeOverrides();
  for (const [oid, parse] of Object.entries(PARSERS)) {
    types.setTypeParser(Number(oid), parse);
  }
  const pool = new pg.Pool({connectionString, types});
  // A dropped connection fails its own query; unheard, its event would end the process.
  pool.on('error', () => {});
  pool.on('connect', client => client.on('error', () => {}));
  return pool;
}
