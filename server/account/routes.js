import {listOf, shape} from '../../rules/fields.js';
import {read} from '../http/route.js';
import {writeAndRefund} from '../payments/refunds.js';
import {
  blockerSchema,
  deleteAccount,
  deletionBlockers,
  ticketsUnderWay,
} from './deletion.js';
import {loadMyPage, myPageSchema} from './myPage.js';

export default function accountRoutes(app) {
  app.get('/me', {
    schema: {summary: 'My page', response: {200: myPageSchema}},
    handler: read(loadMyPage),
  });

  app.get('/me/deletion', {
    schema: {
      summary:
        'The events that stand in the way of deleting the account, and tickets it would lose',
      response: {
        200: shape({
          events: listOf(blockerSchema),
          underWay: listOf(blockerSchema),
        }),
      },
    },
    handler: read(async (ctx, {viewer, now}) => ({
      events: await deletionBlockers(ctx, viewer, now),
      underWay: await ticketsUnderWay(ctx, viewer, now),
    })),
  });

  app.delete('/me', {
    schema: {summary: 'Delete the account', response: {200: shape({})}},
    handler: writeAndRefund((ctx, {viewer, now}) =>
      deleteAccount(ctx, viewer.id, now),
    ),
  });
}
