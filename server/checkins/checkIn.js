// The door's hot path: one read and one write, with no transaction around them.
import {CompiledQuery} from 'kysely';
import {ADMITTED, decideScan, readProof} from '../../rules/scan.js';
import {refuseSignedOut} from '../auth/tokens.js';
import {refuseNonStaff} from '../auth/viewer.js';
import {sharedRead} from '../db/sharedRead.js';
import {invalidInput, notFound} from '../http/errors.js';
import {announceCheckIn} from './announce.js';
import {guestOf, TICKET_COLUMNS} from './tickets.js';

const ticketFinder = (name, proofType, match) =>
  sharedRead(
    name,
    {sessionId: 'uuid', eventId: 'uuid', proof: proofType},
    calls => `
      select call.turn, v.id as "staffId", v.nickname as "staffNickname",
        v.business_id as "businessId", e.starts_at as "startsAt", e.ends_at as "endsAt",
        a.check_in_code as "checkInCode", ${TICKET_COLUMNS},
        (select json_build_object('id', o.id, 'title', o.title, 'startsAt', o.starts_at)
          from events o
          where a.event_id <> e.id and o.id = a.event_id and o.business_id = v.business_id
        ) as "otherEvent"
      from ${calls} join viewers v on v.session_id = call."sessionId"
      left join events e on e.id = call."eventId" and e.business_id = v.business_id
      left join applications a on ${match}
      left join users u on u.id = a.user_id`,
  );
const findById = ticketFinder('ticketById', 'uuid', 'a.id = call.proof');
const findByCode = ticketFinder(
  'ticketByCode',
  'text',
  'left(a.check_in_code, 8) = left(call.proof, 8)',
);

const LOG = `insert into door_log
  (event_id, application_id, staff_id, result, method, scan_id, happened_at)`;

// The condition is what lets only one of two phones, or a phone and a cancellation, win.
const ADMIT = {
  name: 'admit',
  text: `
    with admitted as (
      update applications set checked_in_at = $7, checked_in_by = $3, check_in_scan_id = $6
      where id = $2 and status = 'approved' and checked_in_at is null
      returning id
    )
    ${LOG} select $1, id, $3, $4, $5, $6, $7 from admitted returning id`,
};
const LOG_REFUSAL = {
  name: 'logRefusal',
  text: `${LOG} values ($1, $2, $3, $4, $5, $6, $7)`,
};

// With an Idempotency-Key there is a transaction, and so no pool.
async function run({pool, db}, statement, values) {
  const {rows} = await (pool
    ? pool.query({...statement, values})
    : db.executeQuery(CompiledQuery.raw(statement.text, values)));
  return rows;
}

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
  const approved = here.filter(row => row.status === 'approved');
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
    return {code: ADMITTED, checkedInAt: ticket.checkedInAt, guest};
  }

  const verdict =
    tickets.length > 1
      ? {code: 'ambiguous_code'}
      : decideScan({event, ticket, at: now});
  const logRow = [
    event.id,
    guest?.applicationId ?? null,
    staff.id,
    verdict.code,
    proof.method,
    body.scanId ?? null,
    now,
  ];
  if (verdict.code !== ADMITTED) {
    await run(ctx, LOG_REFUSAL, logRow);
    return {...verdict, guest, event: ticket?.otherEvent ?? undefined};
  }
  const [admitted] = await run(ctx, ADMIT, logRow);
  if (!admitted) {
    // The ticket changed after it was read, so its new state gives the answer.
    return checkIn(ctx, call);
  }
  announceCheckIn(ctx, staff, ticket, {checkedInAt: now, scanId: body.scanId});
  return {code: ADMITTED, checkedInAt: now, guest};
}
