import {sql} from 'kysely';
import {toMs} from '../../rules/koreaTime.js';
import {ADMITTED, decideScan, doorRecordsCloseAtMs} from '../../rules/scan.js';
import {lockApplications, lockEvent} from '../applications/locks.js';
import {anyOf} from '../db/anyOf.js';
import {announceCheckIn} from './announce.js';
import {loadDoorEvent} from './doorEvents.js';
import {guestOf, TICKET_COLUMNS} from './tickets.js';

const keyOf = ({applicationId, scanId}) => `${applicationId} ${scanId}`;

async function lockTickets(tx, event, ids) {
  await lockEvent(tx, event.id, 'shared');
  // Locked first, so that the read below sees what a competing check-in wrote.
  await lockApplications(tx, event, query =>
    query.where('a.id', '=', anyOf(ids)),
  );
  const {rows} = await sql`
    select ${TICKET_COLUMNS},
      (select coalesce(sum(p.refunded_krw + p.refund_owed_krw), 0)
        from payments p where p.application_id = a.id) as "refundKrw"
    from applications a join users u on u.id = a.user_id
    where a.id = ${anyOf(ids)} and a.event_id = ${event.id}`.execute(tx.db);
  return new Map(rows.map(row => [row.applicationId, row]));
}

/** The scans that have let a guest in already, online or in an earlier submission. */
async function recordedScans({db}, event) {
  const rows = await db
    .selectFrom('doorLog')
    .select(['applicationId', 'scanId'])
    .where('eventId', '=', event.id)
    .where('result', '=', ADMITTED)
    .execute();
  return new Set(rows.map(keyOf));
}

async function record({db}, event, viewer, judged) {
  await db
    .insertInto('doorLog')
    .values(
      judged.map(({scan, ticket, verdict}) => ({
        eventId: event.id,
        applicationId: ticket.applicationId,
        staffId: viewer.id,
        result: verdict.code,
        method: scan.method,
        offline: true,
        scanId: scan.scanId,
        happenedAt: scan.at,
      })),
    )
    .onConflict(conflict => conflict.doNothing())
    .execute();
  const admitted = judged.filter(({verdict}) => verdict.code === ADMITTED);
  const ids = admitted.map(({ticket}) => ticket.applicationId);
  const scanIds = admitted.map(({scan}) => scan.scanId);
  const times = admitted.map(({scan}) => scan.at.toISOString());
  await sql`
    update applications a
    set checked_in_at = scan.at, checked_in_by = ${viewer.id}, check_in_scan_id = scan.scan_id
    from unnest(${ids}::uuid[], ${scanIds}::uuid[], ${times}::text[]::timestamptz[])
      as scan (id, scan_id, at)
    where a.id = scan.id`.execute(db);
  return admitted;
}

/** Judges the window by each scan's own time, and the ticket as it is now. */
export async function submitOfflineScans(ctx, call) {
  const {viewer, now, body} = call;
  const event = await loadDoorEvent(ctx, call);
  const ids = body.scans.map(scan => scan.applicationId);
  const tickets = await lockTickets(ctx, event, ids);
  const done = await recordedScans(ctx, event);
  const earliestFirst = body.scans
    .map(scan => ({
      ...scan,
      at: new Date(Math.min(toMs(scan.scannedAt), toMs(now))),
    }))
    .sort((a, b) => a.at - b.at);

  const recorded = [];
  const conflicts = [];
  const judged = [];
  for (const scan of earliestFirst) {
    const ticket = tickets.get(scan.applicationId);
    if (done.has(keyOf(scan))) {
      recorded.push(scan.scanId);
      continue;
    }
    const verdict =
      toMs(now) > doorRecordsCloseAtMs(event)
        ? {code: 'too_late'}
        : decideScan({event, ticket, at: scan.at});
    if (ticket) {
      judged.push({scan, ticket, verdict});
    }
    if (verdict.code === ADMITTED) {
      recorded.push(scan.scanId);
      done.add(keyOf(scan));
      ticket.checkedInAt = scan.at;
      ticket.checkedInBy = {id: viewer.id, nickname: viewer.nickname};
    } else {
      conflicts.push({
        ...verdict,
        scanId: scan.scanId,
        scannedAt: scan.at,
        ...(ticket && {guest: guestOf(ticket), refundKrw: ticket.refundKrw}),
      });
    }
  }

  if (judged.length > 0) {
    for (const {scan, ticket} of await record(ctx, event, viewer, judged)) {
      const {at: checkedInAt, scanId} = scan;
      announceCheckIn(ctx, viewer, ticket, {checkedInAt, scanId});
    }
  }
  return {recorded, conflicts};
}
