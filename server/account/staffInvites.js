export {createInvite} from '../staff/invites.js';
