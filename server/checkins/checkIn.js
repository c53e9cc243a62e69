// The door's hot path: one read and one write, with no transaction around them.
import {sql} from 'kysely';
import {hasTicket} from '../../rules/application.js';
import {ADMITTED, decideScan, readProof} from '../../rules/scan.js';
import {applicationSql} from '../applications/predicates.js';
import {refuseSignedOut} from '../auth/tokens.js';
import {refuseNonStaff} from '../auth/viewer.js';
import {builtOnce} from '../db/builtOnce.js';
import {invalidInput, notFound} from '../http/errors.js';
import {announceCheckIn} from './announce.js';
import {guestOf, TICKET_COLUMNS} from './tickets.js';

const selectTickets = ({sessionId, eventId}, match) => sql`
  select v.id as staff_id, v.nickname as staff_nickname, v.business_id,
    e.starts_at, e.ends_at, a.check_in_code, ${TICKET_COLUMNS},
    (select json_build_object('id', o.id, 'title', o.title, 'startsAt', o.starts_at)
      from events o
      where a.event_id <> e.id and o.id = a.event_id and o.business_id = v.business_id
    ) as other_event
  from viewers v
  left join events e on e.id = ${eventId} and e.business_id = v.business_id
  left join applications a on ${match}
  left join users u on u.id = a.user_id
  where v.session_id = ${sessionId}`;

const findById = builtOnce((db, slots) =>
  selectTickets(slots, sql`a.id = ${slots.proof}`),
);
const findByCode = builtOnce((db, slots) =>
  selectTickets(slots, sql`left(a.check_in_code, 8) = left(${slots.proof}, 8)`),
);

const insertLogRow = scan => sql`
  insert into door_log
    (event_id, application_id, staff_id, result, method, scan_id, device_id, happened_at)
  select ${scan.eventId}, ${scan.applicationId}, ${scan.staffId}, ${scan.result},
    ${scan.method}, ${scan.scanId}, ${scan.deviceId}, ${scan.now}`;

const logRefusal = builtOnce((db, scan) => insertLogRow(scan));

// The condition is what lets only one of two phones, or a phone and a cancellation, win.
const admit = builtOnce(
  (db, scan) => sql`
    with admitted as (
      update applications a
      set checked_in_at = ${scan.now}, checked_in_by = ${scan.staffId},
        check_in_scan_id = ${scan.scanId}
      where id = ${scan.applicationId} and ${applicationSql.hasTicket('a')}
        and checked_in_at is null
      returning check_in_revision as revision
    ), logged as (${insertLogRow(scan)} from admitted)
    select revision from admitted`,
);

function requireOneProof({qr, code, applicationId}) {
  const given = [qr, code, applicationId].filter(each => each !== undefined);
  if (given.length !== 1) {
    invalidInput('body', 'oneOf', 'needs one of qr, code and applicationId');
  }
}

/** The tickets that a proof may mean, with those that the door could admit preferred. */
function matchingTickets(rows, {code}, eventId) {
  const found = rows.filter(
    row => row.applicationId && row.checkInCode.startsWith(code ?? ''),
  );
  const here = found.filter(row => row.eventId === eventId);
  const approved = here.filter(hasTicket);
  if (approved.length > 0) {
    return approved;
  }
  // Only the whole code may learn that another business's ticket exists.
  const elsewhere = found.filter(
    row => row.otherEvent || row.checkInCode === code,
  );
  return [...here, ...elsewhere].slice(0, 1);
}

async function lookUp(ctx, {sessionId, body}, proof) {
  const {eventId} = body;
  const find = proof.applicationId ? findById : findByCode;
  const rows = await find(ctx, {
    sessionId,
    eventId,
    proof: proof.applicationId ?? proof.code ?? null,
  });
  const {staffId, staffNickname, businessId, startsAt, endsAt} =
    rows[0] ?? refuseSignedOut();
  if (!businessId) {
    refuseNonStaff();
  }
  return {
    staff: {id: staffId, nickname: staffNickname, businessId},
    event: startsAt ? {id: eventId, startsAt, endsAt} : notFound('event'),
    tickets: matchingTickets(rows, proof, eventId),
  };
}

const admissionOf = ticket => ({
  code: ADMITTED,
  checkedInAt: ticket.checkedInAt,
  doorFeeKrw: ticket.doorFeeKrw,
  revision: ticket.revision,
  guest: guestOf(ticket),
});

/** Gives the verdict, and does not throw a refusal, which would roll back its log row. */
export async function checkIn(ctx, call) {
  const {now, body} = call;
  requireOneProof(body);
  const proof = readProof(body);
  const {staff, event, tickets} = await lookUp(ctx, call, proof);
  const ticket = tickets.length === 1 ? tickets[0] : undefined;
  const guest = ticket?.eventId === event.id ? guestOf(ticket) : undefined;
  // The same scan, sent again because its reply was lost.
  if (guest && ticket.scanId && ticket.scanId === body.scanId) {
    return admissionOf(ticket);
  }

  const verdict =
    tickets.length > 1
      ? {code: 'ambiguous_code'}
      : decideScan({event, ticket, at: now});
  const scan = {
    eventId: event.id,
    applicationId: guest?.applicationId ?? null,
    staffId: staff.id,
    result: verdict.code,
    method: proof.method,
    scanId: body.scanId ?? null,
    deviceId: body.deviceId ?? null,
    now,
  };
  if (verdict.code !== ADMITTED) {
    await logRefusal(ctx, scan);
    return {
      ...verdict,
      guest,
      scanId: (guest && ticket.scanId) ?? undefined,
      event: ticket?.otherEvent ?? undefined,
    };
  }
  const [admitted] = await admit(ctx, scan);
  if (!admitted) {
    // The ticket changed after it was read, so its new state gives the answer.
    return checkIn(ctx, call);
  }
  Object.assign(ticket, admitted, {checkedInAt: now, scanId: body.scanId});
  announceCheckIn(ctx, staff, ticket);
  return admissionOf(ticket);
}
