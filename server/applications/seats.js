// The counters on an event's row: for each gender, the seats taken and the seats held.
import {sql} from 'kysely';
import {hasTicket, holdsSeat} from '../../rules/application.js';
import {builtOnce} from '../db/builtOnce.js';
import {applicationSql} from './predicates.js';
import {refuseBecause} from './refusals.js';

/** Whether an event's row has a seat left for someone of this gender. */
export function hasSeatFor(event, gender) {
  const used = each => event[`${each}Approved`] + event[`${each}Held`];
  return (
    used('female') + used('male') < event.capacity &&
    used(gender) < (event[`${gender}Capacity`] ?? event.capacity)
  );
}

/** Gives out seats on `paper`, a copy of the event's row, saying each time if there was one. */
export const seatDealer =
  paper =>
  ({gender}) => {
    const hasSeat = hasSeatFor(paper, gender);
    paper[`${gender}Approved`] += Number(hasSeat);
    return hasSeat;
  };

/** Applies `seatChanges`, and gives the counters. It gives no row unless the result fits. */
export function moveSeats(db, slots) {
  const {eventId, femaleApproved, maleApproved, femaleHeld, maleHeld} = slots;
  const women = sql`female_approved + female_held + ${femaleApproved} + ${femaleHeld}`;
  const men = sql`male_approved + male_held + ${maleApproved} + ${maleHeld}`;
  return db
    .updateTable('events')
    .set({
      approvedCount: sql`approved_count + ${femaleApproved} + ${maleApproved}`,
      femaleApproved: sql`female_approved + ${femaleApproved}`,
      maleApproved: sql`male_approved + ${maleApproved}`,
      femaleHeld: sql`female_held + ${femaleHeld}`,
      maleHeld: sql`male_held + ${maleHeld}`,
    })
    .where('id', '=', eventId)
    .where(
      sql`${women} + ${men} <= capacity
        and ${women} <= coalesce(female_capacity, capacity)
        and ${men} <= coalesce(male_capacity, capacity)`,
    )
    .returning(['approvedCount', 'femaleApproved', 'maleApproved'])
    .returning(['femaleHeld', 'maleHeld']);
}

// A deleted account has no gender left, so its seat is whichever the counter holds
// beyond the women who are still known.
async function countErasedWomen({db}, event) {
  const {known} = await db
    .selectFrom('applications as a')
    .innerJoin('users as u', 'u.id', 'a.userId')
    .select(sql`count(*)`.as('known'))
    .where('a.eventId', '=', event.id)
    .where(applicationSql.hasTicket('a'))
    .where('u.gender', '=', 'female')
    .executeTakeFirstOrThrow();
  return event.femaleApproved - known;
}

async function seatsOf(tx, event, applications) {
  const count = (some, gender) =>
    some.filter(each => each.gender === gender).length;
  const seated = applications.filter(hasTicket);
  const holding = applications.filter(holdsSeat);
  const erased = count(seated, null);
  const femaleApproved =
    count(seated, 'female') +
    (erased && Math.min(erased, await countErasedWomen(tx, event)));
  return {
    femaleApproved,
    maleApproved: seated.length - femaleApproved,
    femaleHeld: count(holding, 'female'),
    maleHeld: count(holding, 'male'),
  };
}

/** What each counter gains when applications go from `before` to `after`, or null if none moves. */
export async function seatChanges(tx, event, before, after) {
  const had = await seatsOf(tx, event, before);
  const changes = Object.entries(await seatsOf(tx, event, after)).map(
    ([counter, seats]) => [counter, seats - had[counter]],
  );
  return changes.some(([, change]) => change !== 0)
    ? Object.fromEntries(changes)
    : null;
}

const storeSeats = builtOnce(moveSeats);

/** Counts a new application's hold, or refuses if its seat has gone. */
export async function holdSeat(tx, event, application) {
  const [counters] = await storeSeats(tx, {
    eventId: event.id,
    ...(await seatChanges(tx, event, [], [application])),
  });
  return counters ?? refuseBecause('event_full');
}
