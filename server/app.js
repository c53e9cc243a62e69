import Fastify from 'fastify';
import {shape, string} from '../rules/fields.js';
import {requireSignIn} from './auth/viewer.js';
import {createContext} from './context.js';
import {FEATURES} from './features.js';
import {serveBrowserApp} from './http/browserApp.js';
import {notFound, sendError} from './http/errors.js';
import {serveOpenApi} from './http/openapi.js';
import {validatorCompiler} from './http/validation.js';
import {createSocketServer, serveSockets} from './live/sockets.js';

const MAX_BODY_BYTES = 256 * 1024;

// The query string can hold coordinates and search terms, so only the path is logged.
const serializers = {
  req: ({method, url}) => ({method, path: url.split('?')[0]}),
};

/**
 * Builds the server without starting it. `parts` are what differ between production
 * and the demo: pool (already migrated), clock, gateway, googleKeys and settings.
 * `extend(app, ctx)` may add hooks and routes ahead of the features.
 */
export async function buildApp({logger, extend, ...parts}) {
  const app = Fastify({
    logger: {...logger, serializers},
    bodyLimit: MAX_BODY_BYTES,
    frameworkErrors: sendError,
  });
  const io = createSocketServer(app.server);
  const ctx = createContext({...parts, io, log: app.log});
  app.decorate('ctx', ctx);
  app.setValidatorCompiler(validatorCompiler);
  app.setErrorHandler(sendError);
  app.setNotFoundHandler(() => notFound('address'));
  app.addHook('onRequest', (request, reply, done) => {
    // Phones show deadlines by this clock, because their own can be wrong.
    reply.header('x-server-time', ctx.clock.now().getTime());
    done();
  });
  app.addHook('preClose', ctx.sweeps.stop);
  requireSignIn(app, ctx);
  serveSockets(app, io, ctx);

  await extend?.(app, ctx);
  await serveOpenApi(app);
  await app.register(serveBrowserApp);
  app.get('/health', {
    config: {access: 'public'},
    schema: {
      summary: 'Whether this server is ready',
      response: {200: shape({status: string})},
    },
    handler: async () => {
      await ctx.pool.query('select 1');
      return {status: 'ok'};
    },
  });
  for (const feature of FEATURES) {
    await app.register(async scope => feature(scope, ctx));
  }
  return app;
}
