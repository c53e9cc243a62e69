import {createLocalJWKSet, exportJWK, generateKeyPair, SignJWT} from 'jose';
import {keepMeta} from '../db/meta.js';

export const DEMO_CLIENT_ID = 'offline-party-demo';

async function newKey() {
  const {privateKey} = await generateKeyPair('RS256', {extractable: true});
  return JSON.stringify(await exportJWK(privateKey));
}

/** Signs ID tokens as Google does, so that the real verification runs on them. */
export async function openStandInGoogle(db) {
  const key = JSON.parse(await keepMeta(db, 'demoGoogleKey', newKey));
  return {
    keys: createLocalJWKSet({keys: [{kty: key.kty, n: key.n, e: key.e}]}),
    idToken: (subject, claims) =>
      new SignJWT({
        iss: 'https://accounts.google.com',
        aud: DEMO_CLIENT_ID,
        sub: subject,
        exp: Math.floor(Date.now() / 1000) + 3600,
        ...claims,
      })
        .setProtectedHeader({alg: 'RS256'})
        .sign(key),
  };
}
