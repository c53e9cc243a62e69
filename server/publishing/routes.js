import {cancelReason} from '../../rules/event.js';
import {copyDays, weekCopyFields} from '../../rules/eventCopies.js';
import {
  optionalEventFields,
  requiredEventFields,
} from '../../rules/eventFields.js';
import {
  flag,
  id,
  instant,
  integer,
  listOf,
  oneOf,
  shape,
} from '../../rules/fields.js';
import {eventSchema} from '../events/schema.js';
import {addStaffRoutes} from '../host/routeTable.js';
import {hostEventSchema} from '../host/schema.js';
import {pageSchema} from '../http/paging.js';
import {read, write} from '../http/route.js';
import {writeAndRefund} from '../payments/refunds.js';
import {
  cancelOwnEvent,
  deleteDraft,
  loadCancelled,
  previewCancel,
} from './cancelEvent.js';
import {copyToDays, copyWeekly, listLaterCopies} from './copies.js';
import {createEvent} from './createEvent.js';
import {editEvent} from './editEvent.js';
import {listVenues, venueSchema} from './venues.js';

const stakeSchema = shape({applicantCount: integer, totalKrw: integer});
const status = oneOf(['draft', 'open']);
const copiesSchema = shape({items: listOf(eventSchema)});

const ROUTES = {
  'GET /host/venues': {
    summary: 'Venues used before',
    answer: pageSchema(venueSchema),
    handler: read(listVenues),
  },
  'POST /host/events': {
    summary: 'Create an event',
    body: shape({...requiredEventFields, status}, {...optionalEventFields, id}),
    answer: hostEventSchema,
    handler: write(createEvent),
  },
  'PATCH /host/events/:id': {
    summary: 'Edit, publish, close or reopen an event',
    body: shape(
      {},
      {
        ...requiredEventFields,
        ...optionalEventFields,
        version: integer,
        venueReworded: flag,
        laterCopies: flag,
        expectedStake: stakeSchema,
      },
    ),
    answer: hostEventSchema,
    handler: write(editEvent),
  },
  'GET /host/events/:id/copies': {
    summary: "An event's later copies",
    answer: pageSchema(shape({id, startsAt: instant})),
    handler: read(listLaterCopies),
  },
  'POST /host/events/:id/copies': {
    summary: 'Copy an event to other days, all or none',
    body: shape({days: copyDays, status}),
    answer: copiesSchema,
    handler: write(copyToDays),
  },
  'POST /host/copies': {
    summary: 'Repeat events in the following weeks, all or none',
    body: shape({...weekCopyFields, status}),
    answer: copiesSchema,
    handler: write(copyWeekly),
  },
  'DELETE /host/events/:id': {
    summary: 'Delete a draft',
    answer: shape({}),
    handler: write(deleteDraft),
  },
  'GET /host/events/:id/cancel-preview': {
    summary: 'What cancelling would refund',
    answer: stakeSchema,
    handler: read(previewCancel),
  },
  'POST /host/events/:id/cancel': {
    summary: 'Cancel an event and refund everyone',
    body: shape({reason: cancelReason}, {expectedStake: stakeSchema}),
    answer: hostEventSchema,
    handler: writeAndRefund(cancelOwnEvent, loadCancelled),
  },
};

export default function publishingRoutes(app) {
  addStaffRoutes(app, ROUTES);
}
