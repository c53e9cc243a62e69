import {shape} from '../../rules/fields.js';
import {cursorField, idParams, pageQuery, pageSchema} from '../http/paging.js';
import {read, readJsonBytes} from '../http/route.js';
import {eventDetail} from './eventDetail.js';
import {filterFields, splitLists} from './filter.js';
import {listEvents} from './listEvents.js';
import {countWithLoosenings} from './loosenings.js';
import {businessSchedule} from './schedule.js';
import {
  countsSchema,
  eventSchema,
  eventSchemaWith,
  eventsSchema,
  foundEventSchema,
} from './schema.js';

export default function eventRoutes(app) {
  app.get('/events', {
    config: {access: 'session'},
    preValidation: splitLists,
    schema: {
      summary: 'Find events, soonest or nearest first',
      querystring: shape({}, {...filterFields, cursor: cursorField}),
      response: {200: pageSchema(foundEventSchema)},
    },
    handler: readJsonBytes(listEvents),
  });

  app.get('/events/counts', {
    config: {access: 'session'},
    preValidation: splitLists,
    schema: {
      summary: 'How many events each choice of filter would find',
      querystring: shape({}, filterFields),
      response: {200: countsSchema},
    },
    handler: read(countWithLoosenings),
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
      response: {200: pageSchema(eventSchema)},
    },
    handler: readJsonBytes(businessSchedule),
  });
}
