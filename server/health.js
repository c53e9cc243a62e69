import {sql} from 'kysely';
import {shape, string} from '../rules/fields.js';
import {refuse} from './http/errors.js';
import {read} from './http/route.js';

async function checkHealth({db}) {
  const {rows} = await sql`show transaction_read_only`.execute(db);
  // A standby, or a host whose disk is full, still answers reads.
  return rows[0].transactionReadOnly === 'off'
    ? {status: 'ok'}
    : refuse(503, 'unavailable', 'The database is read-only.');
}

export function serveHealth(app) {
  app.get('/health', {
    config: {access: 'public', rateLimit: false},
    schema: {
      summary: 'Whether this server is ready',
      response: {200: shape({status: string})},
    },
    handler: read(checkHealth),
  });
}
