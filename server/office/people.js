import {sql} from 'kysely';
import {deleteAccount, deletionBlockers} from '../account/deletion.js';
import {reinstateUser, suspendUser} from '../reports/suspension.js';
import {lockEvent} from '../applications/locks.js';
import {cancelEvent} from '../publishing/cancelEvent.js';
import {refuseIfOver} from '../publishing/changeSteps.js';
import {notFound} from '../http/errors.js';
import {PAGE_SIZE, pageByTime} from '../http/paging.js';
import {nameIs} from '../nameSearch.js';
import {PROFILE_FORM} from './corrections.js';
import {findId} from './forms.js';
import {seenOf} from './staleForms.js';

// Guests read this in their notification, and the server does not know their language.
const HOST_LEFT = '호스트가 탈퇴해 취소되었어요. Cancelled: the host has left.';

const profiles = db =>
  db
    .selectFrom('users as u')
    .leftJoin('businesses as b', 'b.id', 'u.businessId')
    .select([
      'u.id',
      'u.nickname',
      'u.gender',
      'u.birthYear',
      'u.businessId',
      'u.staffRole',
      'u.createdAt',
      'u.suspendedAt',
      'u.deletedAt',
      'b.name as businessName',
    ]);

function search(db, {q, cursor}) {
  const id = findId(q);
  const isMeant = id ? sql`u.id = ${id}` : nameIs('u.nickname', q);
  return pageByTime(profiles(db).where(isMeant), {
    cursor,
    by: ['u.createdAt', 'u.id'],
  });
}

const suspended = (db, {cursor}) =>
  pageByTime(profiles(db).where('u.suspendedAt', 'is not', null), {
    cursor,
    by: ['u.suspendedAt', 'u.id'],
  });

export const peoplePage = {
  view: 'people',
  load: async ({db}, {query}) => ({
    page: await (query.q ? search : suspended)(db, query),
  }),
};

const applicationsOf = (db, userId, cursor) =>
  pageByTime(
    db
      .selectFrom('applications as a')
      .innerJoin('events as e', 'e.id', 'a.eventId')
      .leftJoin('payments as p', join =>
        join
          .onRef('p.applicationId', '=', 'a.id')
          .on('p.paidAt', 'is not', null),
      )
      .select([
        'e.title',
        'e.startsAt',
        'a.status',
        'p.amountKrw',
        'p.refundedKrw',
        'p.providerRef',
      ])
      .where('a.userId', '=', userId),
    {cursor, by: ['a.createdAt', 'a.id']},
  );

const reportsAbout = (db, userId) =>
  db
    .selectFrom('reports')
    .select(['targetType', 'targetId', 'reason', 'status', 'createdAt'])
    .where('authorId', '=', userId)
    .orderBy('createdAt', 'desc')
    .limit(PAGE_SIZE)
    .execute();

async function findPerson({db}, id) {
  const person = await profiles(db)
    .select(['u.birthDate', 'u.staffRole'])
    .where('u.id', '=', id)
    .executeTakeFirst();
  return person ?? notFound('user');
}

export const personPage = {
  view: 'person',
  async load(ctx, {params: {id}, query, now}) {
    const person = await findPerson(ctx, id);
    return {
      person,
      form: PROFILE_FORM,
      seen: seenOf(PROFILE_FORM, person),
      blockers: await deletionBlockers(ctx, person, now),
      reports: await reportsAbout(ctx.db, id),
      page: await applicationsOf(ctx.db, id, query.cursor),
    };
  },
};

const onPerson =
  (action, change) =>
  async (tx, {params: {id}, now}) => ({
    action,
    subjectType: 'user',
    subjectId: id,
    refundIds: (await change(tx, id, now))?.refundIds,
  });

export const suspend = onPerson('suspended', suspendUser);
export const reinstate = onPerson('reinstated', reinstateUser);
export const erase = onPerson('account_deleted', (tx, id, now) =>
  deleteAccount(tx, id, now, {byOperator: true}),
);

/** For a business's last manager, who cannot sign in to do it before leaving. */
export async function cancelHostedEvent(tx, {params: {id, eventId}, now}) {
  const blockers = await deletionBlockers(tx, await findPerson(tx, id), now);
  if (!blockers.some(one => one.eventId === eventId && !one.applicationId)) {
    notFound('event');
  }
  const event = await lockEvent(tx, eventId, 'terms');
  refuseIfOver(event, now);
  const {refundIds} = await cancelEvent(tx, event, {reason: HOST_LEFT, now});
  return {
    action: 'event_cancelled',
    subjectType: 'event',
    subjectId: eventId,
    details: {userId: id},
    refundIds,
  };
}
