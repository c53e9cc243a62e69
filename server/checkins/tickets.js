/** An application `a` and its user `u`, as the door sees them. */
export const TICKET_COLUMNS = `
  a.id as "applicationId", a.event_id as "eventId", a.user_id as "userId",
  a.status, a.end_reason as "endReason", a.checked_in_at as "checkedInAt",
  u.nickname, u.gender, u.birth_year as "birthYear",
  a.check_in_scan_id as "scanId",
  (select json_build_object('id', s.id, 'nickname', s.nickname)
    from users s where s.id = a.checked_in_by) as "checkedInBy"`;

/** What staff need for the ID check. */
export const guestOf = ticket => ({
  id: ticket.userId,
  applicationId: ticket.applicationId,
  nickname: ticket.nickname,
  gender: ticket.gender,
  birthYear: ticket.birthYear,
});
