import {toMs} from '../../rules/koreaTime.js';
import {inBatches} from '../db/batches.js';
import {notify} from '../notifications/notify.js';

/** One notice to each follower, for events of one business that have just been published together. */
export async function announceNewDates(tx, businessId, events, now) {
  if (events.length === 0) {
    return;
  }
  const [first] = events.toSorted(
    (a, b) => toMs(a.startsAt) - toMs(b.startsAt),
  );
  const followers = await tx.db
    .selectFrom('follows as f')
    .innerJoin('businesses as b', 'b.id', 'f.businessId')
    .select(['f.userId', 'b.name as businessName'])
    .where('f.businessId', '=', businessId)
    .execute();
  const notices = followers.map(({userId, businessName}) => ({
    userId,
    kind: 'new_dates',
    targetId: businessId,
    data: {
      businessName,
      count: events.length,
      eventId: first.id,
      eventTitle: first.title,
      startsAt: first.startsAt,
    },
  }));
  for (const some of inBatches(notices)) {
    await notify(tx, some, now);
  }
}
