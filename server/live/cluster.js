import {createAdapter} from '@socket.io/redis-adapter';
import {MINUTE_MS} from '../../rules/koreaTime.js';
import {anyOf} from '../db/anyOf.js';
import {roomsOf} from './live.js';
import {handOutTurns} from './pace.js';

/** Does to this server's sockets what a missed logout, removal or invite would have. */
async function recheckSockets(io, db) {
  const sockets = [...io.sockets.sockets.values()];
  const rows = await db
    .selectFrom('viewers')
    .select(['id', 'sessionId', 'businessId'])
    .where('sessionId', '=', anyOf(sockets.map(({data}) => data.sessionId)))
    .execute();
  const viewers = new Map(rows.map(row => [row.sessionId, row]));
  for (const socket of sockets.filter(({connected}) => connected)) {
    const viewer = viewers.get(socket.data.sessionId);
    const allowed = viewer ? [socket.id, ...roomsOf(viewer)] : [];
    if ([...socket.rooms].every(room => allowed.includes(room))) {
      socket.join(allowed);
    } else {
      socket.disconnect(true);
    }
  }
}

/**
 * Carries live events between servers. Those sent while Redis is away reach no other
 * server, so each server that gets it back has every client told to `resync`.
 */
export function shareSockets(io, ctx, redis) {
  io.adapter(createAdapter(redis.commands, redis.subscriber));
  let gapCount = 0;
  let checkedGapCount = 0;
  let checkedAt = new Date(0);

  function resync() {
    gapCount += 1;
    handOutTurns(io, 'resync');
  }
  io.on('resync', resync);
  redis.onBack(() => {
    resync();
    io.serverSideEmit('resync');
  });

  ctx.sweeps.add(async ({db}, now) => {
    const seen = gapCount;
    // Another server may be cut off from Redis without this one knowing.
    const isDue = Math.abs(now - checkedAt) >= MINUTE_MS;
    if (isDue || !redis.isUp() || seen > checkedGapCount) {
      await recheckSockets(io, db);
      checkedGapCount = seen;
      checkedAt = now;
    }
  });
}
