// What an edit owes the people who have applied. The event is locked for its terms.
import {sql} from 'kysely';
import {cancelProblem, hasTicket} from '../../rules/application.js';
import {changesFor, givesTooLittleNotice} from '../../rules/eventEdits.js';
import {refundableKrw} from '../../rules/refund.js';
import {lockApplications} from '../applications/locks.js';
import {advance} from '../applications/machine.js';
import {withPayments} from '../applications/money.js';
import {notifyAbout} from '../applications/notices.js';
import {applicationSql} from '../applications/predicates.js';
import {anyOf} from '../db/anyOf.js';
import {inBatches} from '../db/batches.js';
import {refuse} from '../http/errors.js';

const IS_ACTIVE = applicationSql.isActive('a');

async function judgeApplicants({db}, edit) {
  const applicants = await db
    .selectFrom('applications as a')
    .select([
      'id',
      'userId',
      'status',
      'checkedInAt',
      'waitUntil',
      sql`agreed ->> 'endsAt'`.as('agreedEnd'),
    ])
    .where('eventId', '=', edit.after.id)
    .where(IS_ACTIVE)
    .execute();
  return applicants.map(applicant => ({
    ...applicant,
    ...changesFor(edit, {
      agreedEnd: applicant.agreedEnd,
      hasTicket: hasTicket(applicant),
    }),
  }));
}

/** A move does not reopen cancelling, so `totalKrw` leaves out those for whom it has closed. */
async function offerFullRefund(tx, event, ids, {viewer, now}) {
  const moved = await lockApplications(tx, event, query =>
    query.where('a.id', '=', anyOf(ids)),
  );
  await advance(tx, event, moved, 'refund_offered', {actorId: viewer.id, now});
  // Whoever stays has been told, so the next edit is judged against this one.
  await sql`
    update applications a set agreed = agreed_to(e) from events e
    where e.id = a.event_id and a.id = ${anyOf(ids)}
  `.execute(tx.db);
  const mayCancel = await withPayments(
    tx,
    moved.filter(application => !cancelProblem(application, event, now)),
  );
  return {
    applicantCount: moved.length,
    cannotCancelCount: moved.length - mayCancel.length,
    totalKrw: mayCancel.reduce(
      (sum, {payment}) => sum + refundableKrw(payment),
      0,
    ),
  };
}

/** `edit` is `{before, after, venueMoved}`, with `after` the stored row. Gives what is at stake. */
export async function tellApplicants(tx, edit, call) {
  const {before, after} = edit;
  const applicants = await judgeApplicants(tx, edit);
  if (applicants.length > 0 && givesTooLittleNotice(before, after, call.now)) {
    refuse(
      409,
      'start_too_soon',
      'With applicants, a start cannot be brought forward to less than 24 hours from now.',
      {field: 'startsAt'},
    );
  }
  const notices = applicants
    .filter(({changes}) => changes.length > 0)
    .map(({userId, changes, isMove, ...application}) => ({
      userId,
      kind: 'event_changed',
      targetId: after.id,
      data: {
        changes,
        refundOffered: isMove && !cancelProblem(application, after, call.now),
      },
    }));
  for (const some of inBatches(notices)) {
    await notifyAbout(tx, after, some, call.now);
  }
  const movedIds = applicants.filter(({isMove}) => isMove).map(({id}) => id);
  return movedIds.length > 0 ? offerFullRefund(tx, after, movedIds, call) : {};
}
