// A page with an edit form gives `seen`, which comes back with the form, so that a save
// cannot undo a change that its operator never saw.
import {digest} from '../digest.js';
import {refuse} from '../http/errors.js';

/** `saved` is what the form's fields show. */
export const seenOf = (form, saved) =>
  digest(JSON.stringify(Object.keys(form).map(name => saved[name])));

/** Call it under a lock. The refused page carries the new `seen`, so a second save passes. */
export function refuseIfChanged(form, saved, typed) {
  const seen = seenOf(form, saved);
  if (typed.seen !== seen) {
    refuse(409, 'changed_meanwhile', 'This was changed meanwhile.', {seen});
  }
}
