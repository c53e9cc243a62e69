import {
  day,
  flag,
  id,
  listOf,
  instant,
  integer,
  number,
  orNull,
  shape,
  string,
} from '../../rules/fields.js';
import {eventSchemaWith} from '../events/schema.js';
import {pageSchema} from '../http/paging.js';
import {HEADCOUNT_NAMES} from './counts.js';
import {TOTAL_NAMES} from './takings.js';

const integers = names =>
  Object.fromEntries(names.map(name => [name, integer]));

export const hostEventSchema = eventSchemaWith(
  {counts: shape(integers(HEADCOUNT_NAMES), {pendingPaidKrw: integer})},
  {refundKrw: integer},
);

export const weekSchema = shape({
  from: day,
  items: listOf(hostEventSchema),
  hasMore: flag,
});

export const deskSchema = shape({
  businessId: id,
  name: string,
  region: string,
  logoPhotoId: orNull(id),
  ratingAvg: number,
  shareUrl: string,
  nextStartsAt: orNull(instant),
  firstDueAt: orNull(instant),
  ...integers(['reviewCount', 'upcomingCount', 'draftCount', 'pendingCount']),
});

const GUEST = {
  id,
  nickname: orNull(string),
  gender: orNull(string),
  birthYear: orNull(integer),
};

const APPLICANT = {
  id,
  eventId: id,
  userId: id,
  status: string,
  endReason: orNull(string),
  hostReason: orNull(string),
  message: orNull(string),
  questions: listOf(string),
  answers: listOf(string),
  createdAt: instant,
  checkedInAt: orNull(instant),
  heldUntil: orNull(instant),
  waitUntil: orNull(instant),
  waitingPlace: orNull(integer),
  guestNumber: orNull(integer),
  ...integers(['feeKrw', 'doorFeeKrw', 'visitCount', 'noShowCount']),
  blockedByGuest: flag,
  banned: flag,
  guest: shape(GUEST),
  payment: orNull(
    shape({
      id,
      status: string,
      paidAt: instant,
      ...integers(['amountKrw', 'refundedKrw', 'refundOwedKrw']),
    }),
  ),
};

export const applicantSchema = shape(APPLICANT);

export const queueSchema = pageSchema(shape({...APPLICANT, dueAt: instant}), {
  events: listOf(hostEventSchema),
});

export const banSchema = shape({
  ...GUEST,
  reason: orNull(string),
  createdAt: instant,
});

const TOTALS = integers(TOTAL_NAMES);

export const takingsSchema = pageSchema(applicantSchema, {
  totals: shape(TOTALS),
});

export const statementSchema = shape({
  month: string,
  ...TOTALS,
  events: listOf(
    shape({id, title: string, startsAt: instant, status: string, ...TOTALS}),
  ),
});
