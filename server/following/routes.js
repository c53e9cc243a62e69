import {flag, region, shape} from '../../rules/fields.js';
import {sharedSchema} from '../events/schema.js';
import {idParams, pageQuery, pageSchema} from '../http/paging.js';
import {read, write} from '../http/route.js';
import {
  follow,
  listFollows,
  saveEvent,
  unfollow,
  unsaveEvent,
} from './following.js';

const SAVED = ['/events/:id/saved', shape({saved: flag})];
const FOLLOW = ['/businesses/:id/follow', shape({following: flag})];

export default function followingRoutes(app) {
  for (const [method, [url, answer], summary, decide] of [
    ['PUT', SAVED, 'Save an event', saveEvent],
    ['DELETE', SAVED, 'Stop saving an event', unsaveEvent],
    ['PUT', FOLLOW, "Hear of a business's new dates", follow],
    ['DELETE', FOLLOW, 'Stop following a business', unfollow],
  ]) {
    app.route({
      method,
      url,
      schema: {summary, params: idParams, response: {200: answer}},
      handler: write(decide),
    });
  }

  app.get('/follows', {
    schema: {
      summary: 'The businesses that I follow, latest first',
      querystring: pageQuery,
      response: {
        200: pageSchema(
          shape({...sharedSchema.properties.business.properties, region}),
        ),
      },
    },
    handler: read(listFollows),
  });
}
