import {SIGNED_IN} from '../testkit/access.js';

export default ({owner}) => ({
  'GET /businesses/:id': {
    path: `/businesses/${owner.business.id}`,
    expect: SIGNED_IN,
  },
});
