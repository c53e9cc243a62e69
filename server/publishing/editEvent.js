import {lateProblem} from '../../rules/event.js';
import {fieldsOf} from '../../rules/eventColumns.js';
import {
  changesField,
  changesTerms,
  followingDeadlines,
  givesTooLittleNotice,
  movesOf,
} from '../../rules/eventEdits.js';
import {GENDERS} from '../../rules/fields.js';
import {toMs} from '../../rules/koreaTime.js';
import {offerFullRefund} from '../applications/eventChanges.js';
import {fillOpenSeats} from '../applications/waitingList.js';
import {undoEarlyCheckIns} from '../checkins/undo.js';
import {invalidInput, refuse} from '../http/errors.js';
import {requireOwnPhotos} from '../photos/photos.js';
import {
  checkedEvent,
  refuseProblem,
  requireGatewayForFees,
} from './checkEvent.js';
import {toColumns} from './eventColumns.js';
import {loadHostEvent} from '../host/hostEvents.js';
import {
  announceChange,
  lockOwnEvent,
  refuseGrownStake,
  refuseIfOver,
} from './changeSteps.js';
import {placeOf} from './place.js';

const NEXT_STATUS = {draft: 'open', open: 'closed', closed: 'open'};

function checkStatus(from, to) {
  if (to !== from && to !== NEXT_STATUS[from]) {
    refuse(409, 'bad_status_move', `An event cannot go from ${from} to ${to}.`);
  }
}

function checkSeats(row, after) {
  const shares = [
    [
      'capacity',
      after.capacity,
      row.approvedCount + row.femaleHeld + row.maleHeld,
    ],
    ...GENDERS.map(gender => [
      `genders.${gender}.capacity`,
      after.genders[gender]?.capacity,
      row[`${gender}Approved`] + row[`${gender}Held`],
    ]),
  ];
  for (const [field, seats, approvedCount] of shares) {
    if (seats < approvedCount) {
      refuse(
        409,
        'below_approved',
        `${field} cannot be less than the ${approvedCount} seats already taken or held.`,
        {field, approvedCount},
      );
    }
  }
}

/** An edit may not put a published event, or its open applications, into the past. */
function checkTimes(before, after, now) {
  const changes = field => changesField(before, after, field);
  const opens = after.status === 'open' && before.status !== 'open';
  const wasTaking = toMs(before.applyUntil) > now;
  if (opens || (wasTaking && ['startsAt', 'answerBy'].some(changes))) {
    refuseProblem(lateProblem(after, now));
  }
  for (const field of ['startsAt', 'endsAt']) {
    if (
      before.status !== 'draft' &&
      changes(field) &&
      toMs(after[field]) <= now
    ) {
      invalidInput(field, 'past', 'has already passed');
    }
  }
}

/** Makes the offer first and asks afterwards, since a refusal rolls it back. */
async function moveApplicants(tx, {before, after, moves}, call) {
  const {viewer, body, now} = call;
  if (moves.start) {
    await undoEarlyCheckIns(tx, call, after);
  }
  const {cannotCancelCount, ...stake} = await offerFullRefund(tx, after, {
    actorId: viewer.id,
    now,
  });
  if (stake.applicantCount > 0 && givesTooLittleNotice(before, after, now)) {
    refuse(
      409,
      'start_too_soon',
      'With applicants, a start cannot be brought forward to less than 24 hours from now.',
      {field: 'startsAt'},
    );
  }
  refuseGrownStake(body.expectedStake, stake, {
    cannotCancelCount,
    mayBeRewording: !moves.start && !moves.place,
  });
}

/** New words for the venue count as a move unless the host says otherwise: that is safe for guests. */
export async function editEvent(tx, call) {
  const {viewer, body, now} = call;
  const row = await lockOwnEvent(tx, call);
  refuseIfOver(row, now);
  if (body.version !== undefined && body.version !== row.version) {
    refuse(409, 'stale_version', 'Someone else has changed this event.', {
      version: row.version,
    });
  }
  const before = fieldsOf(row);
  checkStatus(before.status, body.status ?? before.status);
  const after = checkedEvent({
    ...before,
    ...followingDeadlines(before, {...before, ...body}),
    ...body,
    ...placeOf(body, before),
  });
  checkSeats(row, after);
  if (after.status !== 'draft') {
    checkTimes(before, after, now);
  }
  const newTerms = changesTerms(before, after);
  if (after.status === 'open' && (newTerms || before.status !== 'open')) {
    requireGatewayForFees(tx, after);
  }
  await requireOwnPhotos(tx, viewer.businessId, body.photoIds ?? []);

  const moves = movesOf(before, after);
  const moved =
    moves.start || moves.place || (moves.venueWords && !body.venueReworded);
  const updated = await tx.db
    .updateTable('events')
    .set({
      ...toColumns(after),
      version: row.version + 1,
      termsVersion: row.termsVersion + Number(moved || newTerms),
    })
    .where('id', '=', row.id)
    .returningAll()
    .executeTakeFirst();
  if (moved) {
    await moveApplicants(tx, {before, after: updated, moves}, call);
  }
  await fillOpenSeats(tx, updated, now);
  await announceChange(tx, updated);
  return loadHostEvent(tx, call, row.id);
}
