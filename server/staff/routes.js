import {instant, shape, string} from '../../rules/fields.js';
import {inviteCode} from '../../rules/invite.js';
import {staffRole} from '../../rules/staff.js';
import {userSchema} from '../auth/user.js';
import {write} from '../http/route.js';
import {createInvite, joinBusiness} from './invites.js';

export default function staffRoutes(app) {
  app.post('/me/business', {
    schema: {
      summary: 'Join a business as staff',
      body: shape({inviteCode}),
      response: {200: shape({user: userSchema})},
    },
    handler: write(joinBusiness),
  });

  app.post('/host/invites', {
    config: {access: 'staff'},
    schema: {
      summary: 'Invite a manager or door staff',
      body: shape({staffRole}),
      response: {200: shape({inviteCode: string, expiresAt: instant})},
    },
    handler: write((tx, {viewer, now, body}) =>
      createInvite(tx, viewer.businessId, now, {...body, invitedBy: viewer.id}),
    ),
  });
}
