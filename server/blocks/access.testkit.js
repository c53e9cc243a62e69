import {SIGNED_IN} from '../testkit/access.js';

export default ({holder}) => ({
  'GET /blocks': {expect: SIGNED_IN},
  'PUT /blocks/:userId': {path: `/blocks/${holder.id}`, expect: SIGNED_IN},
  'DELETE /blocks/:userId': {path: `/blocks/${holder.id}`, expect: SIGNED_IN},
});
