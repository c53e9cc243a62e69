// Every change of an application passes through `advance`, which keeps its status,
// the seat counters, the audit trail, notifications and live events in one transaction.
import {sql} from 'kysely';
import {awaitsAnswer} from '../../rules/application.js';
import {anyOf} from '../db/anyOf.js';
import {inBatches} from '../db/batches.js';
import {builtOnce, variantsOf} from '../db/builtOnce.js';
import {notifyAbout, notifyManagers} from './notices.js';
import {moveSeats} from './seats.js';
import {STEPS} from './steps.js';

const STORE = variantsOf(STEPS, ({set, derive, records}, kind) =>
  builtOnce((db, slots) => {
    const {ids, amounts, actorId, now} = slots;
    // The amount belongs to the first line.
    const lines = (records ?? [kind]).map(
      (line, index) => sql`
        select unnest(${ids}::uuid[]), unnest(${index === 0 ? amounts : null}::integer[]),
          ${sql.lit(line)}, ${actorId}::uuid, ${now}::timestamptz`,
    );
    const audit = db
      .insertInto('applicationSteps')
      .columns(['applicationId', 'amountKrw', 'kind', 'actorId', 'at'])
      .expression(sql.join(lines, sql` union all `));
    return set
      ? db
          .with('audited', () => audit)
          .updateTable('applications')
          .set({...set(slots, kind), ...derive?.(slots)})
          .where('id', '=', anyOf(ids))
      : audit;
  }),
);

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
  const before = applications.map(application => ({...application}));
  for (const some of inBatches(applications)) {
    some.forEach(application => Object.assign(application, changes));
    await tell(tx, event, some, kind, by);
  }
  // As late as can be, because other bookings queue behind this until the commit.
  await moveSeats(tx, event, before, applications);
  for (const some of inBatches(applications)) {
    await STORE[kind](tx, {
      ...values,
      ids: some.map(({id}) => id),
      amounts: some.map(application => by.amountOf?.(application) ?? null),
    });
  }
}
