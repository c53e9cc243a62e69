// Finds the listings for typed words, as rules/search.js reads them.
import {MAX_SEARCH_WORDS, weekdayOf} from '../../rules/finding.js';
import {dayOfNumber} from '../../rules/koreaTime.js';
import {readingsOf, typedWords} from '../../rules/search.js';
import {widened, withoutSlips} from '../../rules/searchSlips.js';
import {invalidInput} from '../http/errors.js';
import {searchedTexts} from './listings/listing.js';
import {among, onDays, tonight, upToPrice} from './matching.js';

// Initial consonants have no index, so they are looked for in the soonest events only.
const LISTINGS_READ_FOR_INITIALS = 2000;

const onNights = ({listings}, {dateFrom = '0', dateTo = '9'}, weekdays) =>
  listings.where('night', night => {
    const day = dayOfNumber(night);
    const isWeekday = !weekdays || weekdays.includes(weekdayOf(day));
    return isWeekday && day >= dateFrom && day <= dateTo;
  });

function onDaysMeant(browsing, {preset, weekdays, isNight, ...range}) {
  if (preset === 'tonight') {
    return tonight(browsing);
  }
  if (isNight) {
    return onNights(browsing, range, weekdays);
  }
  const found = onDays(browsing, range);
  return weekdays
    ? found.intersection(among(browsing, 'weekday', weekdays))
    : found;
}

const MEANINGS = {
  type: (browsing, {id}) => among(browsing, 'type', [id]),
  region: (browsing, {id}) => among(browsing, 'region', [id]),
  district: (browsing, {ids}) => among(browsing, 'district', ids),
  place: (browsing, {id}) => among(browsing, 'place', [id]),
  day: onDaysMeant,
  time: (browsing, {id}) => among(browsing, 'timeOfDay', [id]),
  price: (browsing, {maxPriceKrw}) => upToPrice(browsing, maxPriceKrw),
};

function matchTerm(browsing, {text, spellings, meanings}) {
  const {listings} = browsing;
  const [found = listings.none(), ...more] = meanings.map(meaning =>
    MEANINGS[meaning.kind](browsing, meaning),
  );
  more.forEach(meant => found.union(meant));
  for (const letters of [text, ...spellings]) {
    listings.holding(letters).forEach(slot => found.add(slot));
  }
  return found;
}

const matchAll = (browsing, terms) =>
  terms.reduce(
    (found, term) => found.intersection(matchTerm(browsing, term)),
    browsing.offered.clone(),
  );

/** The listings on offer that the words find as they are typed. */
export const matchWords = (browsing, typed) =>
  readingsOf(typed, browsing.now)
    .map(terms => matchAll(browsing, terms))
    .reduce((a, b) => a.union(b));

function secondGuess(browsing, typed) {
  const {listings, offered, now} = browsing;
  // The words that stay the same from guess to guess are read once.
  const matched = new Map();
  const match = words =>
    matched.get(words) ??
    matched.set(words, matchWords(browsing, words)).get(words);
  const catalogue = {
    countOf: (words, beside = '') =>
      match(words).intersection_size(match(beside)),
    readTexts: () =>
      listings
        .soonest(offered, {limit: LISTINGS_READ_FOR_INITIALS})
        .flatMap(({event}) => searchedTexts(event)),
  };
  return withoutSlips(typed, now, catalogue) ?? widened(typed, now, catalogue);
}

/** `{slots, searchedInstead?}`. Only words that find nothing get a second guess. */
export function search(browsing, typed) {
  if (!typed) {
    return {slots: browsing.offered};
  }
  if (new Set(typedWords(typed)).size > MAX_SEARCH_WORDS) {
    invalidInput('q', 'maxWords', `has more than ${MAX_SEARCH_WORDS} words`);
  }
  const slots = matchWords(browsing, typed);
  const searchedInstead = slots.isEmpty() && secondGuess(browsing, typed);
  const instead = searchedInstead && matchWords(browsing, searchedInstead);
  return instead && !instead.isEmpty()
    ? {slots: instead, searchedInstead}
    : {slots};
}
