import {randomUUID} from 'node:crypto';
import {SIGNED_IN} from '../testkit/access.js';

export default () => ({
  'GET /notifications': {expect: SIGNED_IN},
  'GET /notifications/unread': {expect: SIGNED_IN},
  'POST /notifications/read': {body: {ids: [randomUUID()]}, expect: SIGNED_IN},
  'POST /notifications/read-all': {expect: SIGNED_IN},
  'POST /notifications/delete': {
    body: {ids: [randomUUID()]},
    expect: SIGNED_IN,
  },
});
