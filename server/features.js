import account from './account/routes.js';
import applications from './applications/routes.js';
import auth from './auth/routes.js';
import blocks from './blocks/routes.js';
import businesses from './businesses/routes.js';
import calendar from './calendar/routes.js';
import catchUp from './catchUp/routes.js';
import chat from './chat/routes.js';
import checkins from './checkins/routes.js';
import events from './events/routes.js';
import following from './following/routes.js';
import home from './home/routes.js';
import host from './host/routes.js';
import links from './links/routes.js';
import notifications from './notifications/routes.js';
import office from './office/routes.js';
import pages from './pages/routes.js';
import payments from './payments/routes.js';
import photos from './photos/routes.js';
import publishing from './publishing/routes.js';
import reports from './reports/routes.js';
import reviews from './reviews/routes.js';
import search from './search/routes.js';
import staff from './staff/routes.js';

export const FEATURES = [
  auth,
  account,
  staff,
  events,
  search,
  following,
  home,
  photos,
  applications,
  payments,
  host,
  publishing,
  checkins,
  calendar,
  chat,
  notifications,
  catchUp,
  businesses,
  reviews,
  reports,
  blocks,
  pages,
  links,
  office,
];
