import {CompiledQuery, sql} from 'kysely';
import {whole} from '../../rules/fields.js';
import {cursorReader, PAGE_SIZE, toPage} from '../http/paging.js';
import {requireMember} from './members.js';
import {MESSAGE_JSON} from './message.js';
import {seesMessage} from './visibility.js';

export const seqField = whole(0, 2_000_000_000);

const MESSAGE_PAGE = `
  select ${MESSAGE_JSON} as message from messages m
  where m.room_id = $2 and m.seq > $3 and m.seq < $4 and ${seesMessage('$1')}
  order by m.seq desc limit ${PAGE_SIZE + 1}`;

const readCursor = cursorReader(seqField);

/**
 * Newest first, back to the number `after`. `lastSeq` is where the room stood, so a client
 * that has read every page catches up later by passing it as `after`. If `revision`
 * has risen by then, what it holds is out of date too.
 */
export async function listMessages(ctx, {viewer, params, query}) {
  const {lastSeq, revision} = await requireMember(ctx, viewer, params.id);
  const [before] = readCursor(query.cursor) ?? [lastSeq + 1];
  const {rows} = await ctx.db.executeQuery(
    CompiledQuery.raw(MESSAGE_PAGE, [
      viewer.id,
      params.id,
      query.after ?? 0,
      before,
    ]),
  );
  const messages = rows.map(row => row.message);
  return {...toPage(messages, message => [message.seq]), lastSeq, revision};
}

export async function markRoomRead(ctx, {viewer, params, body}) {
  const {lastSeq} = await requireMember(ctx, viewer, params.id);
  const readSeq = Math.min(body.seq, lastSeq);
  await ctx.db
    .insertInto('chatReads')
    .values({userId: viewer.id, roomId: params.id, readSeq})
    .onConflict(earlier =>
      earlier.columns(['userId', 'roomId']).doUpdateSet({
        readSeq: sql`greatest(chat_reads.read_seq, excluded.read_seq)`,
      }),
    )
    .execute();
  await ctx.db
    .updateTable('notifications')
    .set({read: true})
    .where('userId', '=', viewer.id)
    .where('targetId', '=', params.id)
    .where('kind', '=', sql.lit('message'))
    .where('fromSeq', '<=', readSeq)
    .execute();
}
