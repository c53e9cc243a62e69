// Every change of an application passes through `advance`, which keeps its status,
// the seat counters, the audit trail, notifications and live events in one transaction.
import {sql} from 'kysely';
import {awaitsAnswer} from '../../rules/application.js';
import {anyOf} from '../db/anyOf.js';
import {inBatches} from '../db/batches.js';
import {builtOnce, variantsOf} from '../db/builtOnce.js';
import {notifyAbout, notifyManagers} from './notices.js';
import {refuseBecause} from './refusals.js';
import {moveSeats, seatChanges} from './seats.js';
import {STEPS} from './steps.js';

function audit(db, {ids, amounts, actorId, now}, kind) {
  // The amount belongs to the first line.
  const lines = (STEPS[kind].records ?? [kind]).map(
    (line, index) => sql`
      select unnest(${ids}::uuid[]), unnest(${index === 0 ? amounts : null}::integer[]),
        ${sql.lit(line)}, ${actorId}::uuid, ${now}::timestamptz`,
  );
  return db
    .insertInto('applicationSteps')
    .columns(['applicationId', 'amountKrw', 'kind', 'actorId', 'at'])
    .expression(sql.join(lines, sql` union all `));
}

function updateAndAudit(db, slots, kind) {
  const {set, derive} = STEPS[kind];
  return db
    .with('audited', inner => audit(inner, slots, kind))
    .updateTable('applications')
    .set({...set(slots, kind), ...derive?.(slots)})
    .where('id', '=', anyOf(slots.ids));
}

// One statement, because other bookings queue behind the counters until the commit.
const updateWithSeats = (db, slots, kind) =>
  updateAndAudit(
    db.with('seats', inner =>
      moveSeats(inner, slots).returning(
        sql`last_guest_number(id)`.as('lastGuestNumber'),
      ),
    ),
    slots,
    kind,
  )
    .from('seats')
    .returningAll('seats');

const STORE = variantsOf(STEPS, ({set}, kind) => {
  const built = build => builtOnce((db, slots) => build(db, slots, kind));
  return set
    ? {alone: built(updateAndAudit), withSeats: built(updateWithSeats)}
    : {alone: built(audit)};
});

async function tell(tx, event, applications, kind, by) {
  const {notice, data, arrives} = STEPS[kind];
  if (notice) {
    const notices = applications.map(application => ({
      userId: application.userId,
      kind: notice,
      targetId: application.id,
      data: {
        amountKrw: by.amountOf?.(application),
        ...data?.(application, event),
      },
    }));
    await notifyAbout(tx, event, notices, by.now);
  }
  for (const application of applications) {
    const {id, userId, status} = application;
    if (arrives && awaitsAnswer(application) && !by.needsNoAnswer) {
      await notifyManagers(
        tx,
        event,
        {kind: 'new_application', actorId: userId},
        by.now,
      );
    }
    const change = {applicationId: id, eventId: event.id, status};
    tx.live.toUsers([userId], 'application:changed', change);
    tx.live.toStaff(event.businessId, 'application:changed', change);
  }
}

/**
 * Takes locked applications of one locked event through the step `kind`, and updates the rows
 * given. `by` has `now`, and may have `actorId`, `hostReason`, `needsNoAnswer`, and
 * `amountOf(application)`.
 */
export async function advance(tx, event, applications, kind, by) {
  const stray = applications.find(a => !STEPS[kind].from.includes(a.status));
  if (stray) {
    throw new Error(`"${kind}" cannot follow ${stray.status} (${stray.id})`);
  }
  const values = {
    eventId: event.id,
    now: by.now,
    actorId: by.actorId ?? null,
    hostReason: by.hostReason || null,
  };
  const changes = STEPS[kind].set?.(values, kind);
  for (const some of inBatches(applications)) {
    const before = some.map(application => ({...application}));
    some.forEach(application => Object.assign(application, changes));
    await tell(tx, event, some, kind, by);
    const step = {
      ...values,
      ids: some.map(({id}) => id),
      amounts: some.map(application => by.amountOf?.(application) ?? null),
    };
    const seats = await seatChanges(tx, event, before, some);
    if (seats) {
      const [counters] = await STORE[kind].withSeats(tx, {...step, ...seats});
      Object.assign(event, counters ?? refuseBecause('event_full'));
    } else {
      await STORE[kind].alone(tx, step);
    }
  }
}
