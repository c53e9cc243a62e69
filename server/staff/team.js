import {kindsWith} from '../../rules/notificationKinds.js';
import {takeTurns} from '../db/takeTurns.js';
import {notFound, refuse} from '../http/errors.js';
import {pageByTime} from '../http/paging.js';
import {hasActiveManager} from './managers.js';

export const listStaff = ({db}, businessId, cursor) =>
  pageByTime(
    db
      .selectFrom('users')
      .select(['id', 'nickname', 'staffRole'])
      .select(row => row('suspendedAt', 'is not', null).as('suspended'))
      .where('businessId', '=', businessId),
    {cursor, by: ['createdAt', 'id'], direction: 'asc'},
  );

async function changeMember({db, live}, {userId, businessId}, changes) {
  const member = await db
    .updateTable('users')
    .set(changes)
    .where('id', '=', userId)
    .where('businessId', '=', businessId)
    .returning('staffRole')
    .executeTakeFirst();
  if ((member ?? notFound('user')).staffRole !== 'manager') {
    await db
      .deleteFrom('notifications')
      .where('userId', '=', userId)
      .where('kind', 'in', kindsWith('forManagers'))
      .execute();
  }
  live.toUsers([userId], 'account:changed', {});
  live.toStaff(businessId, 'team:changed', {});
}

/** The operator may remove even the last manager, and the business then stops selling. */
export async function removeStaff(ctx, member) {
  await changeMember(ctx, member, {businessId: null, doorOnly: false});
  ctx.live.disconnectUser(member.userId);
}

export const changeRole = (ctx, member, staffRole) =>
  changeMember(ctx, member, {doorOnly: staffRole === 'door'});

/** Makes a change to a team, inside a transaction, unless it would leave no manager. */
export async function keepingAManager(ctx, businessId, change) {
  // Two managers removing each other must not each count on themselves staying.
  await takeTurns(ctx, businessId);
  await change();
  const {isManaged} = await ctx.db
    .selectNoFrom(hasActiveManager(businessId).as('isManaged'))
    .executeTakeFirst();
  if (!isManaged) {
    refuse(409, 'last_manager', 'A business keeps at least one manager.');
  }
}
