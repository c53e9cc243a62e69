// The facts of an event in words, for the app and for the server's public pages alike.
import {nightLabelDay, tonightEndsAt} from '../finding.js';
import {inKorea, koreaDay, toMs} from '../koreaTime.js';
import {districtById, regionById} from '../regions.js';
import en from './en.js';
import ko from './ko.js';

const time = when => inKorea(when).format('HH:mm');

const number = value => String(value).replace(/\B(?=(\d{3})+$)/g, ',');

const endsOnLaterNight = (startsAt, endsAt) =>
  toMs(endsAt) > toMs(tonightEndsAt(startsAt)) &&
  koreaDay(endsAt) !== koreaDay(startsAt);

function timeWords(phrases) {
  // `when` is an instant or a YYYY-MM-DD day, whose UTC midnight falls on the same day in Korea.
  const dayAs = pattern => when => {
    const moment = inKorea(when);
    return phrases[pattern]({
      year: moment.year(),
      month: phrases.months[moment.month()],
      date: moment.date(),
      weekday: phrases.weekdays[moment.day()],
      weekdayLong: phrases.weekdaysLong[moment.day()],
    });
  };
  const day = dayAs('day');
  const dayTime = when => `${day(when)} ${time(when)}`;
  const night = when => {
    const evening = nightLabelDay(when);
    return evening && dayAs('night')(evening);
  };
  const withNight = (text, startsAt) =>
    night(startsAt) ? `${text} (${night(startsAt)})` : text;
  const nightHours = (startsAt, endsAt) =>
    endsOnLaterNight(startsAt, endsAt)
      ? `${withNight(time(startsAt), startsAt)} – ${dayTime(endsAt)}`
      : withNight(`${time(startsAt)}–${time(endsAt)}`, startsAt);
  return {
    weekdays: phrases.weekdays,
    day,
    dayShort: dayAs('dayShort'),
    dayLong: dayAs('dayLong'),
    date: dayAs('date'),
    month: dayAs('month'),
    weekday: dayAs('weekday'),
    time,
    dayTime,
    night,
    start: startsAt =>
      withNight(`${dayAs('weekday')(startsAt)} ${time(startsAt)}`, startsAt),
    nightHours,
    schedule: (startsAt, endsAt) =>
      `${day(startsAt)} ${nightHours(startsAt, endsAt)}`,
  };
}

function moneyWords(phrases) {
  const won = krw => (krw < 0 ? '-' : '') + phrases.won(number(Math.abs(krw)));
  const fee = krw => (krw ? won(krw) : phrases.free);
  return {
    number,
    won,
    fee,
    price: ({feeKrw, doorFeeKrw}) =>
      doorFeeKrw && !feeKrw
        ? phrases.atDoor(won(doorFeeKrw))
        : fee(feeKrw + (doorFeeKrw ?? 0)),
    priceSplit: ({feeKrw, doorFeeKrw}) =>
      feeKrw && doorFeeKrw
        ? phrases.depositAndDoor(won(feeKrw), won(doorFeeKrw))
        : null,
  };
}

const eventWords = (phrases, language) => ({
  ageBand({bornFrom, bornTo} = {}) {
    if (bornFrom && bornTo) {
      return phrases.bornBetween(bornFrom, bornTo);
    }
    if (bornFrom) {
      return phrases.bornFrom(bornFrom);
    }
    return bornTo ? phrases.bornTo(bornTo) : phrases.anyAdult;
  },
  seats: left => (left > 0 ? phrases.seatsLeft(left) : phrases.full),
  eventType: type => phrases.eventTypes[type],
  gender: gender => phrases.genders[gender],
  place: ({region, district}) =>
    phrases.place(
      [regionById(region), districtById(district)]
        .filter(Boolean)
        .map(names => names[language]),
    ),
  instant: phrases.instant,
});

const wordsFrom = (phrases, language) => ({
  ...timeWords(phrases),
  ...moneyWords(phrases),
  ...eventWords(phrases, language),
});

const WORDS = {ko: wordsFrom(ko, 'ko'), en: wordsFrom(en, 'en')};

/** `language` is 'ko' or 'en'. Every day and time is Korea's. */
export const wordsIn = language => WORDS[language];
