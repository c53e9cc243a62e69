import {TypedFastBitSet} from 'typedfastbitset';

/** Groups the listings' slots by one value, such as the type or the day. */
export function createFacet(valueOf) {
  const groups = new Map();
  const groupAt = [];

  return {
    add(slot, event) {
      const value = valueOf(event);
      if (!groups.has(value)) {
        const slots = new TypedFastBitSet();
        groups.set(value, {value, slots, size: 0, seen: 0});
      }
      groupAt[slot] = groups.get(value);
      groupAt[slot].slots.add(slot);
      groupAt[slot].size++;
    },

    remove(slot) {
      const group = groupAt[slot];
      group.slots.remove(slot);
      if (--group.size === 0) {
        groups.delete(group.value);
      }
    },

    /** Adds to `found` the slots whose value passes. Each value is tested once. */
    collect(found, test) {
      for (const {value, slots} of groups.values()) {
        if (test(value)) {
          // A set doubles as it grows, and its spare room would make `found` grow too.
          if (slots.words.length > found.words.length) {
            slots.trim();
          }
          found.union(slots);
        }
      }
      return found;
    },

    /** `[value, count]` for each value among `slots`, or with `isInverse` among all the others. */
    tally(slots, isInverse) {
      slots.forEach(slot => groupAt[slot].seen++);
      const counts = [];
      for (const group of groups.values()) {
        const count = isInverse ? group.size - group.seen : group.seen;
        group.seen = 0;
        if (count > 0) {
          counts.push([group.value, count]);
        }
      }
      return counts;
    },
  };
}
