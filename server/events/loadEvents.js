import {sql} from 'kysely';
import {notFound} from '../http/errors.js';
import {EVENT_COLUMNS, joinEvent, toEvent} from './eventRows.js';

/**
 * Events as `viewer` sees them, in the order of `ids`, in one query that also works
 * inside a transaction. The caller decides which events the viewer may see.
 */
export async function loadEvents({db}, {viewer, now}, ids) {
  const {rows} = await sql`
    select ${sql.raw(EVENT_COLUMNS)},
      case when mine.status = 'approved' or v.business_id = e.business_id
        then e.address end as address
    from users v
    cross join unnest(${ids}::uuid[]) with ordinality as wanted (id, place)
    ${sql.raw(joinEvent('wanted.id'))}
    where v.id = ${viewer.id} and e.id is not null
    order by wanted.place
  `.execute(db);
  return rows.map(row => toEvent(row, now));
}

export async function loadEvent(ctx, call, id) {
  const [event] = await loadEvents(ctx, call, [id]);
  return event ?? notFound('event');
}
