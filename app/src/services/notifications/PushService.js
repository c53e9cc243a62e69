import {reportCrash} from '../device/crashReports';
import {onLive} from '../connection/live';
import * as backgroundTask from './backgroundTask';
import * as tray from './tray';

let lastTurn = Promise.resolve();

// In order, so that nothing lands in the tray after the logout that follows it.
function inTurn(work) {
  lastTurn = lastTurn.then(work).catch(reportCrash);
  return lastTurn;
}

/**
 * The local version: news arrives over the app's own socket or by a background task, and the
 * app itself puts it in the tray. A push vendor would replace `register`, `onMessage` and
 * `whileClosed`. Nothing here throws.
 */
const PushService = {
  /** Asks for permission. The system shows its question only while it is unanswered. */
  register: () => tray.askPermission().catch(reportCrash),
  onMessage: callback => onLive('notification:new', callback),
  /** Names what the system may run from `start` until `clear`. Phones only. */
  whileClosed: work => backgroundTask.define(work),
  start: () => inTurn(backgroundTask.start),
  show: note => inTurn(() => tray.display(note)),
  schedule: (kind, notes) => inTurn(() => tray.replaceScheduled(kind, notes)),
  onTap: tray.onTap,
  clear: () => inTurn(() => Promise.all([tray.clear(), backgroundTask.stop()])),
};

/** For a moment when there is news to wait for. */
export const askToNotify = () => PushService.register();

export default PushService;
