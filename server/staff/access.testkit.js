import {ANY_STAFF, OWN_STAFF} from '../testkit/access.js';

export default async ({server, owner}) => {
  const colleague = `/host/staff/${(await server.colleague(owner, 'door')).id}`;
  await owner.post('/host/invites', {staffRole: 'door'});
  const {invites} = await owner.get('/host/staff');
  return {
    'POST /me/business': {
      body: {inviteCode: 'AAAA-AAAA-AAAA'},
      expect: [401, 400, 400],
    },
    'GET /host/staff': {expect: ANY_STAFF},
    'PATCH /host/staff/:id': {
      path: colleague,
      body: {staffRole: 'manager'},
      expect: OWN_STAFF,
    },
    'DELETE /host/staff/:id': {path: colleague, expect: OWN_STAFF},
    'POST /host/invites': {body: {staffRole: 'manager'}, expect: ANY_STAFF},
    'DELETE /host/invites/:id': {
      path: `/host/invites/${invites[0].id}`,
      expect: OWN_STAFF,
    },
  };
};
