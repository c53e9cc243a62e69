// What an edit owes the people who have applied. The event is locked for its terms.
import {sql} from 'kysely';
import {cancelProblem} from '../../rules/application.js';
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

// Judging a festival's applicants one by one would hold up every other request.
async function judgeInGroups({db}, edit) {
  const {rows} = await sql`
    select agreed ->> 'endsAt' as agreed_end, ${applicationSql.hasTicket('a')} as has_ticket,
      json_agg(json_build_object('id', id, 'userId', user_id, 'status', status,
        'checkedInAt', checked_in_at, 'waitUntil', wait_until)) as applicants
    from applications a
    where event_id = ${edit.after.id} and ${applicationSql.isActive('a')}
    group by agreed_end, has_ticket`.execute(db);
  return rows.map(group => ({...group, ...changesFor(edit, group)}));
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
  const groups = await judgeInGroups(tx, edit);
  if (groups.length > 0 && givesTooLittleNotice(before, after, call.now)) {
    refuse(
      409,
      'start_too_soon',
      'With applicants, a start cannot be brought forward to less than 24 hours from now.',
      {field: 'startsAt'},
    );
  }
  const notices = groups
    .filter(({changes}) => changes.length > 0)
    .flatMap(({applicants, changes, isMove}) =>
      applicants.map(applicant => ({
        userId: applicant.userId,
        kind: 'event_changed',
        targetId: after.id,
        data: {
          changes,
          refundOffered: isMove && !cancelProblem(applicant, after, call.now),
        },
      })),
    );
  for (const some of inBatches(notices)) {
    await notifyAbout(tx, after, some, call.now);
  }
  const movedIds = groups
    .filter(({isMove}) => isMove)
    .flatMap(({applicants}) => applicants.map(({id}) => id));
  return movedIds.length > 0 ? offerFullRefund(tx, after, movedIds, call) : {};
}
