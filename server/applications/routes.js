import {
  applicationAnswer,
  applicationMessage,
} from '../../rules/application.js';
import {EVENT_FIELDS} from '../../rules/eventFields.js';
import {
  flag,
  id,
  instant,
  integer,
  listOf,
  oneOf,
  orNull,
  shape,
} from '../../rules/fields.js';
import {cursorField, idParams, pageSchema} from '../http/paging.js';
import {read, write} from '../http/route.js';
import {apply} from './apply.js';
import {applicationSchema, counter} from './schema.js';
import {askForSeatAlert, dropSeatAlert, readSeatAlert} from './seatAlerts.js';
import {endOverdueApplications, finishEvents} from './sweeps.js';
import {listApplications, loadApplication, SEGMENTS} from './view.js';
import {readLine} from './waitingList.js';

export default function applicationRoutes(app, ctx) {
  app.post('/applications', {
    schema: {
      summary: 'Apply to an event',
      body: shape(
        {eventId: id, conditionsAccepted: flag},
        {
          message: orNull(applicationMessage),
          termsVersion: counter,
          answers: listOf(
            applicationAnswer,
            EVENT_FIELDS.questions.rule.maxItems,
          ),
          waitUntil: orNull(instant),
        },
      ),
      response: {200: applicationSchema},
    },
    handler: write(apply),
  });

  app.get('/applications', {
    schema: {
      summary: 'My applications',
      querystring: shape(
        {},
        {segment: oneOf(Object.keys(SEGMENTS)), cursor: cursorField},
      ),
      response: {200: pageSchema(applicationSchema)},
    },
    handler: read(listApplications),
  });

  app.get('/applications/:id', {
    schema: {
      summary: 'One of my applications, with its ticket once approved',
      params: idParams,
      response: {200: applicationSchema},
    },
    handler: read((ctx, call) => loadApplication(ctx, call, call.params.id)),
  });

  app.get('/events/:id/line', {
    schema: {
      summary:
        'How many others await an answer for the seats that I could have',
      params: idParams,
      response: {200: shape({waitingCount: integer, byGender: flag})},
    },
    handler: read(readLine),
  });

  for (const [method, summary, handler] of [
    ['GET', 'Whether I will be told when a seat opens', read(readSeatAlert)],
    ['PUT', 'Tell me when a seat opens', write(askForSeatAlert)],
    ['DELETE', 'Stop waiting for a seat', write(dropSeatAlert)],
  ]) {
    app.route({
      method,
      url: '/events/:id/seat-alert',
      schema: {
        summary,
        params: idParams,
        response: {200: shape({subscribed: flag})},
      },
      handler,
    });
  }

  ctx.sweeps.add(endOverdueApplications, finishEvents);
}
