import {ANY_STAFF, SIGNED_IN} from '../testkit/access.js';

export default ({owner}) => ({
  'PATCH /host/business': {
    body: {description: '소개', phone: '02-000-0000'},
    expect: ANY_STAFF,
  },
  'GET /businesses/:id': {
    path: `/businesses/${owner.business.id}`,
    expect: SIGNED_IN,
  },
});
