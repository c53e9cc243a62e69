import {sql} from 'kysely';
import {asJson} from '../db/json.js';
import {pageByTime} from '../http/paging.js';

/** Call it in the transaction of the action. `details` must name no person. */
export const record = ({db}, {details = {}, ...entry}) =>
  db
    .insertInto('auditEntries')
    .values({...entry, details: asJson(details)})
    .returning(['id', 'subjectId'])
    .executeTakeFirstOrThrow();

// Names are looked up when read, so that a deleted account leaves none here.
const subjectName = sql`case a.subject_type
  when 'user' then (select nickname from users where id = a.subject_id)
  when 'business' then (select name from businesses where id = a.subject_id)
  when 'operator' then (select name from operators where id = a.subject_id)
  when 'event' then (select title from events where id = a.subject_id)
  else a.details ->> 'title'
end`.as('subjectName');

export const auditPage = {
  view: 'audit',
  load: async ({db}, {query: {cursor}}) => ({
    page: await pageByTime(
      db
        .selectFrom('auditEntries as a')
        .leftJoin('operators as o', 'o.id', 'a.operatorId')
        .leftJoin('users as u', join =>
          join.on(sql`u.id = (a.details ->> 'userId')::uuid`),
        )
        .selectAll('a')
        .select(['o.name as operatorName', 'u.nickname', subjectName]),
      {cursor, by: ['a.at', 'a.id']},
    ),
  }),
};
