import {ANYONE, everyoneGets} from '../testkit/access.js';

// Being signed in earns nothing here: each call needs its own token.
export default ({holder}) => ({
  'GET /auth/options': {expect: ANYONE},
  'POST /auth/google': {
    body: {idToken: holder.accessToken},
    expect: everyoneGets(401),
  },
  'POST /auth/signup': {
    body: {
      signupToken: holder.accessToken,
      birthDate: '1996-03-05',
      nickname: '봄날',
      gender: 'female',
      termsAccepted: true,
    },
    expect: everyoneGets(401),
  },
  'POST /auth/refresh': {
    body: {refreshToken: 'unknown'},
    expect: everyoneGets(401),
  },
  'POST /auth/logout': {body: {refreshToken: 'unknown'}, expect: ANYONE},
});
