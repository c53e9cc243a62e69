import {resumeWaiting} from '../applications/waitingList.js';

export async function unban(tx, {viewer, params, now}) {
  const lifted = await tx.db
    .deleteFrom('bans')
    .where('businessId', '=', viewer.businessId)
    .where('userId', '=', params.userId)
    .returning('userId')
    .executeTakeFirst();
  if (lifted) {
    await resumeWaiting(tx, lifted.userId, now);
  }
}
