import {ANYONE} from '../testkit/access.js';

export default () => ({
  'GET /terms': {expect: ANYONE},
  'GET /privacy': {expect: ANYONE},
  'GET /child-safety': {expect: ANYONE},
  'GET /contact': {expect: ANYONE},
  'GET /delete-account': {expect: ANYONE},
});
