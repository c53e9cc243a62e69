import {randomInt} from 'node:crypto';
import {sql} from 'kysely';
import {MAX_OPEN_INVITES} from '../../rules/invite.js';
import {DAY_MS} from '../../rules/koreaTime.js';
import {lettersAndDigits} from '../../rules/text.js';
import {loadUser} from '../auth/user.js';
import {takeTurns} from '../db/takeTurns.js';
import {digest} from '../digest.js';
import {notFound, refuse} from '../http/errors.js';
import {activeManagers} from './managers.js';

const INVITE_LIFETIME_MS = 7 * DAY_MS;
// No 0, 1, I, L or O: codes get read out over the phone.
const ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

const randomGroup = () =>
  Array.from({length: 4}, () => ALPHABET[randomInt(ALPHABET.length)]).join('');

const hashOf = code => digest(lettersAndDigits(code));

/** An invite lapses with its maker's role, or a removed manager could let themselves back in. */
export const isOpenInvite =
  now => sql`(used_by is null and expires_at > ${now} and (
  invited_by is null or invited_by in (${activeManagers(sql.ref('staffInvites.businessId'))})))`;

export const listOpenInvites = ({db}, businessId, now) =>
  db
    .selectFrom('staffInvites')
    .select(['id', 'staffRole', 'expiresAt'])
    .where('businessId', '=', businessId)
    .where(isOpenInvite(now))
    .orderBy('expiresAt', 'desc')
    .limit(MAX_OPEN_INVITES)
    .execute();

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

export async function inviteColleague(ctx, {viewer, now, body}) {
  const {businessId} = viewer;
  await takeTurns(ctx, businessId);
  const limit = MAX_OPEN_INVITES;
  if ((await listOpenInvites(ctx, businessId, now)).length === limit) {
    refuse(
      409,
      'too_many_invites',
      `A business may have ${limit} unused invites. Withdraw one first.`,
      {limit},
    );
  }
  ctx.live.toStaff(businessId, 'team:changed', {});
  return createInvite(ctx, businessId, now, {...body, invitedBy: viewer.id});
}

export async function withdrawInvite({db, live}, {viewer, params}) {
  const withdrawn = await db
    .deleteFrom('staffInvites')
    .where('id', '=', params.id)
    .where('businessId', '=', viewer.businessId)
    .where('usedBy', 'is', null)
    .returning('id')
    .executeTakeFirst();
  if (!withdrawn) {
    notFound('invite');
  }
  live.toStaff(viewer.businessId, 'team:changed', {});
}

export async function joinBusiness(ctx, {viewer, now, body}) {
  const invite = await ctx.db
    .updateTable('staffInvites')
    .set({usedBy: viewer.id})
    .where('codeHash', '=', hashOf(body.inviteCode))
    .where(isOpenInvite(now))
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
  ctx.live.toStaff(invite.businessId, 'team:changed', {});
  ctx.live.addStaff(viewer.id, invite.businessId);
  ctx.live.toUsers([viewer.id], 'account:changed', {});
  return {user: await loadUser(ctx, viewer.id)};
}
