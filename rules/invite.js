import {text} from './fields.js';

/** Long enough for a code typed with any spaces or dashes. */
export const inviteCode = text(1, 60);

export const MAX_OPEN_INVITES = 20;
