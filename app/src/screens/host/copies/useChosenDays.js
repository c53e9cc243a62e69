import {useState} from 'react';
import {weekdayOf, weeklyDays} from '../../../../../rules/eventCopies.js';
import {
  DAY_MS,
  addDays,
  koreaDay,
  toMs,
} from '../../../../../rules/koreaTime.js';
import useNow from '../../../hooks/useNow';
import {toggled} from './toggled';
import {USUAL_WEEKS} from './WeeksChoice';

/** Weekdays for some weeks after the event's last date, with single days added or taken out. */
export default function useChosenDays(event, laterCopies) {
  const now = useNow();
  const eventDay = koreaDay(event.startsAt);
  const [weekdays, setWeekdays] = useState([weekdayOf(eventDay)]);
  const [weeks, setWeeks] = useState(USUAL_WEEKS);
  const [tapped, setTapped] = useState({});

  // The first day on which a copy could still take applications.
  const minDay = addDays(
    eventDay,
    Math.floor((now - toMs(event.applyUntil)) / DAY_MS) + 1,
  );
  const takenDays = [event, ...laterCopies].map(each =>
    koreaDay(each.startsAt),
  );
  const lastDay = [...takenDays, addDays(minDay, -1)].sort().at(-1);
  const days = [
    ...new Set([
      ...weeklyDays(lastDay, weeks, weekdays),
      ...Object.keys(tapped),
    ]),
  ]
    .filter(day => tapped[day] !== false && day >= minDay)
    .sort();

  return {
    days,
    minDay,
    takenDays,
    weeks,
    setWeeks,
    weekdays,
    toggleWeekday: weekday => setWeekdays(toggled(weekdays, weekday)),
    toggleDay: day => setTapped({...tapped, [day]: !days.includes(day)}),
  };
}
