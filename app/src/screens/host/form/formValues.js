// Between an event and what the form holds, which is text as typed.
import {feeFor} from '../../../../../rules/eligibility.js';
import {withDeadlines} from '../../../../../rules/event.js';
import {GENDERS} from '../../../../../rules/fields.js';
import {
  DAY_MS,
  MINUTE_MS,
  addDays,
  koreaDay,
  koreaInstant,
  toMs,
} from '../../../../../rules/koreaTime.js';
import {
  readTime,
  readWholeNumber,
  readWon,
} from '../../../../../rules/typed.js';
import {formatNumber, formatTime} from '../../../utils/format';

export const UNTIL_END = 'end';
const WEEK_MS = 7 * DAY_MS;

export const typedRules = rules =>
  rules.map(({hoursBeforeStart, percent}) => ({
    hoursBeforeStart: String(hoursBeforeStart),
    percent: String(percent),
  }));

const presetOf = (...steps) =>
  steps.map(([hoursBeforeStart, percent]) => ({hoursBeforeStart, percent}));

export const REFUND_PRESETS = {
  flexible: presetOf([24, 100], [3, 50]),
  standard: presetOf([72, 100], [24, 50]),
  strict: presetOf([168, 100], [72, 50]),
};

/** 1992, or 92 as in 92년생. */
export function readBirthYear(typed) {
  const year = readWholeNumber(typed);
  if (year === null || year >= 100) return year;
  return year + (year < 30 ? 2000 : 1900);
}

const perGender = fieldsOf =>
  Object.fromEntries(
    GENDERS.flatMap(gender =>
      Object.entries(fieldsOf(gender)).map(([name, value]) => [
        gender + name,
        value,
      ]),
    ),
  );

export const blankValues = region => ({
  title: '',
  type: '',
  description: '',
  photoIds: [],
  day: '',
  startTime: '',
  endTime: '',
  extraDays: 0,
  // Each deadline is milliseconds before the start, so that it moves with the day.
  applyUntil: 0,
  answerBy: 0,
  region: region ?? '',
  district: '',
  venueName: '',
  venueArea: '',
  address: '',
  capacity: '',
  feeKrw: '',
  splitSeats: false,
  splitFees: false,
  limitYears: false,
  ...perGender(() => ({Seats: '', Fee: '', BornFrom: '', BornTo: ''})),
  conditions: '',
  refundRules: typedRules(REFUND_PRESETS.standard),
});

const asTyped = value => String(value ?? '');

export const venueValues = venue => ({
  region: venue.region,
  district: venue.district,
  venueName: venue.venueName,
  venueArea: venue.venueArea,
  address: asTyped(venue.address),
});

function deadlineValues({startsAt, endsAt, applyUntil, answerBy}) {
  const lead = deadline => toMs(startsAt) - toMs(deadline);
  const ownLead = applyUntil === answerBy ? 0 : lead(applyUntil);
  return {
    applyUntil: applyUntil === endsAt ? UNTIL_END : ownLead,
    answerBy: lead(answerBy),
  };
}

export function valuesOf(event) {
  const {startsAt, endsAt, genders} = event;
  const fees = GENDERS.map(gender => feeFor(event, gender));
  const isFree = Math.max(...fees) === 0;
  return {
    title: event.title,
    type: event.type,
    description: event.description,
    photoIds: event.photoIds,
    day: koreaDay(startsAt),
    startTime: formatTime(startsAt),
    endTime: formatTime(endsAt),
    extraDays: Math.floor((toMs(endsAt) - toMs(startsAt)) / DAY_MS),
    ...deadlineValues(event),
    ...venueValues(event),
    capacity: asTyped(event.capacity),
    feeKrw: formatNumber(Math.max(...fees)),
    splitSeats: genders.female.capacity !== undefined,
    splitFees: fees[0] !== fees[1],
    limitYears: GENDERS.some(
      gender => genders[gender].bornFrom || genders[gender].bornTo,
    ),
    ...perGender(gender => ({
      Seats: asTyped(genders[gender].capacity),
      Fee: formatNumber(feeFor(event, gender)),
      BornFrom: asTyped(genders[gender].bornFrom),
      BornTo: asTyped(genders[gender].bornTo),
    })),
    conditions: event.conditions,
    refundRules: typedRules(
      isFree && event.refundRules.length === 0
        ? REFUND_PRESETS.standard
        : event.refundRules,
    ),
  };
}

/** The same event on the first later day of the same weekday that is still ahead. */
export function copyValues(event, now) {
  const weeksGone = Math.floor((now - toMs(event.startsAt)) / WEEK_MS);
  const values = valuesOf(event);
  return {
    ...values,
    day: addDays(values.day, 7 * (Math.max(weeksGone, 0) + 1)),
  };
}

// The form shows whole minutes, and dropping an event's seconds would count as moving it.
const keepingSeconds = (typedMs, stored) =>
  stored && Math.floor(toMs(stored) / MINUTE_MS) * MINUTE_MS === typedMs
    ? toMs(stored)
    : typedMs;

/** The four instants, or null until the day and times can be read. An earlier end is the next day's. */
export function scheduleOf(values, event) {
  const [start, end] = [values.startTime, values.endTime].map(readTime);
  if (!values.day || !start || !end) return null;
  const endDay = addDays(values.day, values.extraDays + Number(end < start));
  const startMs = keepingSeconds(
    toMs(koreaInstant(values.day, start)),
    event?.startsAt,
  );
  const endMs = keepingSeconds(toMs(koreaInstant(endDay, end)), event?.endsAt);
  const iso = ms => new Date(ms).toISOString();
  return withDeadlines({
    startsAt: iso(startMs),
    endsAt: iso(endMs),
    applyUntil: iso(
      values.applyUntil === UNTIL_END ? endMs : startMs - values.applyUntil,
    ),
    answerBy: iso(startMs - values.answerBy),
  });
}

const feesOf = values =>
  (values.splitFees ? [values.femaleFee, values.maleFee] : [values.feeKrw]).map(
    readWon,
  );

export const isFree = values => feesOf(values).every(fee => fee === 0);

export const capacityOf = values =>
  values.splitSeats
    ? readWholeNumber(values.femaleSeats) + readWholeNumber(values.maleSeats)
    : readWholeNumber(values.capacity);

function genderTermsOf(values, gender) {
  const read = (isOn, name, reader) =>
    (isOn ? reader(values[gender + name]) : null) ?? undefined;
  return {
    capacity: read(values.splitSeats, 'Seats', readWholeNumber),
    feeKrw: read(values.splitFees, 'Fee', readWon),
    bornFrom: read(values.limitYears, 'BornFrom', readBirthYear),
    bornTo: read(values.limitYears, 'BornTo', readBirthYear),
  };
}

export const refundRulesOf = values =>
  values.refundRules.map(rule => ({
    hoursBeforeStart: readWholeNumber(rule.hoursBeforeStart),
    percent: readWholeNumber(rule.percent),
  }));

/** The request's body. `event` is the stored one when editing. */
export const bodyOf = (values, event) => ({
  title: values.title,
  type: values.type,
  description: values.description,
  photoIds: values.photoIds,
  ...scheduleOf(values, event),
  ...venueValues(values),
  capacity: capacityOf(values),
  feeKrw: Math.max(...feesOf(values)),
  genders: Object.fromEntries(
    GENDERS.map(gender => [gender, genderTermsOf(values, gender)]),
  ),
  conditions: values.conditions,
  refundRules: isFree(values) ? [] : refundRulesOf(values),
});
