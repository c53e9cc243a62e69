import {fileURLToPath} from 'node:url';
import fastifyStatic from '@fastify/static';

export const BUILD_FOLDER = fileURLToPath(
  new URL('../../dist/web', import.meta.url),
);
const config = {access: 'public'};

/** The browser build. Its screens live under /app, clear of the API's paths. */
export async function serveBrowserApp(app) {
  await app.register(fastifyStatic, {
    root: app.ctx.settings.webDir ?? BUILD_FOLDER,
    serve: false,
    preCompressed: true,
    suppressWarning: true,
  });
  for (const url of ['/', '/app', '/app/*']) {
    app.get(url, {config}, (request, reply) => reply.sendFile('index.html'));
  }
  for (const file of ['favicon.ico', 'manifest.webmanifest', 'sw.js']) {
    app.get(`/${file}`, {config}, (request, reply) => reply.sendFile(file));
  }
  app.get('/icons/*', {config}, ({params}, reply) =>
    reply.sendFile(`icons/${params['*']}`),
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
