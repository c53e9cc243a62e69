import {
  id,
  instant,
  integer,
  number,
  orNull,
  shape,
  string,
} from '../../rules/fields.js';
import {eventSchemaWith} from '../events/schema.js';
import {pageSchema} from '../http/paging.js';
import {COUNT_NAMES} from './hostEvents.js';

const integers = names =>
  Object.fromEntries(names.map(name => [name, integer]));

export const hostEventSchema = eventSchemaWith(
  {counts: shape(integers(COUNT_NAMES))},
  {refundKrw: integer},
);

export const deskSchema = shape({
  businessId: id,
  name: string,
  region: string,
  logoPhotoId: orNull(id),
  ratingAvg: number,
  ...integers(['reviewCount', 'upcomingCount', 'draftCount', 'pendingCount']),
});

export const applicantSchema = shape({
  id,
  eventId: id,
  userId: id,
  status: string,
  endReason: orNull(string),
  message: orNull(string),
  feeKrw: integer,
  createdAt: instant,
  checkedInAt: orNull(instant),
  guest: shape({
    id,
    nickname: orNull(string),
    gender: orNull(string),
    birthYear: orNull(integer),
  }),
  payment: orNull(
    shape({
      id,
      status: string,
      paidAt: instant,
      ...integers(['amountKrw', 'refundedKrw', 'refundOwedKrw']),
    }),
  ),
});

export const takingsSchema = pageSchema(applicantSchema, {
  totals: shape(
    integers([
      'paymentCount',
      'chargedKrw',
      'refundedKrw',
      'owedKrw',
      'netKrw',
    ]),
  ),
});
