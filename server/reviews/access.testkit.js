import {OWNER_ONLY, SIGNED_IN} from '../testkit/access.js';

export default ({owner, ticket}) => ({
  'GET /businesses/:id/reviews': {
    path: `/businesses/${owner.business.id}/reviews`,
    expect: SIGNED_IN,
  },
  'POST /reviews': {
    body: {
      applicationId: ticket?.id,
      rating: 5,
      text: '분위기가 좋아서 또 가고 싶어요',
    },
    expect: OWNER_ONLY,
  },
});
