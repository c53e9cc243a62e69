import Fastify from 'fastify';
import {requireSignIn} from './auth/viewer.js';
import {createContext} from './context.js';
import {FEATURES} from './features.js';
import {serveHealth} from './health.js';
import {serveBrowserApp} from './http/browserApp.js';
import {Refusal, sendError} from './http/errors.js';
import {addHeaders} from './http/headers.js';
import {acceptEmptyJson} from './http/jsonBody.js';
import {createLimiters, limitRequests} from './http/limits.js';
import {RequestLog, serializers} from './http/logging.js';
import {collectOpenApi, serveOpenApi} from './http/openapi.js';
import {validatorCompiler} from './http/validation.js';
import {sendUnrouted} from './links/render.js';
import {shareSockets} from './live/cluster.js';
import {connectRedis} from './live/redis.js';
import {createSocketServer, serveSockets} from './live/sockets.js';
import outcomeRoutes, {collectAnswerSchemas} from './outcomes/routes.js';
import {purgeHourly} from './purge.js';

const MAX_BODY_BYTES = 256 * 1024;
// Long enough for a photo over a weak signal.
const RECEIVE_WITHIN_MS = 120_000;

async function joinOtherServers(app, io, ctx) {
  const redis = connectRedis(ctx.settings.redisUrl, app.log);
  app.decorate('redis', redis);
  app.addHook('onClose', async () => redis.close());
  shareSockets(io, ctx, redis);
  await redis.firstTry();
}

/**
 * Builds the server without starting it. `parts` are what differ between production
 * and the demo: pool (already migrated), clock, gateway, googleKeys and settings.
 * `extend(app, ctx)` may add hooks and routes ahead of the features.
 */
export async function buildApp({logger, extend, ...parts}) {
  const app = Fastify({
    logger: {...logger, serializers},
    logController: new RequestLog(),
    trustProxy: parts.settings.trustProxy,
    // An Idempotency-Key of 200 characters, each of them escaped.
    routerOptions: {maxParamLength: 600},
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: RECEIVE_WITHIN_MS,
    // A request that arrives on an open connection during a stop is still answered.
    return503OnClosing: false,
    frameworkErrors: sendUnrouted,
  });
  const io = createSocketServer(app.server);
  const ctx = createContext({...parts, io, log: app.log});
  app.decorate('ctx', ctx);
  app.setValidatorCompiler(validatorCompiler);
  acceptEmptyJson(app);
  app.setErrorHandler(sendError);
  app.setNotFoundHandler((request, reply) =>
    sendUnrouted(
      new Refusal(404, 'not_found', 'No such address.'),
      request,
      reply,
    ),
  );
  addHeaders(app, ctx);
  ctx.sweeps.add(purgeHourly());
  app.addHook('preClose', async () => ctx.gateway?.stop());
  app.addHook('preClose', ctx.sweeps.stop);
  if (ctx.settings.redisUrl) {
    await joinOtherServers(app, io, ctx);
  }
  const limiter = createLimiters(ctx.settings, app.redis);
  requireSignIn(app, ctx, limitRequests(ctx, limiter));
  serveSockets(app, io, ctx, limiter);

  await collectOpenApi(app);
  collectAnswerSchemas(app);
  await extend?.(app, ctx);
  serveOpenApi(app);
  outcomeRoutes(app, ctx);
  await app.register(serveBrowserApp);
  serveHealth(app);
  for (const feature of FEATURES) {
    await app.register(async scope => feature(scope, ctx));
  }
  return app;
}
