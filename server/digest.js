import {createHash} from 'node:crypto';

/** SHA-256, as text that is safe in an address. */
export const digest = data =>
  createHash('sha256').update(data).digest('base64url');
