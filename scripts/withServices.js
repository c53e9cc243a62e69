// node scripts/withServices.js script.js [arguments]: runs it with a PostgreSQL and a Redis of its own.
import {startPostgres, startRedis} from './localServices.js';
import {exitWithReason, runNode} from './run.js';

async function runWithServices(args) {
  const postgres = await startPostgres({fsync: 'off', max_connections: 300});
  const redis = await startRedis();
  try {
    await runNode(args, {
      name: args.join(' '),
      env: {TEST_DATABASE_URL: postgres.url, TEST_REDIS_URL: redis.url},
    });
  } finally {
    await Promise.all([postgres.remove(), redis.remove()]);
  }
}

await runWithServices(process.argv.slice(2)).catch(exitWithReason);
