import {SIGNED_IN} from '../testkit/access.js';

export default () => ({
  'GET /me': {expect: SIGNED_IN},
  'GET /me/deletion': {expect: SIGNED_IN},
  'DELETE /me': {expect: SIGNED_IN},
});
