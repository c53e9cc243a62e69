import {id, instant, whole} from '../../rules/fields.js';
import {cursorReader, toPage} from '../http/paging.js';
import {
  allOf,
  hasType,
  isOffered,
  matchesWords,
  passesSwitches,
  startsBefore,
} from './conditions.js';
import {earliest, earliestOfEach, ROWS_WANTED} from './earliest.js';
import {EVENT_COLUMNS, joinEvent, toEvent} from './eventRows.js';
import {readFilter} from './filter.js';
import {LAST_BAND, nearestFirst} from './nearMe.js';
import {selectForViewer} from './statement.js';

const LOWEST_ID = '00000000-0000-0000-0000-000000000000';

const readCursor = cursorReader(instant, id);
const readNearCursor = cursorReader(instant, id, whole(0, LAST_BAND));

/** Listings from the first day wanted, or from just after the cursor if that is later. */
function startsAfter(bind, {from}, cursor) {
  const [startsAt, lastId] =
    cursor && (!from || new Date(cursor[0]) >= from)
      ? [new Date(cursor[0]), cursor[1]]
      : [from ?? '-infinity', LOWEST_ID];
  return `(l.starts_at, l.id) > (${bind(startsAt, 'timestamptz')}, ${bind(lastId, 'uuid')})`;
}

function soonestFirst(bind, {regions, districts}, where) {
  const runs = Object.entries({region: regions, district: districts})
    .filter(([, ids]) => ids.length > 0)
    .map(([column, ids]) => earliestOfEach(column, bind(ids, 'text[]'), where));
  return runs.length === 0
    ? earliest(where)
    : `${runs.join(' union all ')} order by starts_at, id limit ${ROWS_WANTED}`;
}

function selectPage(bind, filter, cursor, now) {
  const rest = allOf(
    hasType(bind, filter),
    passesSwitches(filter),
    isOffered(bind, now),
    matchesWords(bind, filter),
  );
  // As one opaque test these cannot lower the planner's estimate so far that it
  // prefers sorting every match to reading an index in order and stopping early.
  const wanted = `${startsBefore(bind, filter)} and coalesce(${rest}, false)`;
  const resumed = allOf(startsAfter(bind, filter, cursor), wanted);
  if (!filter.position) {
    return soonestFirst(bind, filter, resumed);
  }
  const firstBand = cursor?.[2] ?? 0;
  return nearestFirst(bind, filter.position, firstBand, band =>
    band === firstBand ? resumed : allOf(startsAfter(bind, filter), wanted),
  );
}

/** A page of the events that `query` finds, and the sign-in check, in one statement. */
export async function listEvents(ctx, {sessionId, now, query}) {
  const filter = readFilter(query, now);
  const near = filter.position !== null;
  const cursor = (near ? readNearCursor : readCursor)(query.cursor);
  const rows = await selectForViewer(
    ctx,
    sessionId,
    bind => `
      select ${near ? 'page.band as "distanceBand",' : ''} ${EVENT_COLUMNS}
      from v left join lateral (${selectPage(bind, filter, cursor, now)}) page on true
      ${joinEvent('page.id')}
      order by ${near ? 'page.band,' : ''} page.starts_at, page.id`,
  );
  return toPage(
    rows.filter(row => row.id).map(row => toEvent(row, now)),
    event => [event.startsAt, event.id, ...(near ? [event.distanceBand] : [])],
  );
}
