import {sql} from 'kysely';
import {awaitsAnswer} from '../../rules/application.js';
import {EVENT_FIELDS} from '../../rules/eventFields.js';
import {whyDoorIsShut} from '../../rules/scan.js';
import {isManager} from '../../rules/staff.js';
import {decideOne} from '../applications/decide.js';
import {lockHostedApplication} from '../applications/locks.js';
import {applicationSql} from '../applications/predicates.js';
import {hasSeatFor} from '../applications/seats.js';
import {refuseNonManager} from '../auth/viewer.js';
import {isBanned} from '../guests/bans.js';
import {BLOCKED_BY_GUEST} from '../guests/blockedMark.js';
import {checkIn} from './checkIn.js';
import {loadDoorEvent} from './doorEvents.js';
import {answerScan} from './refusals.js';
import {guestOf, TICKET_COLUMNS} from './tickets.js';

const MAX_LISTED = 100;

// Of the user `u`. The door shows no bans, so it must not approve anyone banned since applying.
const isWelcomeAt = ({businessId}) =>
  sql`(u.suspended_at is null and not ${isBanned(businessId, sql.ref('u.id'))})`;

const isWelcome = ({db}, event, {userId}) =>
  db
    .selectFrom('users as u')
    .select('id')
    .where('id', '=', userId)
    .where(isWelcomeAt(event))
    .executeTakeFirst();

/** Newest first. */
export async function listDoorApplicants(ctx, call) {
  const event = await loadDoorEvent(ctx, call);
  const {rows} = await sql`
    select ${TICKET_COLUMNS}, a.review_since, ${BLOCKED_BY_GUEST} as blocked_by_guest
    from applications a join users u on u.id = a.user_id
    where a.event_id = ${event.id} and ${applicationSql.awaitsAnswer('a')}
      and ${isWelcomeAt(event)}
    order by a.review_since desc, a.seq desc
    limit ${MAX_LISTED}`.execute(ctx.db);
  return {
    items: rows.map(row => ({
      ...guestOf(row),
      reviewSince: row.reviewSince,
      blockedByGuest: isManager(call.viewer) && row.blockedByGuest,
    })),
    nextCursor: null,
  };
}

// The seat is taken in the same transaction, so the waiting list is never offered it.
async function addSeat({db, live}, event, gender) {
  const share = `${gender}Capacity`;
  await db
    .updateTable('events')
    .set(row => ({
      capacity: row('capacity', '+', 1),
      // Stays null where the seats are not split.
      [share]: row(share, '+', 1),
      version: row('version', '+', 1),
    }))
    .where('id', '=', event.id)
    .where('capacity', '<', EVENT_FIELDS.capacity.rule.maximum)
    .execute();
  live.toStaff(event.businessId, 'event:changed', {eventId: event.id});
}

/** Both or neither. Someone whom a colleague has just approved is only checked in. */
export async function approveAndAdmit(tx, call) {
  const {viewer, sessionId, params, body, now} = call;
  const {event, application} = await lockHostedApplication(
    tx,
    viewer,
    params.id,
    'seats',
  );
  if (body?.addSeat && !isManager(viewer)) {
    refuseNonManager();
  }
  if (awaitsAnswer(application) && (await isWelcome(tx, event, application))) {
    const shut = whyDoorIsShut(event, now);
    if (shut) {
      return answerScan(shut);
    }
    if (body?.addSeat && !hasSeatFor(event, application.gender)) {
      await addSeat(tx, event, application.gender);
    }
    await decideOne('approve')(tx, call);
  }
  const proof = {eventId: event.id, applicationId: application.id};
  return answerScan(await checkIn(tx, {sessionId, now, body: proof}));
}
