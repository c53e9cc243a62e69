import {shape, text} from '../../rules/fields.js';
import {loadUser, userSchema} from '../auth/user.js';
import {read, write} from '../http/route.js';
import {joinBusiness} from './staffInvites.js';

export default function accountRoutes(app) {
  app.get('/me', {
    schema: {summary: 'My page', response: {200: shape({user: userSchema})}},
    handler: read(async (ctx, {viewer}) => ({
      user: await loadUser(ctx, viewer.id),
    })),
  });

  app.post('/me/business', {
    schema: {
      summary: 'Join a business as staff',
      body: shape({inviteCode: text(1, 60)}),
      response: {200: shape({user: userSchema})},
    },
    handler: write(joinBusiness),
  });
}
