import {isStaffOf} from '../../rules/staff.js';
import {notFound} from '../http/errors.js';

/** Gives `thing` back if the viewer's business owns it. Another's is answered like a missing one. */
export const requireOwn = (viewer, thing, what) =>
  isStaffOf(viewer, thing) ? thing : notFound(what);
