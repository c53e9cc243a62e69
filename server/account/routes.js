import {listOf, shape} from '../../rules/fields.js';
import {inviteCode} from '../../rules/invite.js';
import {userSchema} from '../auth/user.js';
import {read, write} from '../http/route.js';
import {writeAndRefund} from '../payments/refunds.js';
import {blockerSchema, deleteAccount, deletionBlockers} from './deletion.js';
import {loadMyPage, myPageSchema} from './myPage.js';
import {joinBusiness} from './staffInvites.js';

export default function accountRoutes(app) {
  app.get('/me', {
    schema: {summary: 'My page', response: {200: myPageSchema}},
    handler: read(loadMyPage),
  });

  app.get('/me/deletion', {
    schema: {
      summary: 'The events that stand in the way of deleting the account',
      response: {200: shape({events: listOf(blockerSchema)})},
    },
    handler: read(async (ctx, {viewer, now}) => ({
      events: await deletionBlockers(ctx, viewer, now),
    })),
  });

  app.delete('/me', {
    schema: {summary: 'Delete the account', response: {200: shape({})}},
    handler: writeAndRefund((ctx, {viewer, now}) =>
      deleteAccount(ctx, viewer.id, now),
    ),
  });

  app.post('/me/business', {
    schema: {
      summary: 'Join a business as staff',
      body: shape({inviteCode}),
      response: {200: shape({user: userSchema})},
    },
    handler: write(joinBusiness),
  });
}
