import {useState} from 'react';
import {mondayOf, weekFrom} from '../../../../../rules/hosting.js';
import {addDays, koreaDay} from '../../../../../rules/koreaTime.js';
import useNow from '../../../hooks/useNow';
import {useHostWeekQuery} from '../../../store/hostApi';

/** The week on show and its chosen day. Until the host chooses, that is the next event's. */
export default function useWeek(nextStartsAt) {
  const today = koreaDay(useNow());
  const nextDay = nextStartsAt ? koreaDay(nextStartsAt) : today;
  const [chosen, setChosen] = useState(null);
  const from = chosen?.from ?? mondayOf(nextDay);
  const query = useHostWeekQuery(from);
  const events = query.currentData?.items ?? [];
  const days = weekFrom(from);
  const eventsOn = day =>
    events.filter(event => koreaDay(event.startsAt) === day);
  const likelyDays = [
    chosen?.day,
    nextDay,
    today,
    ...events.map(event => koreaDay(event.startsAt)),
    from,
  ];

  return {
    query,
    events,
    days,
    today,
    day: likelyDays.find(day => days.includes(day)),
    eventsOn,
    choose: day => setChosen({from: mondayOf(day), day}),
    step: weeks => setChosen({from: addDays(from, 7 * weeks)}),
  };
}
