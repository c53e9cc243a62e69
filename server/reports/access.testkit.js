import {OWNER_ONLY, SIGNED_IN} from '../testkit/access.js';

export default ({holder}) => ({
  'GET /reports': {expect: SIGNED_IN},
  'POST /reports': {
    body: {targetType: 'user', targetId: holder.id, reason: 'abuse'},
    expect: OWNER_ONLY,
    door: 200,
  },
});
