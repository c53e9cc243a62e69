import {
  applicationMessage,
  applicationStatus,
  MAX_BULK_DECISIONS,
} from '../../rules/application.js';
import {
  flag,
  id,
  integer,
  listOf,
  oneOf,
  orNull,
  shape,
  string,
  whole,
  won,
} from '../../rules/fields.js';
import {cursorField, idParams, pageSchema} from '../http/paging.js';
import {read, write} from '../http/route.js';
import {writeAndRefund} from '../payments/refunds.js';
import {apply} from './apply.js';
import {cancel} from './cancel.js';
import {decideMany, decideOne, declineRest} from './decide.js';
import {applicationSchema, decidedSchema} from './schema.js';
import {askForSeatAlert, dropSeatAlert, readSeatAlert} from './seatAlerts.js';
import {endOverdueApplications, finishEvents} from './sweeps.js';
import {
  listApplications,
  loadApplication,
  loadDecided,
  SEGMENTS,
} from './view.js';

const MAX_INTEGER = 2 ** 31 - 1;
const config = {access: 'staff'};

function guestRoutes(app) {
  app.post('/applications', {
    schema: {
      summary: 'Apply to an event',
      body: shape(
        {eventId: id, conditionsAccepted: flag},
        {
          message: orNull(applicationMessage),
          termsVersion: whole(0, MAX_INTEGER),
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

  app.post('/applications/:id/cancel', {
    schema: {
      summary:
        'Cancel my application. `refundKrw` is what this cancellation returns',
      params: idParams,
      body: shape({}, {expectedRefundKrw: won}),
      response: {200: applicationSchema},
    },
    handler: writeAndRefund(cancel, async (ctx, {refundKrw}, call) => ({
      ...(await loadApplication(ctx, call, call.params.id)),
      refundKrw,
    })),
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
}

function hostRoutes(app) {
  for (const [decision, summary] of [
    ['approve', 'Give an applicant a seat'],
    ['reject', 'Decline an applicant and refund them in full'],
  ]) {
    app.post(`/host/applications/:id/${decision}`, {
      config,
      schema: {summary, params: idParams, response: {200: decidedSchema}},
      handler: writeAndRefund(decideOne(decision), (ctx, _, call) =>
        loadDecided(ctx, call, call.params.id),
      ),
    });
  }

  const result = shape(
    {applicationId: id, ok: flag},
    {code: string, status: applicationStatus},
  );
  app.post('/host/events/:id/decisions', {
    config,
    schema: {
      summary: 'Approve or decline several applicants, with a result for each',
      params: idParams,
      body: shape({
        decision: oneOf(['approve', 'reject']),
        applicationIds: {...listOf(id, MAX_BULK_DECISIONS), minItems: 1},
      }),
      response: {200: shape({results: listOf(result, MAX_BULK_DECISIONS)})},
    },
    handler: writeAndRefund(decideMany),
  });

  app.post('/host/events/:id/decline-rest', {
    config,
    schema: {
      summary: 'Decline and refund everyone who is still in review',
      params: idParams,
      body: shape({}, {expectedCount: whole(0, MAX_INTEGER)}),
      response: {200: shape({declinedCount: integer, refundKrw: integer})},
    },
    handler: writeAndRefund(declineRest),
  });
}

export default function applicationRoutes(app, ctx) {
  guestRoutes(app);
  hostRoutes(app);
  ctx.sweeps.add(endOverdueApplications, finishEvents);
}
