import {lateProblem} from '../../rules/event.js';
import {fieldsOf} from '../../rules/eventColumns.js';
import {carriedEdit} from '../../rules/eventCopies.js';
import {
  changesField,
  changesTerms,
  followingDeadlines,
  rewordsVenue,
} from '../../rules/eventEdits.js';
import {movesPin} from '../../rules/eventPlace.js';
import {GENDERS} from '../../rules/fields.js';
import {toMs} from '../../rules/koreaTime.js';
import {fillOpenSeats} from '../applications/waitingList.js';
import {undoEarlyCheckIns} from '../checkins/undo.js';
import {announceNewDates} from '../following/newDates.js';
import {Refusal, invalidInput, refuse} from '../http/errors.js';
import {requireOwnPhotos} from '../photos/photos.js';
import {
  checkedEvent,
  refuseProblem,
  requireGatewayForFees,
} from './checkEvent.js';
import {laterCopiesOf} from './copies.js';
import {toColumns} from './eventColumns.js';
import {loadHostEvent} from '../host/hostEvents.js';
import {
  announceChange,
  lockOwnEvent,
  refuseGrownStake,
  refuseIfOver,
} from './changeSteps.js';
import {placeOf} from './place.js';
import {tellApplicants} from './tellApplicants.js';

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
  // A deadline that had passed already may follow a delayed start, or go back to the start to let
  // walk-ins apply. Any other would decline everyone.
  const declinesNobody =
    toMs(before.answerBy) <= now &&
    [followingDeadlines(before, after).answerBy, after.startsAt].some(
      harmless => toMs(harmless) === toMs(after.answerBy),
    );
  const past = [
    'startsAt',
    'endsAt',
    ...(declinesNobody ? [] : ['answerBy']),
  ].find(field => changes(field) && toMs(after[field]) <= now);
  if (past && before.status !== 'draft') {
    invalidInput(past, 'past', 'has already passed');
  }
}

function checkedEdit(tx, row, changes, now) {
  const before = fieldsOf(row);
  checkStatus(before.status, changes.status ?? before.status);
  const after = checkedEvent(
    {
      ...before,
      ...followingDeadlines(before, {...before, ...changes}),
      ...changes,
      ...placeOf(changes, before),
    },
    before,
  );
  checkSeats(row, after);
  if (after.status !== 'draft') {
    checkTimes(before, after, now);
  }
  if (
    after.status === 'open' &&
    (before.status !== 'open' || changesTerms(before, after))
  ) {
    requireGatewayForFees(tx, after);
  }
  return {before, after};
}

/** Edits one locked event. Gives its fields `before` and `after`, and what is at stake. */
async function applyEdit(tx, row, changes, call) {
  const {venueReworded} = call.body;
  const {before, after} = checkedEdit(
    tx,
    row,
    {...changes, venueReworded},
    call.now,
  );
  const differs = field => changesField(before, after, field);
  // Only the host can tell these from a move. Unless they do, it is one: that is safe for guests.
  const seemsMoved =
    !venueReworded && (rewordsVenue(before, after) || movesPin(before, after));
  const venueMoved = seemsMoved || differs('district');
  const updated = await tx.db
    .updateTable('events')
    .set({
      ...toColumns(after),
      version: row.version + 1,
      termsVersion:
        row.termsVersion + Number(venueMoved || changesTerms(before, after)),
    })
    .where('id', '=', row.id)
    .returningAll()
    .executeTakeFirst();
  if (differs('startsAt')) {
    await undoEarlyCheckIns(tx, call, updated);
  }
  const stake = await tellApplicants(
    tx,
    {before, after: updated, venueMoved},
    call,
  );
  await fillOpenSeats(tx, updated, call.now);
  await announceChange(tx, updated);
  const mayBeRewording =
    seemsMoved && !['startsAt', 'type', 'district'].some(differs);
  return {before, after: fieldsOf(updated), mayBeRewording, ...stake};
}

async function carryEdit(tx, {before, after}, {id}, call) {
  const row = await lockOwnEvent(tx, {...call, params: {id}});
  try {
    refuseIfOver(row, call.now);
    return await applyEdit(
      tx,
      row,
      carriedEdit(before, after, fieldsOf(row)),
      call,
    );
  } catch (error) {
    if (error instanceof Refusal) {
      error.body.copy = {id, startsAt: row.startsAt};
    }
    throw error;
  }
}

/** Makes any offer of a refund first and asks afterwards, since a refusal rolls it back. */
export async function editEvent(tx, call) {
  const {viewer, body, now} = call;
  const row = await lockOwnEvent(tx, call);
  refuseIfOver(row, now);
  if (body.version !== undefined && body.version !== row.version) {
    refuse(409, 'stale_version', 'Someone else has changed this event.', {
      version: row.version,
    });
  }
  await requireOwnPhotos(tx, viewer.businessId, body.photoIds ?? []);
  const copies = body.laterCopies ? await laterCopiesOf(tx, row, now) : [];
  const edits = [await applyEdit(tx, row, body, call)];
  for (const copy of copies) {
    edits.push(await carryEdit(tx, edits[0], copy, call));
  }
  const total = name => edits.reduce((sum, edit) => sum + (edit[name] ?? 0), 0);
  refuseGrownStake(
    body.expectedStake,
    {applicantCount: total('applicantCount'), totalKrw: total('totalKrw')},
    {
      cannotCancelCount: total('cannotCancelCount'),
      mayBeRewording: edits.some(edit => edit.mayBeRewording),
    },
  );
  if (row.status === 'draft' && body.status === 'open') {
    await announceNewDates(
      tx,
      viewer.businessId,
      [{...edits[0].after, id: row.id}],
      now,
    );
  }
  return loadHostEvent(tx, call, row.id);
}
