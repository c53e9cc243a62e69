// SQL fragments for an application `a` as the door sees it.

export const TICKET_COLUMNS = `
  a.id as "applicationId", a.event_id as "eventId", a.user_id as "userId",
  a.status, a.end_reason as "endReason", a.checked_in_at as "checkedInAt",
  u.nickname, u.gender, u.birth_year as "birthYear",
  entry.staff as "checkedInBy", entry.scan_id as "scanId"`;

export const TICKET_JOINS = `
  left join users u on u.id = a.user_id
  left join lateral (
    select json_build_object('id', s.id, 'nickname', s.nickname) as staff, l.scan_id
    from door_log l join users s on s.id = l.staff_id
    where a.checked_in_at is not null
      and l.application_id = a.id and l.result = 'admitted'
    order by l.id desc limit 1
  ) entry on true`;

/** When the scan named by the SQL expression `scanId` let this guest in, if it did. */
export const recordedAtColumn = scanId => `(
  select l.happened_at from door_log l
  where l.application_id = a.id and l.result = 'admitted' and l.scan_id = ${scanId}
) as "recordedAt"`;

/** What staff need for the ID check. */
export const guestOf = ticket => ({
  id: ticket.userId,
  applicationId: ticket.applicationId,
  nickname: ticket.nickname,
  gender: ticket.gender,
  birthYear: ticket.birthYear,
});
