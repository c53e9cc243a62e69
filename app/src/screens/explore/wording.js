import {BAND_LIMITS_KM} from '../../../../rules/distance.js';
import {addDays, koreaDay} from '../../../../rules/koreaTime.js';
import i18n from '../../locales';
import {
  formatDay,
  formatDayLong,
  formatDayRange,
  formatFee,
} from '../../utils/format';
import {districtName, regionName} from '../../utils/places';
import {RESETS, priceLimitOf} from './filters';

const t = (key, values) => i18n.t(`explore.${key}`, values);

const firstAndMore = ([first, ...others]) =>
  others.length > 0 ? `${first} +${others.length}` : first;

export const dateName = ({when, dateFrom, dateTo}) =>
  when ? t(`presets.${when}`) : dateFrom && formatDayRange(dateFrom, dateTo);

export const timeName = time => t(`time.names.${time}`);

const MAN_KRW = 10_000;

/** 무료, or 3만원 이하 · Up to ₩30,000 */
export const priceName = krw =>
  krw
    ? t(krw % MAN_KRW ? 'price.upTo' : 'price.upToRound', {
        won: formatFee(krw),
        man: krw / MAN_KRW,
      })
    : formatFee(0);

const PILL_VALUES = {
  region: ({region = [], district = []}) =>
    firstAndMore([...region.map(regionName), ...district.map(districtName)]),
  date: dateName,
  type: ({type = []}) => firstAndMore(type.map(id => t(`type.short.${id}`))),
  time: ({timeOfDay = []}) => firstAndMore(timeOfDay.map(timeName)),
  price: filters =>
    priceLimitOf(filters) >= 0 && priceName(priceLimitOf(filters)),
  joinable: ({joinable}) => joinable && t('joinable'),
  instant: ({instant}) => instant && t('instant'),
};

/** What a pill says once its filter is set. */
export const pillValue = (kind, filters) => PILL_VALUES[kind](filters);

/** Every pill that is set, as {title, removal}. */
export const appliedFilters = filters =>
  Object.entries(RESETS)
    .map(([kind, removal]) => ({title: pillValue(kind, filters), removal}))
    .filter(({title}) => title);

export const showText = count =>
  t(count === undefined ? 'showUncounted' : 'show', {count});

export const looseningText = ({kind, count, change}) =>
  t(`loosen.${kind}`, {
    count,
    day: change.dateFrom && formatDay(change.dateFrom),
    regions: change.region?.map(regionName).join(', '),
  });

const bandHeading = band =>
  band < BAND_LIMITS_KM.length
    ? t('near.within', {km: BAND_LIMITS_KM[band]})
    : t('near.beyond', {km: BAND_LIMITS_KM.at(-1)});

function dayHeading(day, today) {
  const relative = {[today]: 'today', [addDays(today, 1)]: 'tomorrow'}[day];
  return relative
    ? `${t(relative)} · ${formatDayLong(day)}`
    : formatDayLong(day);
}

/** The events with a {heading} row before each day, or before each distance band. */
export function withHeadings(events, today) {
  const groupOf = event =>
    event && (event.distanceBand ?? koreaDay(event.startsAt));
  return events.flatMap((event, index) => {
    const group = groupOf(event);
    if (group === groupOf(events[index - 1])) return [event];
    const heading =
      typeof group === 'number' ? bandHeading(group) : dayHeading(group, today);
    return [{id: `before:${event.id}`, heading}, event];
  });
}
