// Who sees what in a room, as SQL, written once for history, delivery, previews,
// counts and notices. Arguments are SQL expressions, never people's input.
import {hasBlocked, hasReported} from '../blocks/shutOut.js';

/** Staff stay visible in their own room, so that an event can always be run. */
export const seesPerson = (viewerId, personId, isStaff) => `(
  ${isStaff} or ${personId} = ${viewerId} or not (
    exists (select from users where id = ${personId} and hidden)
    or ${hasBlocked(viewerId, personId)}
    or ${hasReported(viewerId, 'user', personId)}))`;

/** About the message `m`. Senders still see their own hidden ones. */
export const seesMessage = viewerId => `(
  m.sender_id = ${viewerId} or (
    not m.hidden
    and ${seesPerson(viewerId, 'm.sender_id', 'm.from_staff')}
    and not ${hasReported(viewerId, 'message', 'm.id')}))`;

/** Whether the message `m` counts as unread or deserves a notice. */
export const isNewsTo = viewerId =>
  `(m.sender_id <> ${viewerId} and not m.removed and ${seesMessage(viewerId)})`;
