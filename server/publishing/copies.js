// An event, its copies and theirs share a `seriesId`.
import {sql} from 'kysely';
import {fieldsOf} from '../../rules/eventColumns.js';
import {copyOnto, weeklyDays} from '../../rules/eventCopies.js';
import {earliestUnendedStart, lateProblem} from '../../rules/event.js';
import {koreaDay, toMs} from '../../rules/koreaTime.js';
import {anyOf} from '../db/anyOf.js';
import {hasEndedSql} from '../eventEnd.js';
import {loadEvents} from '../events/loadEvents.js';
import {findOwnEvent} from '../host/hostEvents.js';
import {invalidInput, notFound, refuse} from '../http/errors.js';
import {lockOwnEvent} from './changeSteps.js';
import {addEvents} from './createEvent.js';

/** The events of its series that start after it and can still be edited, soonest first. */
export const laterCopiesOf = ({db}, {id, startsAt}, now) =>
  db
    .selectFrom('events')
    .select(['id', 'startsAt'])
    .where(
      'seriesId',
      '=',
      sql`(select series_id from events where id = ${id})`,
    )
    .where('startsAt', '>', startsAt)
    .where('status', 'in', ['draft', 'open', 'closed'])
    .where(sql`not ${hasEndedSql(now)}`)
    .orderBy('startsAt')
    .orderBy('id')
    .execute();

export const listLaterCopies = async (ctx, call) => ({
  items: await laterCopiesOf(ctx, await findOwnEvent(ctx, call), call.now),
  nextCursor: null,
});

const seriesOf = row => row.seriesId ?? row.id;

function copiesOf(row, days, status) {
  if (row.hidden) {
    refuse(409, 'event_hidden', 'An event hidden by reports cannot be copied.');
  }
  return days.map(day => ({
    ...copyOnto(fieldsOf(row), day),
    status,
    seriesId: seriesOf(row),
  }));
}

async function addCopies(tx, call, copies) {
  await tx.db
    .updateTable('events')
    .set({seriesId: sql.ref('id')})
    .where('id', '=', anyOf(copies.map(copy => copy.seriesId)))
    .where('seriesId', 'is', null)
    .execute();
  const ids = copies.length > 0 ? await addEvents(tx, call, copies) : [];
  return {items: await loadEvents(tx, call, ids)};
}

export async function copyToDays(tx, call) {
  const {body, now} = call;
  const copies = copiesOf(await lockOwnEvent(tx, call), body.days, body.status);
  const late = copies.findIndex(copy => lateProblem(copy, now));
  if (late >= 0) {
    invalidInput(
      `days.${late}`,
      'past',
      `(${body.days[late]}) is too late to take applications`,
    );
  }
  return addCopies(tx, call, copies);
}

// In the order in which an edit locks later copies.
async function lockOriginals({db}, {viewer, body}) {
  const rows = await db
    .selectFrom('events')
    .selectAll()
    .where('id', '=', anyOf(body.eventIds))
    .where('businessId', '=', viewer.businessId)
    .orderBy('startsAt')
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  return rows.length === body.eventIds.length ? rows : notFound('event');
}

const standsFor = (row, copy) =>
  seriesOf(row) === copy.seriesId
    ? koreaDay(row.startsAt) === koreaDay(copy.startsAt)
    : row.title === copy.title && toMs(row.startsAt) === toMs(copy.startsAt);

/** Repeats events weekly. A date that has passed or already has its event, even cancelled, is left out. */
export async function copyWeekly(tx, call) {
  const {viewer, body, now} = call;
  const wanted = (await lockOriginals(tx, call)).flatMap(row =>
    copiesOf(row, weeklyDays(koreaDay(row.startsAt), body.weeks), body.status),
  );
  const existing = await tx.db
    .selectFrom('events')
    .select(['id', 'seriesId', 'title', 'startsAt'])
    .where('businessId', '=', viewer.businessId)
    .where('startsAt', '>', earliestUnendedStart(now))
    .execute();
  return addCopies(
    tx,
    call,
    wanted.filter(
      copy =>
        !lateProblem(copy, now) && !existing.some(row => standsFor(row, copy)),
    ),
  );
}
