// The order is always event, then application. Payments and refunds change only
// under their application's lock, so they are read after it and need none.
import {sql} from 'kysely';
import {builtOnce, variantsOf} from '../db/builtOnce.js';
import {notFound} from '../http/errors.js';
import {activeManagerIds} from '../staff/managers.js';
import {requireOwn} from '../staff/ownership.js';

const EVENT_LOCKS = {
  // Holds off edits only, so any number of guests apply and pay side by side.
  shared: query => query.forKeyShare(),
  // Taking and freeing seats queue here, without stopping those who apply.
  seats: query => query.forNoKeyUpdate(),
  // Editing or cancelling the event waits for everyone, and everyone for it.
  terms: query => query.forUpdate(),
};

// What a decision may need to know about the application `a`.
const APPLICATION = sql`json_build_object(
  'id', a.id, 'eventId', a.event_id, 'userId', a.user_id,
  'status', a.status, 'feeKrw', a.fee_krw, 'doorFeeKrw', a.door_fee_krw,
  'heldUntil', a.held_until, 'waitUntil', a.wait_until, 'refundInReview', a.refund_in_review,
  'refundRules', a.refund_rules, 'fullRefundOffered', a.full_refund_offered,
  'reviewSince', a.review_since, 'checkedInAt', a.checked_in_at,
  'gender', (select gender from users where id = a.user_id))`.as('application');

// And about its event `e`, apart from the times: the terms are frozen in the application.
// The driver reads one JSON value several times faster than the event's forty columns.
const EVENT = sql`json_build_object(
  'id', e.id, 'businessId', e.business_id, 'managerIds', e.manager_ids, 'title', e.title,
  'status', e.status, 'hidden', e.hidden, 'cancelReason', e.cancel_reason,
  'approval', e.approval, 'capacity', e.capacity,
  'femaleHeld', e.female_held, 'maleHeld', e.male_held,
  'femaleCapacity', e.female_capacity, 'maleCapacity', e.male_capacity,
  'femaleApproved', e.female_approved, 'maleApproved', e.male_approved)`.as(
  'event',
);

const selectEvent = (db, eventId) =>
  db
    .selectFrom('events')
    .selectAll()
    .select(activeManagerIds(sql.ref('events.businessId')).as('managerIds'))
    .where('id', '=', eventId);

const LOCK_EVENT = variantsOf(EVENT_LOCKS, lock =>
  builtOnce((db, {eventId}) => lock(selectEvent(db, eventId))),
);

function applicationLoader(facts, eventLock, applicationLock) {
  const select = builtOnce((db, {id}) => {
    const eventId = db
      .selectFrom('applications')
      .select('eventId')
      .where('id', '=', id);
    // The join needs the event's row first, which keeps the order of the two locks.
    return db
      .selectFrom(eventLock(selectEvent(db, eventId)).as('e'))
      .innerJoin('applications as a', 'a.eventId', 'e.id')
      .select([EVENT, APPLICATION, ...facts])
      .select(['e.startsAt', 'e.endsAt', 'e.applyUntil', 'e.answerBy'])
      .where('a.id', '=', id)
      .$call(applicationLock);
  });
  return async (tx, id = null) => {
    const [row] = await select(tx, {id});
    if (!row) {
      return {};
    }
    const {startsAt, endsAt, applyUntil, answerBy, ...locked} = row;
    Object.assign(locked.event, {startsAt, endsAt, applyUntil, answerBy});
    return locked;
  };
}

/**
 * Gives `lock(tx, id)`, which gives `{event, application}`, both locked, or `{}` if there is
 * none. `facts` are further selections over `a` and `e`, given beside the two.
 */
export const applicationLocker = (mode, facts = []) =>
  applicationLoader(facts, EVENT_LOCKS[mode], query =>
    query.forNoKeyUpdate('a'),
  );

const unlocked = query => query;

/** The same with no lock, for a check that changes neither. */
export const applicationReader = facts =>
  applicationLoader(facts, unlocked, unlocked);

const LOCK_BOTH = variantsOf(EVENT_LOCKS, (_, mode) => applicationLocker(mode));

/** Locks an event in one of the modes above, and gives its row with `managerIds`. */
export const lockEvent = async (tx, eventId, mode) =>
  (await LOCK_EVENT[mode](tx, {eventId}))[0];

/** Locks the applications to an already locked event that `narrow` selects, oldest first. */
export async function lockApplications({db}, event, narrow) {
  const rows = await db
    .selectFrom('applications as a')
    .select(APPLICATION)
    .where('a.eventId', '=', event.id)
    .$call(narrow)
    .orderBy('a.seq')
    .forNoKeyUpdate()
    .execute();
  return rows.map(row => row.application);
}

export const lockApplication = (tx, id, mode) => LOCK_BOTH[mode](tx, id);

export const requireApplicant = (viewer, locked) =>
  locked.application?.userId === viewer.id ? locked : notFound('application');

export const lockOwnApplication = async (tx, viewer, id, mode) =>
  requireApplicant(viewer, await lockApplication(tx, id, mode));

export async function lockHostedApplication(tx, viewer, id, mode) {
  const locked = await lockApplication(tx, id, mode);
  requireOwn(viewer, locked.event, 'application');
  return locked;
}
