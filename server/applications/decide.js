import {answerDueAt, awaitsAnswer} from '../../rules/application.js';
import {anyOf} from '../db/anyOf.js';
import {requireOwn} from '../staff/ownership.js';
import {endApplications} from './end.js';
import {lockApplications, lockEvent, lockHostedApplication} from './locks.js';
import {advance} from './machine.js';
import {applicationSql} from './predicates.js';
import {refuseBecause} from './refusals.js';
import {seatDealer} from './seats.js';

const byHost = ({viewer, now, body}) => ({
  actorId: viewer.id,
  now,
  hostReason: body?.reason,
});

function answerProblem(event, application, now) {
  if (!application) {
    return 'not_found';
  }
  if (!awaitsAnswer(application)) {
    return 'not_in_review';
  }
  return now <
    answerDueAt(event, application.reviewSince, application.waitUntil)
    ? null
    : 'answer_overdue';
}

/** Answers locked applications in order. `problems` has a code or null for each. */
async function answer(tx, call, event, applications, decision) {
  const dealSeat = seatDealer({...event});
  const problems = applications.map(
    application =>
      answerProblem(event, application, call.now) ??
      (decision === 'reject' || dealSeat(application) ? null : 'event_full'),
  );
  const answered = applications.filter((_, index) => !problems[index]);
  const by = byHost(call);
  if (decision === 'reject') {
    const owed = await endApplications(tx, event, answered, 'declined', by);
    return {problems, ...owed};
  }
  await advance(tx, event, answered, 'approved', by);
  return {problems, refundIds: []};
}

export const decideOne = decision => async (tx, call) => {
  const {event, application} = await lockHostedApplication(
    tx,
    call.viewer,
    call.params.id,
    'seats',
  );
  const {problems, refundIds} = await answer(
    tx,
    call,
    event,
    [application],
    decision,
  );
  if (problems[0]) {
    refuseBecause(problems[0], {applicationStatus: application.status});
  }
  return {refundIds};
};

async function lockHostedEvent(tx, {viewer, params}) {
  const event = await lockEvent(tx, params.id, 'seats');
  return requireOwn(viewer, event, 'event');
}

/** Seats go in the order of `applicationIds`. */
export async function decideMany(tx, call) {
  const ids = [...new Set(call.body.applicationIds)];
  const event = await lockHostedEvent(tx, call);
  const found = await lockApplications(tx, event, query =>
    query.where('a.id', '=', anyOf(ids)),
  );
  const applications = ids.map(id => found.find(row => row.id === id));
  const {problems, refundIds} = await answer(
    tx,
    call,
    event,
    applications,
    call.body.decision,
  );
  const results = ids.map((applicationId, index) => ({
    applicationId,
    ok: !problems[index],
    code: problems[index] ?? undefined,
    status: applications[index]?.status,
  }));
  return {results, refundIds};
}

export async function declineRest(tx, call) {
  const event = await lockHostedEvent(tx, call);
  const waiting = await lockApplications(tx, event, query =>
    query.where(applicationSql.awaitsAnswer('a')),
  );
  const count = waiting.length;
  if ((call.body?.expectedCount ?? count) !== count) {
    refuseBecause('applicants_changed', {count});
  }
  const by = byHost(call);
  const owed = await endApplications(tx, event, waiting, 'declined', by);
  return {declinedCount: count, ...owed};
}
