// Filters have the names of GET /events' parameters, except that `when` may be any preset.
import {EVENT_TYPES, REGION_IDS} from '../../../../rules/fields.js';
import {
  DATE_PRESETS,
  MAX_SEARCH_LENGTH,
  MAX_SEARCH_WORDS,
} from '../../../../rules/finding.js';
import {districtById} from '../../../../rules/regions.js';
import {cleanText, textLength} from '../../../../rules/text.js';

export const ANYWHERE = {region: null, district: null};
export const ANY_DATE = {when: null, dateFrom: null, dateTo: null};
export const ANY_PRICE = {free: null, maxPriceKrw: null};

/** The change that clears each pill. */
export const RESETS = {
  region: ANYWHERE,
  date: ANY_DATE,
  type: {type: null},
  time: {timeOfDay: null},
  price: ANY_PRICE,
  joinable: {joinable: null},
  instant: {instant: null},
};

export const priceLimitOf = ({free, maxPriceKrw}) => (free ? 0 : maxPriceKrw);

/** Filters with a change merged in. What is empty is left out, so equal searches share a cache key. */
export const changed = (filters, change) =>
  Object.fromEntries(
    Object.entries({...filters, ...change})
      .filter(([, value]) => value && value.length !== 0)
      .map(([name, value]) => [
        name,
        Array.isArray(value) ? [...value].sort() : value,
      ]),
  );

export const toggled = (list = [], item) =>
  list.includes(item) ? list.filter(each => each !== item) : [...list, item];

/** A whole region stands for its districts, so it replaces them. */
export const regionToggled = ({region, district}, id) => ({
  region: toggled(region, id),
  district: district?.filter(each => districtById(each).region !== id),
});

export const districtToggled = ({region, district}, id) => ({
  region: region?.filter(each => each !== districtById(id).region),
  district: toggled(district, id),
});

/** The first tap picks one day, a later day ends the range, and any other tap starts again. */
export function dayPicked({dateFrom, dateTo}, day) {
  const isOneDay = Boolean(dateFrom) && dateFrom === dateTo;
  if (isOneDay && day === dateFrom) return ANY_DATE;
  const first = isOneDay && day > dateFrom ? dateFrom : day;
  return {when: null, dateFrom: first, dateTo: day};
}

/** Saved filters, without a date range that has passed since. */
export const stillValid = (filters, today) =>
  filters.dateTo < today ? changed(filters, ANY_DATE) : filters;

export const tidySearch = typed => cleanText(typed).replace(/\s+/g, ' ');

/** The limit that a search breaks, as {rule, limit}, or null. */
export function searchProblem(term) {
  if (textLength(term) > MAX_SEARCH_LENGTH)
    return {rule: 'tooLong', limit: MAX_SEARCH_LENGTH};
  if (term.split(/[ ,]/).filter(Boolean).length > MAX_SEARCH_WORDS)
    return {rule: 'tooManyWords', limit: MAX_SEARCH_WORDS};
  return null;
}

/** The filters that a link or a button on Home asks for, or null. Unknown values are ignored. */
export function linkedFilters({type, region, when, search, all} = {}) {
  const q = typeof search === 'string' && tidySearch(search);
  const filters = changed(null, {
    type: EVENT_TYPES.includes(type) && [type],
    region: REGION_IDS.includes(region) && [region],
    when: DATE_PRESETS.includes(when) && when,
    q: q && !searchProblem(q) && q,
  });
  return all || Object.keys(filters).length > 0 ? filters : null;
}
