import {flag, id, instant, listOf, shape, string} from '../../rules/fields.js';
import {inviteCode} from '../../rules/invite.js';
import {staffRole} from '../../rules/staff.js';
import {userSchema} from '../auth/user.js';
import {idParams, pageQuery, pageSchema} from '../http/paging.js';
import {read, write} from '../http/route.js';
import {
  inviteColleague,
  joinBusiness,
  listOpenInvites,
  withdrawInvite,
} from './invites.js';
import {changeRole, keepingAManager, listStaff, removeStaff} from './team.js';

const config = {access: 'staff'};

const onColleague = change =>
  write((tx, {viewer: {businessId}, params, body}) =>
    keepingAManager(tx, businessId, () =>
      change(tx, {userId: params.id, businessId}, body?.staffRole),
    ),
  );

export default function staffRoutes(app) {
  app.post('/me/business', {
    schema: {
      summary: 'Join a business as staff',
      body: shape({inviteCode}),
      response: {200: shape({user: userSchema})},
    },
    handler: write(joinBusiness),
  });

  app.get('/host/staff', {
    config,
    schema: {
      summary: "The business's staff, and its unused invites",
      querystring: pageQuery,
      response: {
        200: pageSchema(
          shape({id, nickname: string, staffRole, suspended: flag}),
          {
            invites: listOf(shape({id, staffRole, expiresAt: instant})),
          },
        ),
      },
    },
    handler: read(async (ctx, {viewer, query, now}) => ({
      ...(await listStaff(ctx, viewer.businessId, query.cursor)),
      invites: await listOpenInvites(ctx, viewer.businessId, now),
    })),
  });

  app.patch('/host/staff/:id', {
    config,
    schema: {
      summary: "Change a staff member's role",
      params: idParams,
      body: shape({staffRole}),
      response: {200: shape({})},
    },
    handler: onColleague(changeRole),
  });

  app.delete('/host/staff/:id', {
    config,
    schema: {
      summary: 'Remove a staff member, or oneself',
      params: idParams,
      response: {200: shape({})},
    },
    handler: onColleague(removeStaff),
  });

  app.post('/host/invites', {
    config,
    schema: {
      summary: 'Invite a manager or door staff',
      body: shape({staffRole}),
      response: {200: shape({inviteCode: string, expiresAt: instant})},
    },
    handler: write(inviteColleague),
  });

  app.delete('/host/invites/:id', {
    config,
    schema: {
      summary: 'Withdraw an unused invite',
      params: idParams,
      response: {200: shape({})},
    },
    handler: write(withdrawInvite),
  });
}
