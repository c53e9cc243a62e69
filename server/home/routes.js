import {bannerTarget} from '../../rules/banners.js';
import {
  id,
  instant,
  integer,
  listOf,
  orNull,
  shape,
  string,
} from '../../rules/fields.js';
import {eventSchema, eventsSchema} from '../events/schema.js';
import {read} from '../http/route.js';
import {loadHome} from './home.js';

const banner = shape({
  id,
  title: string,
  subtitle: orNull(string),
  titleEn: orNull(string),
  subtitleEn: orNull(string),
  photoId: orNull(id),
  target: bannerTarget,
});

const home = shape({
  banners: listOf(banner),
  categories: listOf(
    shape({type: string, count: integer, tonightCount: integer}),
  ),
  tonightCount: integer,
  events: eventsSchema,
  nextTicket: orNull(
    shape({
      applicationId: id,
      checkedInAt: orNull(instant),
      event: eventSchema,
    }),
  ),
});

export default function homeRoutes(app) {
  app.get('/home', {
    config: {access: 'session'},
    schema: {summary: 'All that Home shows', response: {200: home}},
    handler: read(loadHome),
  });
}
