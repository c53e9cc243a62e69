import {ANYONE} from '../testkit/access.js';

export default () => ({
  'GET /writes/:key': {path: '/writes/unused', expect: [401, 200, 200]},
  'GET /auth/ending': {expect: ANYONE},
});
