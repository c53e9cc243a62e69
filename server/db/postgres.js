import pg from 'pg';
import {PARSERS} from './parsers.js';

export function openPostgres(connectionString) {
  const types = new pg.TypeOverrides();
  for (const [oid, parse] of Object.entries(PARSERS)) {
    types.setTypeParser(Number(oid), parse);
  }
  // Compiling a statement takes several times longer than running any of ours.
  const pool = new pg.Pool({connectionString, types, options: '-c jit=off'});
  // A dropped connection fails its own query; unheard, its event would end the process.
  pool.on('error', () => {});
  pool.on('connect', client => client.on('error', () => {}));
  return pool;
}
