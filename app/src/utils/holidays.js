import * as years from '@hyunbinseo/holidays-kr/all';
import i18n from '../locales';

/** The name of a day's public holiday, if it has one. The library has the years gazetted so far. */
export function holidayOn(day) {
  const names = years[`y${day.slice(0, 4)}`]?.[day];
  return names && i18n.t('explore.date.holiday', {names: names.join(', ')});
}
