import {SIGNED_IN} from '../testkit/access.js';

export default () => ({'GET /home': {expect: SIGNED_IN}});
