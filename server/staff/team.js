import {kindsWith} from '../../rules/notificationKinds.js';
import {notFound} from '../http/errors.js';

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
