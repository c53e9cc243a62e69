// Everyone who needs an answer, across a business's events, most urgent first.
import {sql} from 'kysely';
import {answerDueAt} from '../../rules/application.js';
import {instant, whole} from '../../rules/fields.js';
import {anyOfPlannedOnce} from '../db/anyOf.js';
import {isUpcomingSql} from '../eventEnd.js';
import {PAGE_SIZE, cursorReader, toPage} from '../http/paging.js';
import {applicantRows, toApplicant, withRecord} from './applicants.js';
import {NEEDS_ANSWER} from './counts.js';
import {loadHostEvents} from './hostEvents.js';

const DEADLINE = sql`least(e.answer_by, a.wait_until)`;
const readCursor = cursorReader(instant, whole(0, Number.MAX_SAFE_INTEGER));

const inLine = ({db}, {viewer, now}) =>
  db
    .selectFrom('events as e')
    .innerJoin('applications as a', 'a.eventId', 'e.id')
    .select(['a.id', 'a.seq', 'a.eventId', DEADLINE.as('deadline')])
    .select(['e.answerBy', 'e.applyUntil', 'e.endsAt'])
    .select(['a.reviewSince', 'a.waitUntil'])
    .where('e.businessId', '=', viewer.businessId)
    .where(isUpcomingSql(now, 'e'))
    .where(NEEDS_ANSWER)
    .orderBy('deadline')
    .orderBy('a.seq');

const dueAtOf = row => answerDueAt(row, row.reviewSince, row.waitUntil);

export async function summariseQueue(ctx, call) {
  const first = await inLine(ctx, call)
    .select(sql`count(*) over ()`.as('total'))
    .limit(1)
    .executeTakeFirst();
  return first
    ? {pendingCount: first.total, firstDueAt: dueAtOf(first)}
    : {pendingCount: 0, firstDueAt: null};
}

/** A page of applicants, and beside it their `events` with the seats as they stand. */
export async function listQueue(ctx, call) {
  const after = readCursor(call.query.cursor);
  const places = await inLine(ctx, call)
    .$if(after !== null, rest =>
      rest.where(
        sql`(${DEADLINE}, a.seq) > (${new Date(after[0])}, ${after[1]})`,
      ),
    )
    .limit(PAGE_SIZE + 1)
    .execute();
  const {items, nextCursor} = toPage(places, row => [row.deadline, row.seq]);
  const rows = await applicantRows(ctx.db)
    .$call(withRecord)
    .where('a.id', '=', anyOfPlannedOnce(items.map(({id}) => id)))
    .execute();
  const eventIds = [...new Set(items.map(({eventId}) => eventId))];
  return {
    items: items.map(place => ({
      ...toApplicant(rows.find(({id}) => id === place.id)),
      dueAt: dueAtOf(place),
    })),
    nextCursor,
    events: await loadHostEvents(ctx, call, eventIds),
  };
}
