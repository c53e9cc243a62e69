// An event in words, for a reader whose gender and age are unknown.
import {
  closedReason,
  doorFeeFor,
  feeFor,
  priceFor,
  seatsLeftFor,
} from '../../rules/eligibility.js';
import {GENDERS} from '../../rules/fields.js';
import {toMs} from '../../rules/koreaTime.js';
import {refundSteps} from '../../rules/refund.js';

const admitted = event =>
  GENDERS.filter(gender => event.genders[gender].capacity !== 0);

const eachGender = (event, {facts}, describe) =>
  admitted(event)
    .map(gender => `${facts.gender(gender)} ${describe(gender)}`)
    .join(' · ');

/** Said once if it is the same for everyone who may come. */
function byGender(event, words, describe) {
  const texts = new Set(admitted(event).map(describe));
  return texts.size === 1 ? [...texts][0] : eachGender(event, words, describe);
}

const feesFor = (event, gender) => ({
  feeKrw: feeFor(event, gender),
  doorFeeKrw: doorFeeFor(event, gender),
});

function lowestPrice(event, words) {
  const [cheapest, ...others] = admitted(event).toSorted(
    (a, b) => priceFor(event, a) - priceFor(event, b),
  );
  const lowestKrw = priceFor(event, cheapest);
  return others.some(gender => priceFor(event, gender) > lowestKrw)
    ? words.priceFrom(words.facts.won(lowestKrw))
    : words.facts.price(feesFor(event, cheapest));
}

function seats(event, words) {
  const {facts} = words;
  return event.genders.female.capacity === undefined
    ? facts.seats(event.seatsLeft)
    : eachGender(event, words, gender =>
        facts.seats(seatsLeftFor(event, gender)),
      );
}

/** `open`, `waiting_list`, `event_full`, or why the event takes no applications. */
function stateOf(event, now) {
  const whenFull = event.waitingList ? 'waiting_list' : 'event_full';
  return closedReason(event, now) ?? (event.seatsLeft > 0 ? 'open' : whenFull);
}

export function describeEvent(event, words, now) {
  const {facts} = words;
  return {
    id: event.id,
    title: event.title,
    type: event.type,
    businessId: event.businessId,
    photoId: event.photoIds[0],
    isInstant: event.approval === 'instant',
    state: stateOf(event, now),
    start: facts.dayTime(event.startsAt),
    when: facts.schedule(event.startsAt, event.endsAt),
    area: event.venueArea,
    where: `${facts.place(event)} · ${event.venueArea} · ${event.venueName}`,
    ages: byGender(event, words, gender =>
      facts.ageBand(event.genders[gender]),
    ),
    seats: closedReason(event, now) ? null : seats(event, words),
    lowestPrice: lowestPrice(event, words),
    price: byGender(event, words, gender => {
      const fees = feesFor(event, gender);
      return facts.priceSplit(fees) ?? facts.price(fees);
    }),
  };
}

/** The refund steps still ahead, as dates and amounts; none where nothing is paid in the app. */
export function describeRefunds(event, words, now) {
  const {facts, refund} = words;
  if (!admitted(event).some(gender => feeFor(event, gender) > 0)) {
    return [];
  }
  const stepsFor = gender =>
    refundSteps({...event, feeKrw: feeFor(event, gender)});
  const steps = refundSteps(event)
    .map(({until}, index) => ({
      when: refund.until(facts.dayTime(until)),
      hasPassed: toMs(until) < toMs(now),
      amount: byGender(event, words, gender => {
        const {amountKrw} = stepsFor(gender)[index];
        return amountKrw ? facts.won(amountKrw) : refund.nothing;
      }),
    }))
    .filter(({hasPassed}) => !hasPassed);
  const when = steps.length > 0 ? refund.later : refund.anyTime;
  return [...steps, {when, amount: refund.nothing}];
}
