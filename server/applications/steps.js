import {sql} from 'kysely';
import {
  ACTIVE_STATUSES,
  APPROVED,
  ENDED_STATUSES,
  IN_REVIEW,
  PENDING_STATUSES,
  UNPAID,
} from '../../rules/application.js';

const ANY_STATUS = [...ACTIVE_STATUSES, ...ENDED_STATUSES];

export const nextInLine = waitUntil =>
  sql`case when ${waitUntil}::timestamptz is not null then nextval('line_order') end`;

const seating = {
  set: () => ({status: APPROVED}),
  // `seats` is the event's row, locked as the seat is counted, so numbers cannot collide.
  derive: ({ids}) => ({
    guestNumber: sql`seats.last_guest_number + array_position(${ids}::uuid[], id)`,
  }),
  notice: 'approved',
  data: ({waitUntil}) => ({fromWaitingList: waitUntil && true}),
};

const ending = (from, status, notice, data) => ({
  from,
  notice,
  data,
  set: ({now, hostReason}, kind) => ({
    status,
    endReason: kind,
    endedAt: now,
    hostReason,
  }),
});

/**
 * All that can happen to an application.
 * - `from`: the statuses that it may follow.
 * - `set`, `derive`: the columns that it changes, to values and to SQL.
 * - `notice`, `data`: the guest's notification.
 * - `records`: its lines in the audit trail, where that is not its own name.
 * - `arrives`: managers are told if it leaves them an application to answer.
 */
export const STEPS = {
  applied: {from: PENDING_STATUSES, arrives: true},
  renewed: {from: [UNPAID]},
  paid: {
    from: [UNPAID],
    set: ({now}) => ({status: IN_REVIEW, reviewSince: now}),
    derive: () => ({lineSeq: nextInLine(sql.ref('waitUntil'))}),
    arrives: true,
  },
  approved: {...seating, from: [IN_REVIEW]},
  paid_for_seat: {...seating, from: [UNPAID], records: ['paid', 'approved']},
  declined: ending([IN_REVIEW], 'rejected', 'rejected', ({hostReason}) => ({
    reason: 'declined',
    hostReason,
  })),
  unanswered: ending([IN_REVIEW], 'rejected', 'rejected', ({waitUntil}) => ({
    reason: 'unanswered',
    waited: waitUntil && true,
  })),
  unpaid: ending([UNPAID], 'cancelled', 'lapsed'),
  guest_cancelled: ending(ACTIVE_STATUSES, 'cancelled'),
  account_deleted: ending(PENDING_STATUSES, 'cancelled'),
  event_cancelled: ending(
    ACTIVE_STATUSES,
    'cancelled',
    'event_cancelled',
    (_, event) => ({reason: event.cancelReason}),
  ),
  host_refunded: ending(ACTIVE_STATUSES, 'cancelled'),
  // The processor took another amount than the fee, or gave all of it back.
  voided: ending(ACTIVE_STATUSES, 'cancelled'),
  removed: ending([APPROVED], 'cancelled', 'removed', ({hostReason}) => ({
    hostReason,
  })),
  refund_offered: {
    from: ACTIVE_STATUSES,
    set: () => ({fullRefundOffered: true}),
  },
  paid_late: {from: ENDED_STATUSES},
  refund_started: {from: ANY_STATUS},
  partly_refunded: {from: ANY_STATUS, notice: 'refund'},
  refunded: {
    from: ENDED_STATUSES,
    set: () => ({status: 'refunded'}),
    notice: 'refund',
  },
};

export const STEP_KINDS = Object.keys(STEPS).filter(
  kind => !STEPS[kind].records,
);
