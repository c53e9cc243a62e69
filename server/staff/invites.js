import {randomInt} from 'node:crypto';
import {DAY_MS} from '../../rules/koreaTime.js';
import {lettersAndDigits} from '../../rules/text.js';
import {loadUser} from '../auth/user.js';
import {digest} from '../digest.js';
import {refuse} from '../http/errors.js';

const INVITE_LIFETIME_MS = 7 * DAY_MS;
// No 0, 1, I, L or O: codes get read out over the phone.
const ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

const randomGroup = () =>
  Array.from({length: 4}, () => ALPHABET[randomInt(ALPHABET.length)]).join('');

const hashOf = code => digest(lettersAndDigits(code));

export async function createInvite(
  {db},
  businessId,
  now,
  {staffRole = 'manager', invitedBy} = {},
) {
  const inviteCode = [randomGroup(), randomGroup(), randomGroup()].join('-');
  const expiresAt = new Date(now.getTime() + INVITE_LIFETIME_MS);
  await db
    .insertInto('staffInvites')
    .values({
      codeHash: hashOf(inviteCode),
      businessId,
      staffRole,
      invitedBy,
      expiresAt,
    })
    .execute();
  return {inviteCode, expiresAt};
}

export async function joinBusiness(ctx, {viewer, now, body}) {
  const invite = await ctx.db
    .updateTable('staffInvites')
    .set({usedBy: viewer.id})
    .where('codeHash', '=', hashOf(body.inviteCode))
    .where('usedBy', 'is', null)
    .where('expiresAt', '>', now)
    .returning(['businessId', 'staffRole'])
    .executeTakeFirst();
  if (!invite) {
    refuse(
      400,
      'invalid_invite',
      'That invite code is wrong, used or expired.',
    );
  }
  const joined = await ctx.db
    .updateTable('users')
    .set({businessId: invite.businessId, doorOnly: invite.staffRole === 'door'})
    .where('id', '=', viewer.id)
    .where('businessId', 'is', null)
    .returning('id')
    .executeTakeFirst();
  if (!joined) {
    refuse(409, 'already_staff', 'You are already on the staff of a business.');
  }
  ctx.live.addStaff(viewer.id, invite.businessId);
  ctx.live.toUsers([viewer.id], 'account:changed', {});
  return {user: await loadUser(ctx, viewer.id)};
}
