// What anyone may read without signing in. These rows hold no guest and no private address.
import {sql} from 'kysely';
import {earliestUnendedStart} from '../../rules/event.js';
import {selectEvents, toEvent} from '../events/eventRows.js';
import {notFound} from '../http/errors.js';

const published = db =>
  selectEvents(db)
    .where('e.status', '<>', 'draft')
    .where('e.hidden', '=', false);

export async function publishedEvent({db}, eventId, now) {
  const row = await published(db)
    .select(sql`case when e.address_public then e.address end`.as('address'))
    .where('e.id', '=', eventId)
    .executeTakeFirst();
  return row ? toEvent(row, now) : notFound('event');
}

/** A business's events that still take applications, soonest first. */
export async function openEventsOf({db}, businessId, {now, limit}) {
  const rows = await published(db)
    .where('e.businessId', '=', businessId)
    .where('e.status', '=', 'open')
    .where('e.startsAt', '>', earliestUnendedStart(now))
    .where('e.applyUntil', '>', now)
    .orderBy('e.startsAt')
    .orderBy('e.id')
    .limit(limit)
    .execute();
  return rows.map(row => toEvent(row, now));
}
