// Taking a reported target out of sight, and putting it back.
import {announceChangedMessages} from '../chat/announce.js';

// A person can be reinstated, but what was removed stays removed.
const TARGETS = {
  user: {
    table: 'users',
    isInGoodStanding: ['suspendedAt', 'is', null],
    messagesBy: 'senderId',
  },
  message: {
    table: 'messages',
    isInGoodStanding: ['removed', '=', false],
    messagesBy: 'id',
  },
  review: {table: 'reviews', isInGoodStanding: ['removed', '=', false]},
  event: {table: 'events', isInGoodStanding: ['removed', '=', false]},
};

async function change(ctx, {targetType, targetId}, changes, conditions) {
  const {table, messagesBy} = TARGETS[targetType];
  const changed = await ctx.db
    .updateTable(table)
    .set(changes)
    .where('id', '=', targetId)
    .where(where => where.and(conditions.map(parts => where(...parts))))
    .returning('id')
    .executeTakeFirst();
  if (changed && messagesBy) {
    await announceChangedMessages(ctx, messagesBy, targetId);
  }
}

export const hide = (ctx, target) =>
  change(ctx, target, {hidden: true}, [['hidden', '=', false]]);

export const restore = (ctx, target) =>
  change(ctx, target, {hidden: false}, [
    ['hidden', '=', true],
    TARGETS[target.targetType].isInGoodStanding,
  ]);

/** For a message, review or event. A removed message keeps its place in the chat, without its text. */
export const removeForGood = (ctx, target) =>
  change(
    ctx,
    target,
    {removed: true, hidden: target.targetType !== 'message'},
    [],
  );
