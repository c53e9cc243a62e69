// A named statement is parsed once on each connection, and PostgreSQL keeps its plan for
// as long as that is no dearer than planning for the values in hand.
import {randomUUID} from 'node:crypto';
import {isStalePlan} from './outage.js';

// Each one holds memory on every connection.
export const MAX_NAMES = 500;
// Bulk inserts have a new text for every row count, and would use the names up.
export const MAX_VALUES = 32;

/** The pool that Kysely sees, whose connections name the statements that they run. */
export function withPreparedStatements(pool) {
  const names = new Map();

  function nameOf(text, values) {
    // Text without values may hold several statements, which cannot be prepared.
    const isWorthIt = values.length > 0 && values.length <= MAX_VALUES;
    if (isWorthIt && !names.has(text) && names.size < MAX_NAMES) {
      // Never another process's name, which a pooler could run in place of this one.
      names.set(text, `prepared-${randomUUID()}`);
    }
    return names.get(text);
  }

  function renameAllIfStale(error) {
    if (isStalePlan(error)) {
      names.clear();
    }
    throw error;
  }

  return {
    async connect() {
      const client = await pool.connect();
      return {
        query: (text, values) =>
          client
            .query({name: nameOf(text, values), text}, values)
            .catch(renameAllIfStale),
        release: client.release,
      };
    },
    end: () => pool.end(),
  };
}
