import {BAND_LIMITS_KM} from '../../../../rules/distance.js';
import {addDays, koreaDay} from '../../../../rules/koreaTime.js';
import {districtById} from '../../../../rules/regions.js';
import i18n from '../../locales';
import {formatDay, formatDayLong, formatDayRange} from '../../utils/format';
import {districtName, placeName, regionName} from '../../utils/places';
import {ANY_DATE, toggled} from './filters';

const t = (key, values) => i18n.t(`explore.${key}`, values);

export const typeName = type => i18n.t(`common.eventType.${type}`);

export const districtInRegion = id =>
  placeName({region: districtById(id).region, district: id});

const firstAndMore = ([first, ...others]) =>
  others.length > 0 ? `${first} +${others.length}` : first;

const dateName = ({when, dateFrom, dateTo}) =>
  when ? t(`presets.${when}`) : dateFrom && formatDayRange(dateFrom, dateTo);

/** What each pill says once its filter is set. */
export const pillValues = ({
  region = [],
  district = [],
  type = [],
  ...dates
}) => ({
  region: firstAndMore([
    ...region.map(regionName),
    ...district.map(districtName),
  ]),
  date: dateName(dates),
  type: firstAndMore(type.map(typeName)),
});

/** Every applied value, as {title, removal}. */
export function appliedValues(filters) {
  const listed = (name, nameOf) =>
    (filters[name] ?? []).map(id => ({
      title: nameOf(id),
      removal: {[name]: toggled(filters[name], id)},
    }));
  return [
    ...listed('region', regionName),
    ...listed('district', districtInRegion),
    ...listed('type', typeName),
    {title: dateName(filters), removal: ANY_DATE},
    {title: filters.joinable && t('joinable.short'), removal: {joinable: null}},
    {title: filters.free && t('free.short'), removal: {free: null}},
  ].filter(({title}) => title);
}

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
