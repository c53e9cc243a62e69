// What the search screen offers. Each count is the length of the list that a tap opens.
import {presetFilter} from '../../rules/finding.js';
import {placeById, placesStartingWith} from '../../rules/places.js';
import {
  districtsStartingWith,
  REGIONS,
  regionsStartingWith,
} from '../../rules/regions.js';
import {readSearch, searchForm} from '../../rules/search.js';
import {isSomewhere} from '../../rules/searchWords.js';
import {hostedBy, onDays} from '../events/matching.js';
import {matchWords, search} from '../events/search.js';

const MOST_OF_A_KIND = 5;
const BUSIEST_PLACES = 8;
// Counting a place takes a search.
const PLACES_COUNTED = 12;

const distinct = values => [...new Set(values)];
const busiestFirst = (a, b) => b.count - a.count;
const firstWithEvents = (items, limit = MOST_OF_A_KIND) =>
  items.filter(({count}) => count > 0).slice(0, limit);

const countPlaces = (browsing, ids, slots) =>
  ids.slice(0, PLACES_COUNTED).map(id => ({
    kind: 'place',
    id,
    count: matchWords(browsing, placeById(id).ko).intersection_size(slots),
  }));

/** The values of a facet that have events among `slots`, busiest first. */
const busiest = ({listings}, kind, slots) =>
  listings
    .tally(kind, slots)
    .map(([id, count]) => ({kind, id, count}))
    .filter(({id}) => id)
    .sort(busiestFirst);

function busiestThisWeek(browsing) {
  const week = onDays(browsing, presetFilter('week', browsing.now));
  week.intersection(browsing.offered);
  const ids = busiest(browsing, 'place', week).map(({id}) => id);
  const places = countPlaces(browsing, ids, week).sort(busiestFirst);
  return firstWithEvents(places, BUSIEST_PLACES);
}

function businessesNamed(browsing, texts) {
  const {listings, offered} = browsing;
  const found = new Map();
  for (const text of texts) {
    for (const slot of listings.holding(text).filter(at => offered.has(at))) {
      const {event, text: searched} = listings.at(slot);
      if (found.size === MOST_OF_A_KIND) {
        break;
      }
      // The business's name comes first.
      if (searched.lastIndexOf(text, searched.indexOf(' ')) !== -1) {
        found.set(event.businessId, event.business);
      }
    }
  }
  return [...found.values()].map(business => ({
    ...business,
    kind: 'business',
    count: hostedBy(browsing, business.id).size(),
  }));
}

function suggestFor(browsing, typed) {
  const {offered, now} = browsing;
  const terms = readSearch(typed, now);
  const meant = kind =>
    terms
      .flatMap(term => term.meanings)
      .filter(meaning => meaning.kind === kind)
      .flatMap(({id, ids}) => ids ?? id);
  // The whole text may be the start of a name, and so may any term but a type, a day or a price.
  const starts = distinct(
    [
      typed,
      ...terms
        .filter(({meanings}) => meanings.every(isSomewhere))
        .flatMap(({text, spellings}) => [text, ...spellings]),
    ].map(searchForm),
  ).filter(Boolean);
  const begunBy = find => starts.flatMap(each => find(each)).map(({id}) => id);
  const counted = (kind, ids) =>
    firstWithEvents(
      busiest(browsing, kind, offered).filter(({id}) => ids.includes(id)),
    );

  const inUse = busiest(browsing, 'place', offered).map(({id}) => id);
  // 서울 is the region, not the start of 서울숲.
  const begun = begunBy(start =>
    REGIONS.some(({spellings}) => spellings.includes(start))
      ? []
      : placesStartingWith(start),
  ).filter(id => inUse.includes(id));
  return [
    ...counted('region', [...meant('region'), ...begunBy(regionsStartingWith)]),
    ...firstWithEvents(
      countPlaces(browsing, distinct([...meant('place'), ...begun]), offered),
    ),
    ...counted('district', [
      ...meant('district'),
      ...meant('place').map(id => placeById(id).district),
      ...begunBy(districtsStartingWith),
    ]),
    ...businessesNamed(browsing, starts),
  ];
}

export function suggest(browsing, {query: {q}}) {
  const items = q ? suggestFor(browsing, q) : busiestThisWeek(browsing);
  const instead = items.length === 0 && search(browsing, q).searchedInstead;
  return {items: instead ? suggestFor(browsing, instead) : items};
}
