import {sql} from 'kysely';

/** An application `a` and its user `u`, as the door sees them. */
export const TICKET_COLUMNS = sql`
  a.id as application_id, a.event_id, a.user_id, a.status, a.end_reason,
  a.guest_number, a.door_fee_krw, u.nickname, u.gender, u.birth_year,
  a.checked_in_at, a.check_in_scan_id as scan_id, a.check_in_revision as revision,
  (select json_build_object('id', s.id, 'nickname', s.nickname)
    from users s where s.id = a.checked_in_by) as checked_in_by`;

/** What staff need to check an ID and collect the door fee. */
export const guestOf = ticket => ({
  id: ticket.userId,
  applicationId: ticket.applicationId,
  nickname: ticket.nickname,
  gender: ticket.gender,
  birthYear: ticket.birthYear,
  guestNumber: ticket.guestNumber,
  doorFeeKrw: ticket.doorFeeKrw,
});
