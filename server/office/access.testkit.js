import {ANYONE, everyoneGets} from '../testkit/access.js';

// The app's tokens open nothing here, whoever holds them.
const PAGES = [
  '',
  '/reports',
  '/reports/:type/:id',
  '/people',
  '/people/:id',
  '/businesses',
  '/businesses/new',
  '/businesses/:id',
  '/businesses/:id/statement',
  '/businesses/:id/statement.csv',
  '/banners',
  '/banners/new',
  '/banners/:id',
  '/refunds',
  '/totals',
  '/audit',
];
export const FORMS = [
  '/sign-out',
  '/reports/:type/:id',
  '/people/:id',
  '/people/:id/suspend',
  '/people/:id/reinstate',
  '/people/:id/delete',
  '/people/:id/events/:eventId/cancel',
  '/businesses/new',
  '/businesses/:id',
  '/businesses/:id/invite',
  '/businesses/:id/withdraw-invites',
  '/businesses/:id/staff/:userId/remove',
  '/banners/new',
  '/banners/:id',
  '/banners/:id/delete',
  '/refunds/:id/retry',
  '/refunds/:id/paid',
];

export const filledIn = (pattern, id) =>
  `/office${pattern.replace(':type', 'user').replace(/:\w+/g, id)}`;

export default ({holder}) => {
  const rows = (method, patterns, status) =>
    patterns.map(pattern => [
      `${method} /office${pattern}`,
      {path: filledIn(pattern, holder.id), expect: everyoneGets(status)},
    ]);
  return {
    'GET /office/sign-in': {expect: ANYONE},
    'POST /office/sign-in': {expect: everyoneGets(403)},
    'GET /office/code': {expect: everyoneGets(303)},
    'POST /office/code': {expect: everyoneGets(403)},
    ...Object.fromEntries([
      ...rows('GET', PAGES, 303),
      ...rows('POST', FORMS, 401),
    ]),
  };
};
