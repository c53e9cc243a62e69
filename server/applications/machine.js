// Every change of an application passes through `advance`, which keeps its status,
// the seat counters, the audit trail, notifications and live events in one transaction.
import {sql} from 'kysely';
import {ACTIVE_STATUSES, ENDED_STATUSES} from '../../rules/application.js';
import {anyOf} from '../db/anyOf.js';
import {inBatches} from '../db/batches.js';
import {builtOnce, variantsOf} from '../db/builtOnce.js';
import {notifyAbout} from './notices.js';
import {freeSeats, takeSeats} from './seats.js';

const ANY_STATUS = [...ACTIVE_STATUSES, ...ENDED_STATUSES];
const UNPAID = ['pending_payment'];
const IN_REVIEW = ['pending_review'];

const ending = (from, status, notice) => ({
  from,
  notice,
  set: (now, kind) => ({status, endReason: kind, endedAt: now}),
});

const STEPS = {
  applied: {from: [...UNPAID, ...IN_REVIEW]},
  paid: {
    from: UNPAID,
    set: now => ({status: 'pending_review', reviewSince: now}),
  },
  approved: {
    from: IN_REVIEW,
    set: () => ({status: 'approved'}),
    notice: 'approved',
  },
  declined: ending(IN_REVIEW, 'rejected', 'rejected'),
  unanswered: ending(IN_REVIEW, 'rejected', 'rejected'),
  unpaid: ending(UNPAID, 'cancelled'),
  guest_cancelled: ending(ACTIVE_STATUSES, 'cancelled'),
  account_deleted: ending([...UNPAID, ...IN_REVIEW], 'cancelled'),
  event_cancelled: ending(ACTIVE_STATUSES, 'cancelled', 'event_cancelled'),
  host_refunded: ending(ACTIVE_STATUSES, 'cancelled'),
  refund_offered: {
    from: ACTIVE_STATUSES,
    set: () => ({fullRefundOffered: true}),
    notice: 'event_changed',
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

export const STEP_KINDS = Object.keys(STEPS);

const STORE = variantsOf(STEPS, ({set}, kind) =>
  builtOnce((db, {ids, amounts, actorId, now}) => {
    const audit = db
      .insertInto('applicationSteps')
      .columns(['applicationId', 'amountKrw', 'kind', 'actorId', 'at'])
      .expression(
        sql`select unnest(${ids}::uuid[]), unnest(${amounts}::integer[]), ${kind}, ${actorId}, ${now}`,
      );
    return set
      ? db
          .with('audited', () => audit)
          .updateTable('applications')
          .set(set(now, kind))
          .where('id', '=', anyOf(ids))
      : audit;
  }),
);

async function store(tx, applications, kind, {actorId, now, amountOf}) {
  await STORE[kind](tx, {
    ids: applications.map(({id}) => id),
    amounts: applications.map(application => amountOf?.(application) ?? null),
    actorId,
    now,
  });
  const changes = STEPS[kind].set?.(now, kind);
  applications.forEach(application => Object.assign(application, changes));
}

async function tell(tx, event, applications, kind, {now, amountOf}) {
  const {notice} = STEPS[kind];
  if (notice) {
    const notices = applications.map(application => ({
      userId: application.userId,
      kind: notice,
      targetId: notice === 'event_changed' ? event.id : application.id,
      data: {
        amountKrw: amountOf?.(application),
        reason: notice === 'rejected' ? kind : undefined,
        ...(kind === 'event_cancelled' && {reason: event.cancelReason}),
      },
    }));
    await notifyAbout(tx, event, notices, now);
  }
  for (const {id, userId, status} of applications) {
    if (status === 'pending_review' && ['applied', 'paid'].includes(kind)) {
      const notices = event.staffIds.map(staffId => ({
        userId: staffId,
        kind: 'new_application',
        targetId: event.id,
        actorId: userId,
      }));
      await notifyAbout(tx, event, notices, now);
    }
    const change = {applicationId: id, eventId: event.id, status};
    tx.live.toUsers([userId], 'application:changed', change);
    tx.live.toStaff(event.businessId, 'application:changed', change);
  }
}

/**
 * Takes locked applications of one locked event through the step `kind`, and updates
 * the rows given. `by` is `{now, actorId?, amountOf?(application)}`.
 */
export async function advance(tx, event, applications, kind, by) {
  const stray = applications.find(a => !STEPS[kind].from.includes(a.status));
  if (stray) {
    throw new Error(`"${kind}" cannot follow ${stray.status} (${stray.id})`);
  }
  const isSeated = application => application.status === 'approved';
  const seatedBefore = applications.filter(isSeated);
  if (kind === 'approved') {
    await takeSeats(tx, event, applications);
  }
  for (const some of inBatches(applications)) {
    await store(tx, some, kind, by);
    await tell(tx, event, some, kind, by);
  }
  const unseated = seatedBefore.filter(application => !isSeated(application));
  await freeSeats(tx, event, unseated, by.now);
}
