import account from './account/routes.js';
import auth from './auth/routes.js';
import chat from './chat/routes.js';
import host from './host/routes.js';
import notifications from './notifications/routes.js';

export const FEATURES = [auth, account, host, chat, notifications];
