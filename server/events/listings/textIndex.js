// Most Korean search words are this short, and are then found without reading any text.
const RUN_LENGTH = 3;

function runsOf(text) {
  const runs = new Set();
  for (const field of text.split(' ')) {
    for (let at = 0; at < field.length; at++) {
      for (let length = 1; length <= RUN_LENGTH; length++) {
        runs.add(field.slice(at, at + length));
      }
    }
  }
  return runs;
}

/** The listings' slots by each run of up to three letters in `textAt(slot)`. */
export function createTextIndex(textAt) {
  const slotsByRun = new Map();
  const slotsOf = run => slotsByRun.get(run) ?? [];

  return {
    add(slot) {
      for (const run of runsOf(textAt(slot))) {
        const slots = slotsOf(run);
        if (slots.push(slot) === 1) {
          slotsByRun.set(run, slots);
        }
      }
    },

    remove(slot) {
      for (const run of runsOf(textAt(slot))) {
        const slots = slotsOf(run);
        slots[slots.indexOf(slot)] = slots.at(-1);
        if (--slots.length === 0) {
          slotsByRun.delete(run);
        }
      }
    },

    /** The slots whose text holds `text`, as an array that must not be changed. */
    holding(text) {
      if (text.length <= RUN_LENGTH) {
        return slotsOf(text);
      }
      return [...runsOf(text)]
        .map(slotsOf)
        .reduce((a, b) => (a.length < b.length ? a : b))
        .filter(slot => textAt(slot).includes(text));
    },
  };
}
