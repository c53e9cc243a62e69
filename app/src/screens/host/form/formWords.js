import {MINUTE_MS, koreaDay} from '../../../../../rules/koreaTime.js';
import i18n from '../../../locales';
import {formatDayTime, formatNight, formatTime} from '../../../utils/format';
import {UNTIL_END, lengthMinutes} from './scheduleValues';

const word = (key, values) => i18n.t(`host.form.${key}`, values);

export const refundWords = rules =>
  rules
    .map(({hoursBeforeStart: hours, percent}) =>
      hours > 0 && hours % 24 === 0
        ? word('refundDays', {count: hours / 24, percent})
        : word('refundHours', {count: hours, percent}),
    )
    .join(' · ');

export function leadWords(leadMs) {
  if (leadMs === UNTIL_END) return word('lead.end');
  if (leadMs === 0) return word('lead.start');
  const length = lengthWords(Math.ceil(Math.abs(leadMs) / MINUTE_MS));
  return word(leadMs > 0 ? 'lead.before' : 'lead.after', {length});
}

function lengthWords(allMinutes) {
  const [hours, minutes] = [Math.floor(allMinutes / 60), allMinutes % 60];
  return [
    hours > 0 && word('hours', {hours}),
    minutes > 0 && word('minutes', {minutes}),
  ]
    .filter(Boolean)
    .join(' ');
}

/** 3월 5일 (금) 22:00부터 3월 6일 (토) 02:00까지 · 4시간 */
export function scheduleWords(schedule) {
  const {startsAt, endsAt} = schedule;
  const endsThatDay = koreaDay(endsAt) === koreaDay(startsAt);
  return word('scheduleRead', {
    from: formatDayTime(startsAt),
    to: (endsThatDay ? formatTime : formatDayTime)(endsAt),
    length: [formatNight(startsAt), lengthWords(lengthMinutes(schedule))]
      .filter(Boolean)
      .join(', '),
  });
}
