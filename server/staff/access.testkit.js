import {ANY_STAFF} from '../testkit/access.js';

export default () => ({
  'POST /me/business': {
    body: {inviteCode: 'AAAA-AAAA-AAAA'},
    expect: [401, 400, 400],
  },
  'POST /host/invites': {body: {staffRole: 'manager'}, expect: ANY_STAFF},
});
