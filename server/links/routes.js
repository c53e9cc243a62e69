import compress from '@fastify/compress';
import {id, shape, string} from '../../rules/fields.js';
import {loadBusiness} from '../businesses/business.js';
import {idParams} from '../http/paging.js';
import {describeEvent} from './facts.js';
import installedAppRoutes from './installedApps.js';
import {
  businessPage,
  coverOfBusiness,
  coverOfEvent,
  eventPage,
} from './pages.js';
import {createPreviewImages} from './previewImage.js';
import {openEventsOf, publishedEvent} from './published.js';
import {sendErrorPage, sendView, wordsFor} from './render.js';

const config = {access: 'public'};

export default async function linkRoutes(app, ctx) {
  await app.register(compress, {globalDecompression: false});
  installedAppRoutes(app, ctx);
  const imageOf = createPreviewImages(ctx);

  const page = (summary, view, load) => ({
    config,
    schema: {summary, params: idParams},
    errorHandler: sendErrorPage,
    handler: async (request, reply) =>
      sendView(reply, view, await load(ctx, request, wordsFor(request))),
  });
  const image = (summary, loadCover) => ({
    config,
    schema: {summary, params: idParams},
    async handler({params}, reply) {
      const jpeg = await imageOf(await loadCover(params.id, ctx.clock.now()));
      return reply
        .type('image/jpeg')
        .header('cache-control', 'public, max-age=3600')
        .send(jpeg);
    },
  });

  app.get('/e/:id', page("An event's public page", 'event', eventPage));
  app.get('/b/:id', page("A business's public page", 'business', businessPage));

  app.get(
    '/e/:id/cover.jpg',
    image("The picture of an event's link", async (eventId, now) =>
      coverOfEvent(await publishedEvent(ctx, eventId, now)),
    ),
  );
  app.get(
    '/b/:id/cover.jpg',
    image("The picture of a business's link", async (businessId, now) =>
      coverOfBusiness(
        await loadBusiness(ctx, businessId),
        await openEventsOf(ctx, businessId, {now, limit: 1}),
      ),
    ),
  );

  app.get('/e/:id/summary', {
    config,
    schema: {
      summary: 'A published event in a few words, for the sign-in screens',
      params: idParams,
      response: {
        200: shape(
          {
            id,
            businessId: id,
            type: string,
            title: string,
            when: string,
            where: string,
            price: string,
          },
          {photoId: id, notice: string},
        ),
      },
    },
    async handler(request) {
      const now = ctx.clock.now();
      const words = wordsFor(request);
      const event = await publishedEvent(ctx, request.params.id, now);
      const shown = describeEvent(event, words, now);
      return {
        ...shown,
        price: shown.lowestPrice,
        notice: words.states[shown.state].notice,
      };
    },
  });
}
