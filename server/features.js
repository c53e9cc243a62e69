import account from './account/routes.js';
import auth from './auth/routes.js';

export const FEATURES = [auth, account];
