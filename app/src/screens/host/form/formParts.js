// The parts of an event that are changed as one, and how each is put into words.
import {GENDERS} from '../../../../../rules/fields.js';
import i18n from '../../../locales';
import {formatDayTime, formatFee, formatSchedule} from '../../../utils/format';
import {placeName} from '../../../utils/places';
import {bodyOf} from './formValues';

const t = (key, options) => i18n.t(key, options);
const ofGenders = (...names) =>
  GENDERS.flatMap(gender => names.map(name => gender + name));
const eachGender = ({genders}, word) =>
  GENDERS.map(
    gender => `${t(`common.gender.${gender}`)} ${word(genders[gender])}`,
  ).join(' · ');

export const refundWords = rules =>
  rules
    .map(({hoursBeforeStart: hours, percent}) =>
      hours > 0 && hours % 24 === 0
        ? t('host.form.refundDays', {count: hours / 24, percent})
        : t('host.form.refundHours', {count: hours, percent}),
    )
    .join(' · ');

const alone = name => ({fields: [name], word: event => event[name]});

const PARTS = {
  title: alone('title'),
  type: {fields: ['type'], word: ({type}) => t(`common.eventType.${type}`)},
  description: alone('description'),
  photos: {
    fields: ['photoIds'],
    word: ({photoIds}) => t('host.form.photoCount', {count: photoIds.length}),
  },
  schedule: {
    fields: ['day', 'startTime', 'endTime', 'extraDays'],
    word: ({startsAt, endsAt}) => formatSchedule(startsAt, endsAt),
  },
  applyUntil: {
    fields: ['applyUntil'],
    word: ({applyUntil}) => formatDayTime(applyUntil),
  },
  answerBy: {
    fields: ['answerBy'],
    word: ({answerBy}) => formatDayTime(answerBy),
  },
  venue: {
    fields: ['region', 'district', 'venueName', 'venueArea', 'address'],
    word: event =>
      [event.venueName, placeName(event), event.venueArea, event.address]
        .filter(Boolean)
        .join(' · '),
  },
  capacity: {
    fields: ['capacity', 'splitSeats', ...ofGenders('Seats')],
    word: (event, {splitSeats}) =>
      splitSeats
        ? eachGender(event, ({capacity}) => capacity)
        : String(event.capacity),
  },
  fee: {
    fields: ['feeKrw', 'splitFees', ...ofGenders('Fee')],
    word: (event, {splitFees}) =>
      splitFees
        ? eachGender(event, ({feeKrw}) => formatFee(feeKrw))
        : formatFee(event.feeKrw),
  },
  years: {
    fields: ['limitYears', ...ofGenders('BornFrom', 'BornTo')],
    word: (event, {limitYears}) =>
      limitYears &&
      eachGender(
        event,
        ({bornFrom = '', bornTo = ''}) => `${bornFrom}–${bornTo}`,
      ),
  },
  conditions: alone('conditions'),
  refunds: {
    fields: ['refundRules'],
    word: ({refundRules}) => refundWords(refundRules),
  },
};

const partOf = (values, fields) =>
  Object.fromEntries(fields.map(field => [field, values[field]]));

/**
 * Joins a colleague's saved values with those typed here, both made from `base`. What only
 * the colleague changed is taken. Where both did, the typed part stays and `clashes` is set.
 */
export function mergeEdits({base, mine, theirs}) {
  const values = {...mine};
  const changes = [];
  for (const [name, {fields, word}] of Object.entries(PARTS)) {
    const [was, typed, saved] = [base, mine, theirs].map(side =>
      JSON.stringify(partOf(side, fields)),
    );
    if (saved === was) continue;
    const part = partOf(theirs, fields);
    const clashes = typed !== was && typed !== saved;
    if (!clashes) Object.assign(values, part);
    const words = word(bodyOf(theirs), theirs) || t('host.form.nothing');
    changes.push({name, words, part, clashes});
  }
  return {values, changes};
}
