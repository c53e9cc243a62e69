import {sql} from 'kysely';
import {
  id,
  instant,
  integer,
  listOf,
  oneOf,
  orNull,
  shape,
  string,
} from '../../rules/fields.js';
import {isoText} from '../db/json.js';

export const paymentSchema = shape({
  id,
  applicationId: id,
  eventId: id,
  eventTitle: string,
  businessName: string,
  amountKrw: integer,
  doorFeeKrw: integer,
  status: oneOf([
    'authorized',
    'captured',
    'failed',
    'refunded',
    'partially_refunded',
  ]),
  method: orNull(string),
  providerRef: orNull(string),
  failureReason: orNull(string),
  refundedKrw: integer,
  refundOwedKrw: integer,
  createdAt: instant,
  paidAt: orNull(instant),
  refunds: listOf(
    shape({
      id,
      amountKrw: integer,
      reason: string,
      status: oneOf(['owed', 'paid']),
      createdAt: instant,
      paidAt: orNull(instant),
    }),
  ),
});

/** A Payment, from the payment `p`, its application `a`, event `e` and business `b`. */
export const PAYMENT_JSON = sql`json_build_object(
  'id', p.id, 'applicationId', p.application_id, 'eventId', e.id,
  'eventTitle', e.title, 'businessName', b.name, 'amountKrw', p.amount_krw,
  'doorFeeKrw', a.door_fee_krw,
  'status', p.status, 'method', p.method, 'providerRef', p.provider_ref,
  'failureReason', p.failure_reason, 'refundedKrw', p.refunded_krw,
  'refundOwedKrw', p.refund_owed_krw,
  'createdAt', ${isoText('p.created_at')}, 'paidAt', ${isoText('p.paid_at')},
  'refunds', (
    select coalesce(json_agg(json_build_object(
      'id', r.id, 'amountKrw', r.amount_krw, 'reason', r.reason, 'status', r.status,
      'createdAt', ${isoText('r.created_at')}, 'paidAt', ${isoText('r.paid_at')}
    ) order by r.seq), '[]')
    from refunds r where r.payment_id = p.id))`;
