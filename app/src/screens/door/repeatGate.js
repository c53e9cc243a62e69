export const TICK_MS = 100;
const TICKS_OUT_OF_VIEW = 9;

/**
 * A camera reports one QR many times a second. It counts as a new scan only after about a
 * second out of view. That second is counted in ticks, not by the clock, so that a phone
 * that stalls for a moment does not turn a green verdict into "already checked in".
 */
export function createRepeatGate() {
  const ticksUnseen = new Map();
  return {
    isNew(text) {
      const isNew = !ticksUnseen.has(text);
      ticksUnseen.set(text, 0);
      return isNew;
    },
    /** While scanning is paused: a known QR stays known, and a new one waits its turn. */
    keepKnown(text) {
      if (ticksUnseen.has(text)) ticksUnseen.set(text, 0);
    },
    tick() {
      for (const [text, ticks] of ticksUnseen) {
        if (ticks + 1 < TICKS_OUT_OF_VIEW) ticksUnseen.set(text, ticks + 1);
        else ticksUnseen.delete(text);
      }
    },
  };
}
