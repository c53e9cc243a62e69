import {sql} from 'kysely';
import {isEnded} from '../../rules/application.js';
import {ADMITTED, UNDONE} from '../../rules/scan.js';
import {lockApplications, lockEvent} from '../applications/locks.js';
import {anyOf} from '../db/anyOf.js';
import {announceCheckIn} from './announce.js';
import {loadDoorEvent} from './doorEvents.js';
import {judgeOfflineScans, keyOf} from './judgeOfflineScans.js';
import {guestOf, TICKET_COLUMNS} from './tickets.js';
import {clearCheckIns} from './undo.js';

async function lockTickets(tx, event, ids) {
  await lockEvent(tx, event.id, 'shared');
  await lockApplications(tx, event, query =>
    query.where('a.id', '=', anyOf(ids)),
  );
}

async function readTickets(tx, event, ids) {
  const {rows} = await sql`
    select ${TICKET_COLUMNS},
      (select coalesce(sum(p.refunded_krw + p.refund_owed_krw), 0)
        from payments p where p.application_id = a.id) as "refundKrw"
    from applications a join users u on u.id = a.user_id
    where a.id = ${anyOf(ids)} and a.event_id = ${event.id}
    order by a.seq`.execute(tx.db);
  return new Map(rows.map(row => [row.applicationId, row]));
}

/** The log's rows for the scans that were already admitted or undone, online or in an earlier submission. */
async function settledScans({db}, event) {
  const rows = await db
    .selectFrom('doorLog')
    .select(['applicationId', 'scanId', 'deviceId', 'result'])
    .where('eventId', '=', event.id)
    .where('result', 'in', [ADMITTED, UNDONE])
    .where('scanId', 'is not', null)
    .orderBy('id')
    .execute();
  return new Map(rows.map(row => [keyOf(row), row]));
}

async function log({db}, {viewer, body}, event, judged) {
  const rows = judged
    .filter(({ticket, verdict}) => ticket && verdict)
    .map(({scan, verdict}) => ({
      eventId: event.id,
      applicationId: scan.applicationId,
      staffId: viewer.id,
      result: verdict.code,
      method: scan.undoneAt ? 'list' : scan.method,
      offline: true,
      scanId: scan.scanId,
      deviceId: body.deviceId,
      happenedAt: scan.at,
    }));
  if (rows.length > 0) {
    await db
      .insertInto('doorLog')
      .values(rows)
      .onConflict(conflict => conflict.doNothing())
      .execute();
  }
}

async function admitAll({db}, viewer, scans) {
  const ids = scans.map(scan => scan.applicationId);
  const scanIds = scans.map(scan => scan.scanId);
  const times = scans.map(scan => scan.at.toISOString());
  await sql`
    update applications a
    set checked_in_at = scan.at, checked_in_by = ${viewer.id}, check_in_scan_id = scan.scan_id
    from unnest(${ids}::uuid[], ${scanIds}::uuid[], ${times}::text[]::timestamptz[])
      as scan (id, scan_id, at)
    where a.id = scan.id`.execute(db);
}

const isConflict = ({verdict}) =>
  verdict && ![ADMITTED, UNDONE].includes(verdict.code);

const conflictOf = ({scan, ticket, verdict}) => ({
  ...verdict,
  scanId: scan.scanId,
  scannedAt: scan.at,
  guest: ticket && guestOf(ticket),
  // Door staff see no payments, except what someone inside has had back for an ended ticket.
  refundKrw: isEnded(ticket) ? ticket.refundKrw : undefined,
});

/** `checkIns` is how each named ticket now stands, so that the phone need not read its list again. */
export async function submitOfflineScans(tx, call) {
  const {viewer, body} = call;
  const event = await loadDoorEvent(tx, call);
  const ids = body.scans.map(scan => scan.applicationId);
  // Locked first, so that the reads see what a competing check-in wrote.
  await lockTickets(tx, event, ids);
  const judged = judgeOfflineScans(call, {
    event,
    tickets: await readTickets(tx, event, ids),
    settled: await settledScans(tx, event),
  });

  const undoneIds = judged
    .filter(({clearsCheckIn}) => clearsCheckIn)
    .map(({scan}) => scan.applicationId);
  const admitted = judged
    .filter(({verdict}) => verdict?.code === ADMITTED)
    .map(({scan}) => scan);
  await log(tx, call, event, judged);
  await clearCheckIns(tx, viewer, event.id, ['id', '=', anyOf(undoneIds)]);
  await admitAll(tx, viewer, admitted);

  const tickets = await readTickets(tx, event, ids);
  for (const {applicationId} of admitted) {
    announceCheckIn(tx, viewer, tickets.get(applicationId));
  }
  return {
    recorded: judged
      .filter(each => !isConflict(each))
      .map(({scan}) => scan.scanId),
    conflicts: judged.filter(isConflict).map(conflictOf),
    checkIns: [...tickets.values()],
  };
}
