import {fileURLToPath} from 'node:url';
import fastifyStatic from '@fastify/static';

const BUILD_FOLDER = fileURLToPath(new URL('../../dist/web', import.meta.url));
const config = {access: 'public'};

/** The browser build. Its screens live under /app, clear of the API's paths. */
export async function serveBrowserApp(app) {
  await app.register(fastifyStatic, {
    root: BUILD_FOLDER,
    serve: false,
    preCompressed: true,
    suppressWarning: true,
  });
  for (const url of ['/', '/app', '/app/*']) {
    app.get(url, {config}, (request, reply) => reply.sendFile('index.html'));
  }
  app.get('/favicon.ico', {config}, (request, reply) =>
    reply.sendFile('favicon.ico'),
  );
  // These files have their content's hash in their names.
  for (const folder of ['_expo', 'assets']) {
    app.get(`/${folder}/*`, {config}, ({params}, reply) =>
      reply.sendFile(`${folder}/${params['*']}`, {
        immutable: true,
        maxAge: '1y',
      }),
    );
  }
}
