// The demo's sandbox as a GATEWAY_MODULE, with its books in the server's database.
import {queryBuilder} from '../db/database.js';
import {openPostgres} from '../db/postgres.js';
import {openSandbox} from '../demo/sandbox/processor.js';

export default ({DATABASE_URL}) =>
  openSandbox(queryBuilder(openPostgres(DATABASE_URL)), {});
