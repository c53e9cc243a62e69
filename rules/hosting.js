// The limits of the host's desk, and its weeks and months in Korea time.
import {text} from './fields.js';
import {addDays, inKorea, koreaInstant} from './koreaTime.js';

export const banReason = text(0, 200);
export const waitingNoticeText = text(1, 300);
export const MAX_WAITING_NOTICES = 10;

export const month = {
  type: 'string',
  pattern: '^(19|20|21)\\d\\d-(0[1-9]|1[0-2])$',
};

export const monthOf = day => day.slice(0, 7);

export const monthStart = yearMonth => koreaInstant(`${yearMonth}-01`);

export const addMonths = (yearMonth, count) =>
  inKorea(monthStart(yearMonth)).add(count, 'months').format('YYYY-MM');

export const mondayOf = day =>
  addDays(day, 1 - inKorea(koreaInstant(day)).isoWeekday());

export const weekFrom = firstDay =>
  Array.from({length: 7}, (_, offset) => addDays(firstDay, offset));
