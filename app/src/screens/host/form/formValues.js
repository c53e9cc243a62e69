// Between an event and what the form holds, which is text as typed.
import {
  EVENT_FALLBACKS,
  EVENT_FIELDS,
  VENUE_FIELDS,
  fieldNames,
  keyedBy,
  ruleOf,
} from '../../../../../rules/eventFields.js';
import {
  namedPoint,
  ownPoint,
  pointFields,
} from '../../../../../rules/eventPlace.js';
import {DAY_MS, addDays, toMs} from '../../../../../rules/koreaTime.js';
import {cleanText} from '../../../../../rules/text.js';
import {
  readHours,
  readPercent,
  readWholeNumber,
} from '../../../../../rules/typed.js';
import {readPoint} from '../../../../../rules/typedPoint.js';
import {
  BLANK_BY_GENDER,
  chargesInApp,
  genderBody,
  genderValues,
} from './genderValues';
import {BLANK_SCHEDULE, scheduleOf, scheduleValues} from './scheduleValues';

const WEEK_MS = 7 * DAY_MS;

const RESHAPED = [
  ...['status', 'startsAt', 'endsAt', 'approxLat', 'approxLng', 'refundRules'],
  ...Object.keys({...BLANK_SCHEDULE, ...BLANK_BY_GENDER}),
];

/** The fields that the form holds under their own names. Their rules say all that it needs to know. */
export const PLAIN_FIELDS = fieldNames().filter(
  name => !RESHAPED.includes(name),
);

const plainValues = (event, names = PLAIN_FIELDS) =>
  keyedBy(names, name =>
    typeof event[name] === 'number' ? String(event[name]) : (event[name] ?? ''),
  );

function readPlain(typed, name) {
  const {type} = ruleOf(name);
  if (typed === '') return EVENT_FALLBACKS[name];
  if (type === 'array') return typed.filter(cleanText);
  return type === 'integer' ? readWholeNumber(typed) : typed;
}

export const STEP_READERS = {hoursBeforeStart: readHours, percent: readPercent};
const mapSteps = (steps, change) =>
  steps.map(step =>
    keyedBy(Object.keys(STEP_READERS), name => change(step[name], name)),
  );

export const typedRules = rules => mapSteps(rules, String);

export const refundRulesOf = values =>
  mapSteps(values.refundRules, (typed, name) => STEP_READERS[name](typed));

const presetOf = (...steps) =>
  steps.map(([hoursBeforeStart, percent]) => ({hoursBeforeStart, percent}));

export const REFUND_PRESETS = {
  flexible: presetOf([24, 100], [3, 50]),
  standard: presetOf([72, 100], [24, 50]),
  strict: presetOf([168, 100], [72, 50]),
};

const DEFAULTS = keyedBy(
  fieldNames(),
  name => EVENT_FIELDS[name].formDefault ?? EVENT_FALLBACKS[name],
);

export const blankValues = region => ({
  ...plainValues({...DEFAULTS, region}),
  ...BLANK_SCHEDULE,
  ...BLANK_BY_GENDER,
  status: 'draft',
  point: '',
  refundRules: typedRules(REFUND_PRESETS.standard),
});

export const pointText = point =>
  point ? `${point.lat.toFixed(2)}, ${point.lng.toFixed(2)}` : '';

export const venueValues = venue => ({
  ...plainValues(
    venue,
    PLAIN_FIELDS.filter(name => VENUE_FIELDS.includes(name)),
  ),
  point: pointText(ownPoint(venue)),
});

export function valuesOf(saved) {
  // An event saved on the device by an earlier release lacks the newer fields.
  const event = {...EVENT_FALLBACKS, ...saved};
  const byGender = genderValues(event);
  const hasRules = chargesInApp(byGender) || event.refundRules.length > 0;
  return {
    ...plainValues(event),
    ...scheduleValues(event),
    ...venueValues(event),
    ...byGender,
    status: event.status,
    refundRules: typedRules(
      hasRules ? event.refundRules : REFUND_PRESETS.standard,
    ),
  };
}

export const differ = (values, others) =>
  JSON.stringify(values) !== JSON.stringify(others);

/** The same event on the first later day of the same weekday that is still ahead. */
export function copyValues(event, now) {
  const weeksGone = Math.floor((now - toMs(event.startsAt)) / WEEK_MS);
  const values = valuesOf(event);
  return {
    ...values,
    status: 'draft',
    day: addDays(values.day, 7 * (Math.max(weeksGone, 0) + 1)),
  };
}

/** The request's body. `event` is the stored one when editing. */
export const bodyOf = (values, event) => ({
  ...keyedBy(PLAIN_FIELDS, name => readPlain(values[name], name)),
  ...scheduleOf(values, event),
  ...genderBody(values),
  ...(values.district &&
    pointFields(readPoint(values.point) ?? namedPoint(values))),
  refundRules: chargesInApp(values)
    ? refundRulesOf(values)
    : (event?.refundRules ?? []),
});
