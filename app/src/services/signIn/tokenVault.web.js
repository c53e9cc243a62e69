// The refresh token is an HttpOnly cookie and the access token stays in memory: nothing to store.

export const authHeaders = {'X-Token-Transport': 'cookie'};

export const loadTokens = async () => ({});

export const saveTokens = async () => {};

export const wipeTokens = async () => {};

/** Only the server can remove the cookie. */
export const keepsTokenAfterWipe = true;
