import {HOLD_MINUTES} from '../../../../rules/application.js';
import {HOUR_MS, MINUTE_MS, toMs} from '../../../../rules/koreaTime.js';

// Those after the start are for a bar that takes guests all night.
const HOURS_BEFORE = [72, 24, 3, 1, 0, -1, -2];
const USUAL_HOURS_BEFORE = 3;

/** The deadlines that a guest may pick, soonest first. The last has no `hoursBefore`. */
export function waitChoices({startsAt, applyUntil, answerBy}, now) {
  const lastMs = Math.max(toMs(applyUntil), toMs(answerBy));
  const paidByMs = now + HOLD_MINUTES * MINUTE_MS;
  return HOURS_BEFORE.map(hoursBefore => ({
    hoursBefore,
    atMs: toMs(startsAt) - hoursBefore * HOUR_MS,
  }))
    .filter(({atMs}) => atMs > paidByMs && atMs < lastMs)
    .concat({atMs: lastMs});
}

/** The deadline picked, while it is still on offer; otherwise one that leaves time to get there. */
export function chosenWaitMs(choices, pickedMs) {
  const choice =
    choices.find(({atMs}) => atMs === pickedMs) ??
    choices.find(({hoursBefore}) => hoursBefore === USUAL_HOURS_BEFORE) ??
    choices[0];
  return choice.atMs;
}
