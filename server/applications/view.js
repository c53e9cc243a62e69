// An application as its guest sees it: enough to show the ticket with no network.
import {sql} from 'kysely';
import {
  answerDueAt,
  awaitsAnswer,
  cancelProblem,
  hasTicket,
  holdsSeat,
  isUnpaid,
  payDueAt,
} from '../../rules/application.js';
import {earliestUnendedStart} from '../../rules/event.js';
import {refundOnCancel} from '../../rules/refund.js';
import {ticketQr} from '../../rules/ticket.js';
import {builtOnce} from '../db/builtOnce.js';
import {isoText} from '../db/json.js';
import {hasDoorClosedSql} from '../eventEnd.js';
import {notFound} from '../http/errors.js';
import {pageByTime} from '../http/paging.js';
import {applicationSql, WAITING_PLACE} from './predicates.js';
import {PAYMENT_JSON} from './receipt.js';
import {LOWER_PRICE_KRW} from './terms.js';

const HAS_TICKET = applicationSql.hasTicket('a');

const EVENT = sql`json_build_object(
  'id', e.id, 'title', e.title, 'type', e.type, 'region', e.region,
  'district', e.district, 'venueName', e.venue_name, 'venueArea', e.venue_area,
  'address', case when ${HAS_TICKET} or e.address_public then e.address end,
  'approval', e.approval,
  'startsAt', ${isoText('e.starts_at')}, 'endsAt', ${isoText('e.ends_at')},
  'applyUntil', ${isoText('e.apply_until')}, 'answerBy', ${isoText('e.answer_by')},
  'status', e.status, 'cancelReason', e.cancel_reason, 'photoIds', e.photo_ids,
  'business', json_build_object(
    'id', b.id, 'name', b.name,
    'phone', case when ${HAS_TICKET} then b.phone end))`;

const LATEST_PAYMENT = sql`(
  select ${PAYMENT_JSON} from payments p
  where p.application_id = a.id order by p.seq desc limit 1)`;

const STEPS = sql`(
  select coalesce(json_agg(json_build_object(
    'kind', s.kind, 'at', ${isoText('s.at')}, 'amountKrw', s.amount_krw) order by s.seq), '[]')
  from application_steps s where s.application_id = a.id)`;

const applications = db =>
  db
    .selectFrom('applications as a')
    .innerJoin('events as e', 'e.id', 'a.eventId')
    .innerJoin('businesses as b', 'b.id', 'e.businessId')
    .selectAll('a')
    .select([
      EVENT.as('event'),
      LATEST_PAYMENT.as('payment'),
      STEPS.as('steps'),
      WAITING_PLACE.as('waitingPlace'),
      LOWER_PRICE_KRW,
      sql`(select id from reviews where application_id = a.id)`.as('reviewId'),
    ]);

function toApplication(application, now) {
  const {id, event, payment, checkInCode, reviewSince, waitUntil} = application;
  const isApproved = hasTicket(application);
  return {
    ...application,
    // It holds the private address.
    agreed: undefined,
    heldUntil: holdsSeat(application) ? application.heldUntil : null,
    checkInCode: isApproved ? checkInCode : null,
    qr: isApproved ? ticketQr(id, checkInCode) : null,
    payDueAt: isUnpaid(application) ? payDueAt(event, application) : null,
    answerDueAt: awaitsAnswer(application)
      ? answerDueAt(event, reviewSince, waitUntil)
      : null,
    refundQuoteKrw: cancelProblem(application, event, now)
      ? 0
      : refundOnCancel({application, event, payment}, now),
    refundKrw: payment ? payment.refundedKrw + payment.refundOwedKrw : 0,
    refundOwedKrw: payment?.refundOwedKrw ?? 0,
  };
}

/** Loads the application `id`, if `ownerId` is in its `ownerColumn`. */
function loaderFor(ownerColumn) {
  const select = builtOnce((db, {id, ownerId}) =>
    applications(db).where('a.id', '=', id).where(ownerColumn, '=', ownerId),
  );
  return async (ctx, id, ownerId, now) => {
    const [row] = await select(ctx, {id, ownerId});
    return row ? toApplication(row, now) : notFound('application');
  };
}
const loadOwn = loaderFor('a.userId');
const loadHosted = loaderFor('e.businessId');

export const loadApplication = (ctx, {viewer, now}, id) =>
  loadOwn(ctx, id, viewer.id, now);

/** For the staff who have just decided on it. */
export async function loadDecided(ctx, {viewer, now}, id) {
  const application = await loadHosted(ctx, id, viewer.businessId, now);
  // Answers are stored for retries, and a stored answer must not outlive the guest's account.
  return {
    ...application,
    message: null,
    answers: [],
    hostReason: null,
    checkInCode: null,
    qr: null,
  };
}

const ACTIVE = applicationSql.isActive('a');
// Someone refunded after checking in was still there, and may still write a review.
const attended = now =>
  sql`(${hasDoorClosedSql(now, 'e')} and (${ACTIVE} or a.checked_in_at is not null))`;

export const SEGMENTS = {
  upcoming: {
    holds: now => sql`${ACTIVE} and not ${hasDoorClosedSql(now, 'e')}
      and a.event_starts_at >= ${earliestUnendedStart(now)}`,
    by: ['a.eventStartsAt', 'a.id'],
    direction: 'asc',
  },
  past: {
    holds: now => sql`a.event_starts_at < ${now} and ${attended(now)}`,
    by: ['a.eventStartsAt', 'a.id'],
  },
  cancelled: {
    holds: now => sql`a.ended_at is not null and not ${attended(now)}`,
    by: ['a.endedAt', 'a.id'],
  },
  all: {holds: () => sql`true`, by: ['a.createdAt', 'a.id']},
};

export async function listApplications({db}, {viewer, now, query}) {
  const {holds, ...order} = SEGMENTS[query.segment ?? 'all'];
  const {items, nextCursor} = await pageByTime(
    applications(db).where('a.userId', '=', viewer.id).where(holds(now)),
    {cursor: query.cursor, ...order},
  );
  return {items: items.map(row => toApplication(row, now)), nextCursor};
}
