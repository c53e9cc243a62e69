// A ban stops someone applying, paying or being seated by a waiting list. It ends no application.
import {sql} from 'kysely';
import {notFound} from '../http/errors.js';
import {pageByTime} from '../http/paging.js';

/** A SQL condition. Each argument is a value or a SQL expression. */
export const isBanned = (businessId, userId) => sql`exists (
  select from bans where bans.business_id = ${businessId} and bans.user_id = ${userId})`;

/** Only someone who has applied, so that a ban cannot be used to look a stranger up. */
export async function ban({db}, {viewer, params, body, now}) {
  // The lock keeps a deletion of the account from missing the new row.
  const applicant = await db
    .selectFrom('users as u')
    .innerJoin('applications as a', 'a.userId', 'u.id')
    .innerJoin('events as e', 'e.id', 'a.eventId')
    .select(['a.userId', 'e.businessId'])
    .where('u.id', '=', params.userId)
    .where('u.deletedAt', 'is', null)
    .where('e.businessId', '=', viewer.businessId)
    .limit(1)
    .forShare('u')
    .executeTakeFirst();
  const reason = body?.reason || null;
  await db
    .insertInto('bans')
    .values({...(applicant ?? notFound('applicant')), reason, createdAt: now})
    .onConflict(again =>
      again
        .columns(['userId', 'businessId'])
        .doUpdateSet({reason: sql`coalesce(excluded.reason, bans.reason)`}),
    )
    .execute();
}

export const listBans = ({db}, {viewer, query}) =>
  pageByTime(
    db
      .selectFrom('bans')
      .innerJoin('users as u', 'u.id', 'bans.userId')
      .select(['u.id', 'u.nickname', 'u.gender', 'u.birthYear'])
      .select(['bans.reason', 'bans.createdAt'])
      .where('bans.businessId', '=', viewer.businessId),
    {cursor: query.cursor, by: ['bans.createdAt', 'bans.userId']},
  );
