import Fastify from 'fastify';
import {collectDefaultMetrics, Gauge, Histogram, Registry} from 'prom-client';
import {bind} from '../listen.js';

const DURATION_BUCKETS_SECONDS = [0.005, 0.025, 0.1, 0.25, 1, 2.5, 10];

// Both have partial indexes, so a scrape reads only the open rows.
const oldestOpen = (pool, table, status) => async () => {
  const {rows} = await pool.query(
    `select coalesce(extract(epoch from now() - min(created_at)), 0) as seconds
     from ${table} where status = '${status}'`,
  );
  return rows[0].seconds;
};

const gaugesOf = (app, {pool, sweeps}) => ({
  party_sockets: ['Open live connections', () => app.io.engine.clientsCount],
  party_database_waiting: [
    'Queries waiting for a connection',
    () => pool.waitingCount,
  ],
  party_oldest_open_charge_seconds: [
    'Age of the oldest charge that the processor has not answered',
    oldestOpen(pool, 'payments', 'authorized'),
  ],
  party_oldest_owed_refund_seconds: [
    'Age of the oldest refund that the processor has not confirmed',
    oldestOpen(pool, 'refunds', 'owed'),
  ],
  party_since_sweep_seconds: [
    'Time since every sweep last finished without an error',
    () => sweeps.msSinceCleanRun() / 1000,
  ],
  ...(app.redis && {
    party_redis_up: [
      '1 while Redis is connected',
      () => Number(app.redis.isUp()),
    ],
  }),
});

function metricsServer(app, registry) {
  const server = Fastify({forceCloseConnections: true});
  server.get('/metrics', (request, reply) => {
    reply.type(registry.contentType);
    return registry.metrics();
  });
  app.addHook('onClose', () => server.close());
  return server;
}

/** Gives the app `metrics`, a second server that is not yet listening. */
export function collectMetrics(app, ctx) {
  const registry = new Registry();
  const registers = [registry];
  app.decorate('metrics', metricsServer(app, registry));
  collectDefaultMetrics({register: registry});
  for (const [name, [help, read]] of Object.entries(gaugesOf(app, ctx))) {
    registry.registerMetric(
      new Gauge({
        name,
        help,
        registers: [],
        // The other figures matter most while the database is away.
        async collect() {
          this.set(await Promise.resolve(read()).catch(() => NaN));
        },
      }),
    );
  }
  const durations = new Histogram({
    name: 'party_request_seconds',
    help: 'Time to answer a request',
    labelNames: ['method', 'route', 'status'],
    buckets: DURATION_BUCKETS_SECONDS,
    registers,
  });
  app.addHook('onResponse', ({method, routeOptions}, reply, done) => {
    durations.observe(
      {method, route: routeOptions.url ?? 'none', status: reply.statusCode},
      reply.elapsedTime / 1000,
    );
    done();
  });
}

/** On a port of their own, so that no proxy rule can publish them by mistake. */
export async function serveMetrics(app, {metricsHost, metricsPort}) {
  const place = {host: metricsHost, port: metricsPort};
  const address = await bind(app.metrics, place, 'METRICS_');
  app.log.info(`Metrics at ${address}/metrics`);
  return address;
}
