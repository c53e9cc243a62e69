import {isUnpaid} from '../../rules/application.js';
import {eligibility} from '../../rules/eligibility.js';
import {lockAsApplicant} from './apply.js';
import {refuseBecause} from './refusals.js';

const ownAlert = (query, {viewer, params}) =>
  query.where('eventId', '=', params.id).where('userId', '=', viewer.id);

export async function readSeatAlert({db}, call) {
  const alerts = db.selectFrom('seatAlerts').select('userId');
  return {subscribed: Boolean(await ownAlert(alerts, call).executeTakeFirst())};
}

export async function askForSeatAlert(tx, call) {
  const {viewer, now, params} = call;
  // The seat lock, so that a seat cannot open unseen between this check and the insert.
  const {event} = await lockAsApplicant(tx, call, params.id, () => 'seats');
  // Someone who has yet to pay is kept out by full seats too.
  const problem = eligibility(
    isUnpaid(event.myApplication) ? {...event, myApplication: null} : event,
    viewer,
    now,
  );
  if (problem !== 'event_full') {
    refuseBecause(problem ?? 'seats_available');
  }
  await tx.db
    .insertInto('seatAlerts')
    .values({eventId: event.id, userId: viewer.id})
    .onConflict(conflict => conflict.doNothing())
    .execute();
  return {subscribed: true};
}

export async function dropSeatAlert({db}, call) {
  await ownAlert(db.deleteFrom('seatAlerts'), call).execute();
  return {subscribed: false};
}
