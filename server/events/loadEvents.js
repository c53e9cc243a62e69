import {sql} from 'kysely';
import {forAnyValue} from '../db/forAnyValue.js';
import {notFound} from '../http/errors.js';
import {EVENT_COLUMNS, MY_APPLICATION, toEvent} from './eventRows.js';

/**
 * Events as `viewer` sees them, in the order of `ids`, in one query that also works
 * inside a transaction. The caller decides which events the viewer may see.
 */
export async function loadEvents({db}, {viewer, now}, ids) {
  const {rows} = await sql`
    select ${sql.raw(EVENT_COLUMNS)}, v.gender as viewer_gender, mine.my_application,
      case when mine.status = 'approved' or v.business_id = e.business_id
        then e.address end as address
    from users v
    cross join unnest(${forAnyValue(ids, 'uuid[]')}) with ordinality as wanted (id, place)
    join events e on e.id = wanted.id
    join businesses b on b.id = e.business_id
    left join lateral (
      select a.status, ${sql.raw(MY_APPLICATION)} as my_application from applications a
      where a.user_id = v.id and a.event_id = e.id order by a.seq desc limit 1
    ) mine on true
    where v.id = ${viewer.id}
    order by wanted.place
  `.execute(db);
  return rows.map(row => toEvent(row, now));
}

export async function loadEvent(ctx, call, id) {
  const [event] = await loadEvents(ctx, call, [id]);
  return event ?? notFound('event');
}
