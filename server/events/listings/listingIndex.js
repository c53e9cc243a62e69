import {TypedFastBitSet} from 'typedfastbitset';
import {createFacet} from './facet.js';
import {FACETS, toListing} from './listing.js';
import {createTextIndex} from './textIndex.js';

// Sorting this many is quicker than picking them out of the whole order.
const FEW_SLOTS = 50;

const byStart = (a, b) =>
  a.startsMs - b.startsMs || (a.id > b.id) - (a.id < b.id);

/**
 * The open events in memory. Each has a number, its slot, and a choice of events is a bit
 * set of slots, so filters combine 32 events at a time. Slots hold until the next `await`.
 */
export function createListingIndex() {
  const listingAt = [];
  const freeSlots = [];
  const all = new TypedFastBitSet();
  const slotById = new Map();
  const slotsByStart = [];
  const idsByBusiness = new Map();
  const facets = new Map(
    Object.entries(FACETS).map(([name, of]) => [name, createFacet(of)]),
  );
  const texts = createTextIndex();
  // Those that take applications, for as long as the clock stays between the two times.
  let open = {slots: all.clone(), fromMs: Infinity, untilMs: Infinity};

  const none = () =>
    TypedFastBitSet.fromWords(
      new Uint32Array(Math.ceil(listingAt.length / 32)),
    );

  /** How many of the `ordered` slots come no later than a `{startsMs, id}`. */
  function rankOf(position, ordered = slotsByStart) {
    let [low, high] = [0, ordered.length];
    while (low < high) {
      const middle = (low + high) >>> 1;
      if (byStart(listingAt[ordered[middle]], position) <= 0) {
        low = middle + 1;
      } else {
        high = middle;
      }
    }
    return low;
  }

  function noteIfOpen(slot) {
    const {closesMs} = listingAt[slot];
    if (closesMs > open.fromMs) {
      open.slots.add(slot);
      open.untilMs = Math.min(open.untilMs, closesMs);
    }
  }

  function add(event) {
    const slot = freeSlots.pop() ?? listingAt.length;
    const listing = (listingAt[slot] = toListing(event));
    const siblings = idsByBusiness.get(event.businessId) ?? new Set();
    idsByBusiness.set(event.businessId, siblings.add(event.id));
    slotById.set(event.id, slot);
    slotsByStart.splice(rankOf(listing), 0, slot);
    facets.forEach(facet => facet.add(slot, event));
    texts.set(slot, listing.text);
    all.add(slot);
    noteIfOpen(slot);
  }

  function remove(slot) {
    const {event} = listingAt[slot];
    idsByBusiness.get(event.businessId).delete(event.id);
    slotById.delete(event.id);
    slotsByStart.splice(rankOf(listingAt[slot]) - 1, 1);
    facets.forEach(facet => facet.remove(slot));
    all.remove(slot);
    open.slots.remove(slot);
    listingAt[slot] = null;
    freeSlots.push(slot);
  }

  function withIds(ids) {
    const slots = none();
    ids.forEach(id => slotById.has(id) && slots.add(slotById.get(id)));
    return slots;
  }

  // Every set given out is the caller's own to change.
  return {
    at: slot => listingAt[slot],
    none,
    withIds,
    idsOfBusiness: id => idsByBusiness.get(id) ?? [],
    where: (facet, test) => facets.get(facet).collect(none(), test),
    holding: texts.holding,

    openAt(nowMs) {
      if (nowMs < open.fromMs || nowMs >= open.untilMs) {
        open = {slots: none(), fromMs: nowMs, untilMs: Infinity};
        all.forEach(noteIfOpen);
      }
      return open.slots.clone();
    },

    /** `[value, count]` for a facet's values among `slots`, counted from the smaller side. */
    tally: (facet, slots) =>
      slots.size() > slotById.size / 2
        ? facets.get(facet).tally(all.new_difference(slots), true)
        : facets.get(facet).tally(slots, false),

    /** The first listings of `slots` by start and id, past `after`, that pass `test`. */
    soonest(slots, {limit, after, test}) {
      const found = [];
      let unseen = slots.size();
      const ordered =
        unseen <= FEW_SLOTS
          ? slots.array().sort((a, b) => byStart(listingAt[a], listingAt[b]))
          : slotsByStart;
      let rank = after ? rankOf(after, ordered) : 0;
      while (unseen > 0 && found.length < limit && rank < ordered.length) {
        const slot = ordered[rank++];
        if (slots.has(slot)) {
          unseen--;
          if (!test || test(listingAt[slot].event)) {
            found.push(listingAt[slot]);
          }
        }
      }
      return found;
    },

    /** Those of `ids` that are not among `events` are no longer listed. */
    replace(ids, events) {
      withIds(ids).forEach(remove);
      events.forEach(add);
    },
  };
}
