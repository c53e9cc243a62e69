import {id, instant, whole} from '../../rules/fields.js';
import {cursorReader, toPage} from '../http/paging.js';
import {
  allOf,
  hasType,
  isOffered,
  matchesWords,
  opaquely,
  passesSwitches,
  startsAfter,
  startsBefore,
} from './conditions.js';
import {earliest, earliestOfEach, ROWS_WANTED} from './earliest.js';
import {EVENT_COLUMNS, joinEvent, toEvent} from './eventRows.js';
import {readFilter} from './filter.js';
import {LAST_BAND, nearestFirst} from './nearMe.js';
import {selectForViewer} from './statement.js';

const readCursor = cursorReader(instant, id);
const readNearCursor = cursorReader(instant, id, whole(0, LAST_BAND));

function soonestFirst(bind, {regions, districts}, where) {
  const runs = Object.entries({region: regions, district: districts})
    .filter(([, ids]) => ids.length > 0)
    .map(([column, ids]) => earliestOfEach(column, bind(ids, 'text[]'), where));
  const found = runs.join(' union all ') || earliest(where);
  return `select * from (${found}) found order by starts_at, id limit ${ROWS_WANTED}`;
}

function selectPage(bind, filter, cursor, now) {
  const before = startsBefore(bind, filter);
  const rest = allOf(
    hasType(bind, filter),
    passesSwitches(filter),
    isOffered(bind, now),
    matchesWords(bind, filter),
  );
  const where = (resumeAt, inBand) =>
    allOf(startsAfter(bind, filter, resumeAt), before, opaquely(inBand, rest));
  if (!filter.position) {
    return soonestFirst(bind, filter, where(cursor));
  }
  const firstBand = cursor?.[2] ?? 0;
  return nearestFirst(bind, filter.position, firstBand, (band, inBand) =>
    where(band === firstBand ? cursor : null, inBand),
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
