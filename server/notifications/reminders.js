import {sql} from 'kysely';
import {REMINDER_HOURS} from '../../rules/notifications.js';
import {applicationSql} from '../applications/predicates.js';
import {notify} from './notify.js';

const BATCH_SIZE = 500;

// Only the nearest reminder is due, so an outage is not followed by two at once, and
// one whose time had passed when the guest applied is skipped. A moved start reminds anew.
const claimDue = now => sql`
  with claimed as (
    insert into sent_reminders (application_id, starts_at, hours_before)
    select a.id, e.starts_at, due.hours
    from events e
    cross join lateral (
      select min(hours) as hours from unnest(${REMINDER_HOURS}::integer[]) hours
      where e.starts_at <= ${now}::timestamptz + hours * interval '1 hour'
    ) due
    join applications a on a.event_id = e.id and ${applicationSql.hasTicket('a')}
    where e.status in ('open', 'closed') and e.starts_at > ${now}
      and e.starts_at <= ${now}::timestamptz + ${Math.max(...REMINDER_HOURS)} * interval '1 hour'
      and a.created_at <= e.starts_at - due.hours * interval '1 hour'
      and not exists (
        select from sent_reminders sent
        where (sent.application_id, sent.starts_at, sent.hours_before)
          = (a.id, e.starts_at, due.hours))
    order by a.id limit ${BATCH_SIZE}
    on conflict do nothing
    returning *
  )
  select a.id, a.user_id, a.event_id, e.title as event_title, e.starts_at, hours_before
  from claimed
  join applications a on a.id = claimed.application_id
  join events e on e.id = a.event_id`;

async function remindBatch(tx, now) {
  const {rows} = await claimDue(now).execute(tx.db);
  const notices = rows.map(({id, userId, ...data}) => ({
    userId,
    kind: 'reminder',
    targetId: id,
    data,
  }));
  await notify(tx, notices, now);
  return notices.length;
}

export async function sendDueReminders(ctx, now) {
  let sent;
  do {
    sent = await ctx.transaction(tx => remindBatch(tx, now));
  } while (sent > 0);
}
