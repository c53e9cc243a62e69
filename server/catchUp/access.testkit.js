import {everyoneGets} from '../testkit/access.js';

export default () => ({
  'POST /auth/catch-up': {
    body: {refreshToken: 'unknown'},
    expect: everyoneGets(401),
  },
});
