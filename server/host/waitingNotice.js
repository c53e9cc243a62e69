// Those in review are not in the event's chat, so this is the host's one way to reach them.
import {sql} from 'kysely';
import {MAX_WAITING_NOTICES} from '../../rules/hosting.js';
import {notifyAbout} from '../applications/notices.js';
import {applicationSql} from '../applications/predicates.js';
import {refuse} from '../http/errors.js';
import {findOwnEvent} from './hostEvents.js';

async function countNotice({db}, eventId) {
  const {sentCount} = await db
    .insertInto('waitingNotices')
    .values({eventId, sentCount: 1})
    .onConflict(again =>
      again
        .column('eventId')
        .doUpdateSet({sentCount: sql`waiting_notices.sent_count + 1`}),
    )
    .returning('sentCount')
    .executeTakeFirst();
  if (sentCount > MAX_WAITING_NOTICES) {
    refuse(
      409,
      'too_many_notices',
      `An event sends at most ${MAX_WAITING_NOTICES} notices.`,
      {
        limit: MAX_WAITING_NOTICES,
      },
    );
  }
}

export async function sendWaitingNotice(tx, call) {
  const event = await findOwnEvent(tx, call);
  const waiting = await tx.db
    .selectFrom('applications as a')
    .select(['userId', 'id as targetId'])
    .where('eventId', '=', event.id)
    .where(applicationSql.awaitsAnswer('a'))
    .execute();
  if (waiting.length === 0) {
    refuse(409, 'nobody_waiting', 'Nobody is waiting for this event.');
  }
  await countNotice(tx, event.id);
  const notice = {kind: 'host_notice', data: {text: call.body.text}};
  await notifyAbout(
    tx,
    event,
    waiting.map(row => ({...row, ...notice})),
    call.now,
  );
  return {recipientCount: waiting.length};
}
