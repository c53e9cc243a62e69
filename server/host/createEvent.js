import {eventProblems, withDeadlines} from '../../rules/event.js';
import {invalidInput} from '../http/errors.js';
import {toColumns} from './eventColumns.js';

export async function createEvent(ctx, {viewer, body, now}) {
  const event = withDeadlines({
    genders: {},
    district: body.venueArea,
    approxLat: 37.5,
    approxLng: 127,
    ...body,
  });
  for (const {field, rule, message} of eventProblems(event)) {
    invalidInput(field, rule, message);
  }
  return ctx.db
    .insertInto('events')
    .values({
      ...toColumns(event),
      businessId: viewer.businessId,
      createdAt: now,
    })
    .returningAll()
    .executeTakeFirst();
}
