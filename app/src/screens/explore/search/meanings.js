import {placeById} from '../../../../../rules/places.js';
import i18n from '../../../locales';
import {colors, eventTypeLooks} from '../../../theme';
import {words} from '../../../utils/format';
import {districtName, regionName} from '../../../utils/places';
import {dateName, priceName, timeName} from '../wording';

export const nameOfPlace = id => placeById(id)[i18n.language];

function dayName({preset, weekdays = [], ...range}) {
  const names = weekdays.map(number => words().weekdays[number % 7]).join('·');
  return [
    dateName({when: preset, ...range}),
    names && i18n.t('explore.search.weekdays', {names}),
  ]
    .filter(Boolean)
    .join(' ');
}

const WHERE = {icon: 'location', color: colors.place};

const CHIPS = {
  region: ({id}) => ({...WHERE, title: regionName(id)}),
  district: ({ids}) => ({...WHERE, title: districtName(ids[0])}),
  place: ({id}) => ({...WHERE, title: nameOfPlace(id)}),
  type: ({id}) => ({...eventTypeLooks[id], title: words().eventType(id)}),
  day: day => ({icon: 'calendar', color: colors.date, title: dayName(day)}),
  time: ({id}) => ({icon: 'time', color: colors.time, title: timeName(id)}),
  price: ({maxPriceKrw}) => ({
    icon: 'wallet',
    color: colors.success,
    title: priceName(maxPriceKrw),
  }),
  text: ({text}) => ({icon: 'search', title: text}),
};

/** One of meaningsOf's results as {icon, color, title}. */
export const chipFor = meaning => CHIPS[meaning.kind](meaning);
