import {CompiledQuery} from 'kysely';
import {flag, id, shape, string} from '../../rules/fields.js';
import {notFound} from '../http/errors.js';
import {cursorReader, PAGE_SIZE, toPage} from '../http/paging.js';
import {seesPerson} from './visibility.js';

export const memberSchema = shape({id, nickname: string, isStaff: flag});

/** Refuses anyone but a member, and gives the room's `revision` and the number of its latest message. */
export async function requireMember({db}, viewer, roomId) {
  const room = await db
    .selectFrom('chatMembers as member')
    .leftJoin('chatRooms as room', 'room.id', 'member.roomId')
    .select(['room.lastSeq', 'room.revision'])
    .where('member.roomId', '=', roomId)
    .where('member.userId', '=', viewer.id)
    .executeTakeFirst();
  const {lastSeq, revision} = room ?? notFound('chat');
  return {lastSeq: lastSeq ?? 0, revision: revision ?? 0};
}

// OFFSET 0 has the sort come first, so that only one page of a big room is looked into.
const MEMBER_PAGE = `
  select user_id as id, is_staff as "isStaff",
    (select nickname from users where id = member.user_id)
  from (
    select user_id, is_staff from chat_members
    where room_id = $2 and ($3::boolean is null or (is_staff, user_id) < ($3, $4::uuid))
    order by is_staff desc, user_id desc offset 0
  ) member
  where ${seesPerson('$1', 'member.user_id', 'member.is_staff')}
  order by is_staff desc, user_id desc limit ${PAGE_SIZE + 1}`;

const readCursor = cursorReader(flag, id);

/** Staff first. */
export async function listMembers(ctx, {viewer, params, query}) {
  const position = readCursor(query.cursor) ?? [null, null];
  await requireMember(ctx, viewer, params.id);
  const {rows} = await ctx.db.executeQuery(
    CompiledQuery.raw(MEMBER_PAGE, [viewer.id, params.id, ...position]),
  );
  return toPage(rows, member => [member.isStaff, member.id]);
}
