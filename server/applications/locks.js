// The order is always event, then application. Payments and refunds change only
// under their application's lock, so they are read after it and need none.
import {sql} from 'kysely';
import {notFound} from '../http/errors.js';

const EVENT_LOCKS = {
  // Holds off edits only, so any number of guests apply and pay side by side.
  shared: query => query.forKeyShare(),
  // Taking and freeing seats queue here, without stopping those who apply.
  seats: query => query.forNoKeyUpdate(),
  // Editing or cancelling the event waits for everyone, and everyone for it.
  terms: query => query.forUpdate(),
};

/** Locks an event in one of the modes above and gives its row. `eventId` may be a subquery. */
export const lockEvent = ({db}, eventId, mode) =>
  EVENT_LOCKS[mode](
    db.selectFrom('events').selectAll().where('id', '=', eventId),
  ).executeTakeFirst();

/** Locks the applications to an already locked event that `narrow` selects, oldest first. */
export const lockApplications = ({db}, event, narrow) =>
  db
    .selectFrom('applications as a')
    .selectAll('a')
    .select(sql`(select gender from users where id = a.user_id)`.as('gender'))
    .where('a.eventId', '=', event.id)
    .$call(narrow)
    .orderBy('a.seq')
    .forNoKeyUpdate()
    .execute();

/** `{event, application}`, both locked, or `{}` when there is no such application. */
export async function lockApplication(tx, id, mode) {
  const eventId = tx.db
    .selectFrom('applications')
    .select('eventId')
    .where('id', '=', id);
  const event = await lockEvent(tx, eventId, mode);
  if (!event) {
    return {};
  }
  const [application] = await lockApplications(tx, event, query =>
    query.where('a.id', '=', id),
  );
  return {event, application};
}

export async function lockOwnApplication(tx, viewer, id, mode) {
  const locked = await lockApplication(tx, id, mode);
  return locked.application?.userId === viewer.id
    ? locked
    : notFound('application');
}

export async function lockHostedApplication(tx, viewer, id, mode) {
  const locked = await lockApplication(tx, id, mode);
  return locked.event?.businessId === viewer.businessId
    ? locked
    : notFound('application');
}
