import swagger from '@fastify/swagger';
import {VERSION} from '../version.js';

const ERROR = {
  description: 'A refusal. Some codes come with more fields.',
  type: 'object',
  required: ['code', 'message'],
  properties: {code: {type: 'string'}, message: {type: 'string'}},
};

/** Describes every route that is added after it. */
export async function collectOpenApi(app) {
  await app.register(swagger, {
    openapi: {
      info: {title: 'Offline Party Discovery', version: VERSION},
      components: {
        securitySchemes: {accessToken: {type: 'http', scheme: 'bearer'}},
      },
    },
    transform: ({schema, url, route}) => ({
      url,
      schema: {
        ...schema,
        hide: !schema?.summary,
        security: route.config?.access === 'public' ? [] : [{accessToken: []}],
        response: {...schema?.response, default: ERROR},
      },
    }),
  });
}

export function serveOpenApi(app) {
  app.get('/openapi.json', {config: {access: 'public'}}, async () =>
    app.swagger(),
  );
}
