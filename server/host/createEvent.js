import {lateProblem} from '../../rules/event.js';
import {requireOwnPhotos} from '../photos/photos.js';
import {
  checkedEvent,
  refuseProblem,
  requireGatewayForFees,
} from './checkEvent.js';
import {toColumns} from './eventColumns.js';
import {loadHostEvent} from './hostEvents.js';
import {placeOf} from './place.js';

export async function createEvent(tx, call) {
  const {viewer, body, now} = call;
  const event = checkedEvent({
    genders: {},
    photoIds: [],
    ...body,
    ...placeOf(body),
  });
  if (event.status === 'open') {
    refuseProblem(lateProblem(event, now));
    requireGatewayForFees(tx, event);
  }
  await requireOwnPhotos(tx, viewer.businessId, event.photoIds);
  const {id} = await tx.db
    .insertInto('events')
    .values({
      ...toColumns(event),
      businessId: viewer.businessId,
      createdAt: now,
    })
    .returning('id')
    .executeTakeFirst();
  tx.live.toStaff(viewer.businessId, 'event:changed', {eventId: id});
  return loadHostEvent(tx, call, id);
}
