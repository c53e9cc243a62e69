import {
  applicationStatus,
  hostReason,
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
  won,
} from '../../rules/fields.js';
import {idParams} from '../http/paging.js';
import {cancel} from './cancel.js';
import {decideMany, decideOne, declineRest} from './decide.js';
import {applicationSchema, counter, decidedSchema} from './schema.js';
import {loadApplication, loadDecided} from './view.js';

const config = {access: 'staff'};
const reason = orNull({...hostReason, minLength: 0});

/** The calls that may leave a refund owed. payments/ adds them, with its way of paying it. */
export default function decisionRoutes(app, writeAndRefund) {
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

  for (const [decision, summary, body] of [
    ['approve', 'Give an applicant a seat'],
    [
      'reject',
      'Decline an applicant and refund them in full',
      shape({}, {reason}),
    ],
  ]) {
    app.post(`/host/applications/:id/${decision}`, {
      config,
      schema: {
        summary,
        params: idParams,
        ...(body && {body}),
        response: {200: decidedSchema},
      },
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
      body: shape(
        {
          decision: oneOf(['approve', 'reject']),
          applicationIds: {...listOf(id, MAX_BULK_DECISIONS), minItems: 1},
        },
        {reason},
      ),
      response: {200: shape({results: listOf(result, MAX_BULK_DECISIONS)})},
    },
    handler: writeAndRefund(decideMany),
  });

  app.post('/host/events/:id/decline-rest', {
    config,
    schema: {
      summary: 'Decline and refund everyone who is still in review',
      params: idParams,
      body: shape({}, {expectedCount: counter, reason}),
      response: {200: shape({declinedCount: integer, refundKrw: integer})},
    },
    handler: writeAndRefund(declineRest),
  });
}
