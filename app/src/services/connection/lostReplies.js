import {isOutcomeUnknown} from '../../utils/errors';
import {request} from '../signIn/session';
import {online} from './network';

const ASK_EVERY_MS = 1000;
// As long as a gateway call may take, or a server in trouble is worth waiting for.
const MOST_ASKS = 15;

/** No reply came, or only a proxy's own. The server's refusals all have a code of their own. */
export const isReplyLost = error =>
  ['network', 'timeout', 'server'].includes(error?.code);

const pause = () => new Promise(resolve => setTimeout(resolve, ASK_EVERY_MS));

/**
 * Asks what became of a write, for as long as the server is out of reach. Resolves {data} or
 * {error} as its reply would have, or null if it never arrived or has stopped half way.
 */
export async function findOutcome(idempotencyKey) {
  for (let asks = 0; asks < MOST_ASKS; asks++) {
    await online.until(Boolean);
    try {
      const {state, status, body} = await request({
        url: `/writes/${idempotencyKey}`,
      });
      if (state === 'done') return {data: body};
      if (state === 'refused') return {error: {...body, httpStatus: status}};
      if (state === 'unreceived') return null;
    } catch (error) {
      if (!isOutcomeUnknown(error)) return null;
    }
    await pause();
  }
  return null;
}
