// Who sees what in a room, as SQL, written once for history, delivery, previews,
// counts and notices. Arguments are SQL expressions, never people's input.

// Not EXISTS, for which the planner may hash all that a viewer ever blocked or reported,
// again for each room, where one probe of a unique index would do.
const hasRow = source => `coalesce((select true from ${source}), false)`;

const hasReported = (viewerId, type, targetId) =>
  hasRow(`reports r
    where r.reporter_id = ${viewerId} and r.target_type = '${type}'
      and r.target_id = ${targetId} and r.status <> 'dismissed'`);

export const hasBlocked = (viewerId, personId) =>
  hasRow(
    `blocks b where b.blocker_id = ${viewerId} and b.blocked_id = ${personId}`,
  );

/** Staff stay visible in their own room, so that an event can always be run. */
export const seesPerson = (viewerId, personId, isStaff) => `(
  ${isStaff} or ${personId} = ${viewerId} or not (
    (select hidden from users where id = ${personId})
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
