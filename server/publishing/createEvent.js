import {lateProblem} from '../../rules/event.js';
import {EVENT_FALLBACKS} from '../../rules/eventFields.js';
import {refuse} from '../http/errors.js';
import {requireOwnPhotos} from '../photos/photos.js';
import {
  checkedEvent,
  refuseProblem,
  requireGatewayForFees,
} from './checkEvent.js';
import {toColumns} from './eventColumns.js';
import {loadHostEvent} from '../host/hostEvents.js';
import {placeOf} from './place.js';

/** A form that names the `id` makes one event, however it changes between tries. */
export async function createEvent(tx, call) {
  const {viewer, body, now} = call;
  const event = checkedEvent({
    ...EVENT_FALLBACKS,
    ...body,
    ...placeOf(body),
  });
  if (event.status === 'open') {
    refuseProblem(lateProblem(event, now));
    requireGatewayForFees(tx, event);
  }
  await requireOwnPhotos(tx, viewer.businessId, event.photoIds);
  const created = await tx.db
    .insertInto('events')
    .values({
      ...toColumns(event),
      id: body.id,
      businessId: viewer.businessId,
      createdAt: now,
    })
    .onConflict(conflict => conflict.column('id').doNothing())
    .returning('id')
    .executeTakeFirst();
  const {id} =
    created ?? refuse(409, 'event_exists', 'An event with that id exists.');
  tx.live.toStaff(viewer.businessId, 'event:changed', {eventId: id});
  return loadHostEvent(tx, call, id);
}
