import path from 'node:path';
import {StartupError} from './startupError.js';

/** The settings in the environment that every command reads. */
export function readSettings(env) {
  const port = Number(env.PORT || 3000);
  if (!Number.isInteger(port) || port < 0 || port > 65535) {
    throw new StartupError(
      `PORT must be a number from 0 to 65535, not "${env.PORT}".`,
    );
  }
  return {
    port,
    dataDir: path.resolve(env.DATA_DIR || '.data'),
    databaseUrl: env.DATABASE_URL,
  };
}
