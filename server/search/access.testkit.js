import {SIGNED_IN} from '../testkit/access.js';

export default () => ({
  'GET /search/suggestions': {expect: SIGNED_IN},
  'GET /places': {expect: SIGNED_IN},
});
