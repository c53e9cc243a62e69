import {lateProblem} from '../../rules/event.js';
import {EVENT_FALLBACKS} from '../../rules/eventFields.js';
import {announceNewDates} from '../following/newDates.js';
import {loadHostEvent} from '../host/hostEvents.js';
import {refuse} from '../http/errors.js';
import {requireOwnPhotos} from '../photos/photos.js';
import {
  checkedEvent,
  refuseProblem,
  requireGatewayForFees,
} from './checkEvent.js';
import {toColumns} from './eventColumns.js';
import {placeOf} from './place.js';

const isOpen = event => event.status === 'open';

/** Stores whole events for the viewer's business, and gives their ids. */
export async function addEvents(tx, {viewer: {businessId}, now}, given) {
  const events = given.map(event => checkedEvent(event));
  for (const event of events.filter(isOpen)) {
    refuseProblem(lateProblem(event, now));
    requireGatewayForFees(tx, event);
  }
  const photoIds = new Set(events.flatMap(event => event.photoIds));
  await requireOwnPhotos(tx, businessId, [...photoIds]);
  const added = await tx.db
    .insertInto('events')
    .values(
      events.map(event => ({
        ...toColumns(event),
        id: event.id,
        seriesId: event.seriesId,
        businessId,
        createdAt: now,
      })),
    )
    .onConflict(conflict => conflict.column('id').doNothing())
    .returning(['id', 'title', 'startsAt', 'status'])
    .execute();
  if (added.length < events.length) {
    refuse(409, 'event_exists', 'An event with that id exists.');
  }
  await announceNewDates(tx, businessId, added.filter(isOpen), now);
  // One is enough to have the staff's lists read again.
  tx.live.toStaff(businessId, 'event:changed', {eventId: added[0].id});
  return added.map(({id}) => id);
}

/** A form that names the `id` makes one event, however it changes between tries. */
export async function createEvent(tx, call) {
  const {body} = call;
  const [id] = await addEvents(tx, call, [
    {...EVENT_FALLBACKS, ...body, ...placeOf(body)},
  ]);
  return loadHostEvent(tx, call, id);
}
