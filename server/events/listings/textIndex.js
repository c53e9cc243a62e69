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

/** The slots by each run of up to three letters in their texts. */
export function createTextIndex() {
  const textAt = [];
  const slotsByRun = new Map();
  const slotsOf = run => slotsByRun.get(run) ?? [];

  return {
    /** Most changes leave an event's slot and text as they were, and cost nothing here. */
    set(slot, text) {
      if (textAt[slot] === text) {
        return;
      }
      for (const run of runsOf(textAt[slot] ?? '')) {
        const slots = slotsOf(run);
        slots[slots.indexOf(slot)] = slots.at(-1);
        if (--slots.length === 0) {
          slotsByRun.delete(run);
        }
      }
      for (const run of runsOf(text)) {
        const slots = slotsOf(run);
        if (slots.push(slot) === 1) {
          slotsByRun.set(run, slots);
        }
      }
      textAt[slot] = text;
    },

    /** The slots whose last text holds `text`, free ones included. Do not change the array. */
    holding(text) {
      if (text.length <= RUN_LENGTH) {
        return slotsOf(text);
      }
      return [...runsOf(text)]
        .map(slotsOf)
        .reduce((a, b) => (a.length < b.length ? a : b))
        .filter(slot => textAt[slot].includes(text));
    },
  };
}
