import {hostReason} from '../../rules/application.js';
import {
  day,
  gender,
  id,
  integer,
  oneOf,
  orNull,
  shape,
  text,
} from '../../rules/fields.js';
import {banReason, month, waitingNoticeText} from '../../rules/hosting.js';
import {decidedSchema} from '../applications/schema.js';
import {loadDecided} from '../applications/view.js';
import {ban, listBans} from '../guests/bans.js';
import {unban} from '../guests/unban.js';
import {cursorField, pageQuery, pageSchema} from '../http/paging.js';
import {read, write} from '../http/route.js';
import {writeAndRefund} from '../payments/refunds.js';
import {STATUS_FILTERS, listApplicants} from './applicants.js';
import {loadDesk} from './desk.js';
import {
  SEGMENTS,
  listHostEvents,
  listWeek,
  loadHostEvent,
} from './hostEvents.js';
import {listQueue} from './queue.js';
import {removeGuest} from './removeGuest.js';
import {addStaffRoutes} from './routeTable.js';
import {
  applicantSchema,
  banSchema,
  deskSchema,
  hostEventSchema,
  queueSchema,
  statementSchema,
  takingsSchema,
  weekSchema,
} from './schema.js';
import {
  LANGUAGES,
  applicantSheet,
  guestSheet,
  sendSheet,
  statementSheet,
  takingsSheet,
} from './spreadsheets.js';
import {loadStatement} from './statement.js';
import {loadTakings} from './takings.js';
import {sendWaitingNotice} from './waitingNotice.js';

const firstByDefault = values => ({...oneOf(values), default: values[0]});
const lang = firstByDefault(LANGUAGES);

const download = makeSheet => async (request, reply) =>
  sendSheet(reply, await read(makeSheet)(request));

const ownStatement = (ctx, {viewer, query}) =>
  loadStatement(ctx, viewer.businessId, query.month);

const ROUTES = {
  'GET /host/desk': {
    summary: 'My business and what is waiting',
    doorStaff: true,
    answer: deskSchema,
    handler: read(loadDesk),
  },
  'GET /host/week': {
    summary: 'Seven days of events, by default from this Monday',
    doorStaff: true,
    querystring: shape({}, {from: day}),
    answer: weekSchema,
    handler: read(listWeek),
  },
  'GET /host/events': {
    summary: "My business's events",
    doorStaff: true,
    querystring: shape(
      {},
      {segment: firstByDefault(Object.keys(SEGMENTS)), cursor: cursorField},
    ),
    answer: pageSchema(hostEventSchema),
    handler: read(listHostEvents),
  },
  'GET /host/events/:id': {
    summary: 'One event with its counts',
    doorStaff: true,
    answer: hostEventSchema,
    handler: read((ctx, call) => loadHostEvent(ctx, call, call.params.id)),
  },
  'GET /host/queue': {
    summary: 'Everyone who needs an answer, most urgent first',
    querystring: pageQuery,
    answer: queueSchema,
    handler: read(listQueue),
  },
  'GET /host/events/:id/applications': {
    summary: 'Applicants, first come first',
    querystring: shape(
      {},
      {
        status: oneOf(Object.keys(STATUS_FILTERS)),
        gender,
        q: text(0, 100),
        cursor: cursorField,
      },
    ),
    answer: pageSchema(applicantSchema),
    handler: read(listApplicants),
  },
  'POST /host/events/:id/notice': {
    summary: 'Write to everyone who is still waiting',
    body: shape({text: waitingNoticeText}),
    answer: shape({recipientCount: integer}),
    handler: write(sendWaitingNotice),
  },
  'POST /host/applications/:id/remove': {
    summary: 'Remove an approved guest and refund them in full',
    body: shape({reason: hostReason}),
    answer: decidedSchema,
    handler: writeAndRefund(removeGuest, (ctx, _, call) =>
      loadDecided(ctx, call, call.params.id),
    ),
  },
  'GET /host/bans': {
    summary: 'Those who may not apply, latest first',
    querystring: pageQuery,
    answer: pageSchema(banSchema),
    handler: read(listBans),
  },
  'PUT /host/bans/:userId': {
    summary: 'Ban someone who has applied from future events',
    params: shape({userId: id}),
    body: shape({}, {reason: orNull(banReason)}),
    answer: shape({}),
    handler: write(ban),
  },
  'DELETE /host/bans/:userId': {
    summary: 'Lift a ban',
    params: shape({userId: id}),
    answer: shape({}),
    handler: write(unban),
  },
  'GET /host/events/:id/takings': {
    summary: 'Takings',
    querystring: pageQuery,
    answer: takingsSchema,
    handler: read(loadTakings),
  },
  'GET /host/statement': {
    summary: "A month's money, by event",
    querystring: shape({month}),
    answer: statementSchema,
    handler: read(ownStatement),
  },
  'GET /host/events/:id/guests.csv': {
    summary: 'The guests as a spreadsheet',
    querystring: shape({}, {lang}),
    handler: download(guestSheet),
  },
  'GET /host/events/:id/applicants.csv': {
    summary: 'Every active application as a spreadsheet',
    querystring: shape({}, {lang}),
    handler: download(applicantSheet),
  },
  'GET /host/events/:id/takings.csv': {
    summary: 'The takings as a spreadsheet',
    querystring: shape({}, {lang}),
    handler: download(takingsSheet),
  },
  'GET /host/statement.csv': {
    summary: 'The statement as a spreadsheet',
    querystring: shape({month}, {lang}),
    handler: download(async (ctx, call) =>
      statementSheet(await ownStatement(ctx, call), call.query.lang),
    ),
  },
};

export default function hostRoutes(app) {
  addStaffRoutes(app, ROUTES);
}
