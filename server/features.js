import account from './account/routes.js';
import auth from './auth/routes.js';
import chat from './chat/routes.js';
import events from './events/routes.js';
import home from './home/routes.js';
import host from './host/routes.js';
import notifications from './notifications/routes.js';
import photos from './photos/routes.js';

export const FEATURES = [
  auth,
  account,
  events,
  home,
  photos,
  host,
  chat,
  notifications,
];
