import {applicationStatus, END_REASONS} from '../../rules/application.js';
import {
  eventType,
  flag,
  id,
  instant,
  integer,
  listOf,
  oneOf,
  orNull,
  region,
  shape,
  string,
  whole,
} from '../../rules/fields.js';
import {paymentSchema} from './receipt.js';
import {STEP_KINDS} from './steps.js';

export const counter = whole(0, 2 ** 31 - 1);

// The guest's code, message and answers are not here, because staff get these fields too.
const decided = {
  id,
  eventId: id,
  userId: id,
  status: applicationStatus,
  endReason: orNull(oneOf(END_REASONS)),
  feeKrw: integer,
  doorFeeKrw: integer,
  guestNumber: orNull(integer),
  createdAt: instant,
  endedAt: orNull(instant),
  checkedInAt: orNull(instant),
  refundKrw: integer,
  refundOwedKrw: integer,
  payment: orNull(paymentSchema),
};

export const decidedSchema = shape(decided);

export const applicationSchema = shape({
  ...decided,
  message: orNull(string),
  refundRules: listOf(shape({hoursBeforeStart: integer, percent: integer})),
  refundInReview: flag,
  conditions: string,
  questions: listOf(string),
  answers: listOf(string),
  hostReason: orNull(string),
  heldUntil: orNull(instant),
  waitUntil: orNull(instant),
  waitingPlace: orNull(integer),
  lowerPriceKrw: orNull(integer),
  fullRefundOffered: flag,
  checkInCode: orNull(string),
  qr: orNull(string),
  payDueAt: orNull(instant),
  answerDueAt: orNull(instant),
  refundQuoteKrw: integer,
  reviewId: orNull(id),
  steps: listOf(
    shape({kind: oneOf(STEP_KINDS), at: instant, amountKrw: orNull(integer)}),
  ),
  event: shape({
    id,
    title: string,
    type: eventType,
    region,
    district: string,
    venueName: string,
    venueArea: string,
    address: orNull(string),
    startsAt: instant,
    endsAt: instant,
    status: string,
    approval: string,
    cancelReason: orNull(string),
    photoIds: listOf(id),
    business: shape({id, name: string, phone: orNull(string)}),
  }),
});
