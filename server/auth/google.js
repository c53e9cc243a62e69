import {createRemoteJWKSet, errors, jwtVerify} from 'jose';
import {refuse} from '../http/errors.js';

const ISSUERS = ['https://accounts.google.com', 'accounts.google.com'];

export const googlePublishedKeys = () =>
  createRemoteJWKSet(new URL('https://www.googleapis.com/oauth2/v3/certs'));

// Failing to fetch Google's keys says nothing about the token.
const isTokenAtFault = error =>
  error instanceof errors.JOSEError &&
  !['ERR_JOSE_GENERIC', 'ERR_JWKS_TIMEOUT', 'ERR_JWKS_INVALID'].includes(
    error.code,
  );

/** The Google account id (`sub`) that an ID token proves. */
export async function verifiedSubject({googleKeys, settings, log}, idToken) {
  try {
    const {payload} = await jwtVerify(idToken, googleKeys, {
      algorithms: ['RS256'],
      issuer: ISSUERS,
      audience: settings.googleClientIds,
      requiredClaims: ['sub', 'exp'],
      clockTolerance: '30s',
    });
    return payload.sub;
  } catch (error) {
    if (isTokenAtFault(error)) {
      refuse(
        401,
        'invalid_id_token',
        `Google's token was refused: ${error.message}`,
      );
    }
    log.error({err: error}, "Google's keys could not be fetched");
    return refuse(503, 'unavailable', 'Google cannot be reached. Try again.');
  }
}
