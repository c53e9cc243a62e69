import {sql} from 'kysely';
import {whole} from '../../rules/fields.js';
import {cursorReader, PAGE_SIZE, toPage} from '../http/paging.js';
import {loadDoorEvent} from './doorEvents.js';

const readCursor = cursorReader(whole(0, Number.MAX_SAFE_INTEGER));

const person = table => sql`case when ${sql.ref(`${table}.id`)} is not null then
  json_build_object('id', ${sql.ref(`${table}.id`)}, 'nickname', ${sql.ref(`${table}.nickname`)})
end`;

export async function listScans(ctx, call) {
  const event = await loadDoorEvent(ctx, call);
  const position = readCursor(call.query.cursor);
  const rows = await ctx.db
    .selectFrom('doorLog as l')
    .innerJoin('users as s', 's.id', 'l.staffId')
    .leftJoin('applications as a', 'a.id', 'l.applicationId')
    .leftJoin('users as u', 'u.id', 'a.userId')
    .select(['l.id', 'l.result', 'l.method', 'l.offline', 'l.happenedAt'])
    .select('a.guestNumber')
    .select([person('u').as('guest'), person('s').as('staff')])
    .where('l.eventId', '=', event.id)
    .$if(position !== null, query => query.where('l.id', '<', position[0]))
    .orderBy('l.id', 'desc')
    .limit(PAGE_SIZE + 1)
    .execute();
  return toPage(rows, row => [row.id]);
}
