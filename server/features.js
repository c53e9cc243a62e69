import account from './account/routes.js';
import auth from './auth/routes.js';
import host from './host/routes.js';

export const FEATURES = [auth, account, host];
