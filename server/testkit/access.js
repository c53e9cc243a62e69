// The usual rows of the access table: signed out, a guest, another business's staff.
export const ANYONE = [200, 200, 200];
export const SIGNED_IN = [401, 200, 200];
export const ANY_STAFF = [401, 403, 200];
export const OWN_STAFF = [401, 403, 404];
export const OWNER_ONLY = [401, 404, 404];
export const everyoneGets = status => [status, status, status];
