import {flag, shape} from '../../rules/fields.js';
import {cursorField, idParams, pageQuery} from '../http/paging.js';
import {read} from '../http/route.js';
import {whileBrowsing} from './browsing.js';
import {eventDetail} from './eventDetail.js';
import {countEvents, listEvents} from './findEvents.js';
import {readEventPage} from './pageJson.js';
import {queryFields, splitLists} from './query.js';
import {businessSchedule} from './schedule.js';
import {
  countsSchema,
  eventPageSchema,
  eventSchemaWith,
  eventsSchema,
} from './schema.js';

export default function eventRoutes(app) {
  app.get('/events', {
    config: {access: 'session'},
    preValidation: splitLists,
    schema: {
      summary: 'Find events, soonest or nearest first',
      querystring: shape(
        {},
        {...queryFields, counts: flag, cursor: cursorField},
      ),
      response: {200: eventPageSchema},
    },
    handler: readEventPage(whileBrowsing(listEvents)),
  });

  app.get('/events/counts', {
    config: {access: 'session'},
    preValidation: splitLists,
    schema: {
      summary: 'How many events each choice of filter would find',
      querystring: shape({}, queryFields),
      response: {200: countsSchema},
    },
    handler: read(whileBrowsing(countEvents)),
  });

  app.get('/events/:id', {
    config: {access: 'session'},
    schema: {
      summary: "An event, with its business's other dates",
      params: idParams,
      response: {200: eventSchemaWith({otherDates: eventsSchema})},
    },
    handler: read(eventDetail),
  });

  app.get('/businesses/:id/events', {
    config: {access: 'session'},
    schema: {
      summary: "A business's schedule",
      params: idParams,
      querystring: pageQuery,
      response: {200: eventPageSchema},
    },
    handler: readEventPage(whileBrowsing(businessSchedule)),
  });
}
