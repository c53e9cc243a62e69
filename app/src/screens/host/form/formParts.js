// The parts of an event that are changed as one, and how each is put into words.
import {getIn, setIn} from 'formik';
import {doorFeeFor, feeFor} from '../../../../../rules/eligibility.js';
import {keyedBy} from '../../../../../rules/eventFields.js';
import {GENDERS} from '../../../../../rules/fields.js';
import {cleanText} from '../../../../../rules/text.js';
import {readPoint} from '../../../../../rules/typedPoint.js';
import i18n from '../../../locales';
import {formatPrice, formatPriceSplit} from '../../../utils/format';
import {placeName} from '../../../utils/places';
import {PLAIN_FIELDS, bodyOf, pointText, refundRulesOf} from './formValues';
import {leadWords, refundWords, scheduleWords} from './formWords';
import {FEES, YEARS, genderPaths} from './genderValues';

const word = (key, values) => i18n.t(`host.form.${key}`, values);
const joined = texts => texts.filter(Boolean).join(' · ');

function eachGender(wordsFor, {evenIfAlike} = {}) {
  const [first, second] = GENDERS.map(wordsFor);
  return first === second && !evenIfAlike
    ? first
    : joined(
        GENDERS.map(
          gender =>
            `${i18n.t(`common.gender.${gender}`)} ${wordsFor(gender) || word('nothing')}`,
        ),
      );
}

const priceWords = fees => formatPriceSplit(fees) ?? formatPrice(fees);

const plainWords = value =>
  typeof value === 'boolean'
    ? word(value ? 'on' : 'off')
    : joined([value].flat().map(cleanText));

const alone = (name, wordsOf = plainWords) => ({
  paths: [name],
  words: values => wordsOf(values[name]),
});

const PLACE = ['region', 'district'];

// `words(values, body)` also tells whether two spellings mean the same, unless `isExact`.
const PARTS = {
  status: alone('status', status => word(`statuses.${status}`)),
  ...keyedBy(
    PLAIN_FIELDS.filter(name => !PLACE.includes(name)),
    alone,
  ),
  type: alone('type', type => i18n.t(`common.eventType.${type}`)),
  approval: alone('approval', approval => word(`approvals.${approval}`)),
  photoIds: {
    ...alone('photoIds', ids => word('photoCount', {count: ids.length})),
    isExact: true,
  },
  schedule: {
    paths: ['day', 'startTime', 'endTime', 'nights'],
    words: (values, body) => body.startsAt && scheduleWords(body),
  },
  applyUntil: alone('applyUntil', leadWords),
  answerBy: alone('answerBy', leadWords),
  place: {
    paths: [...PLACE, 'point'],
    words: values =>
      joined([placeName(values), pointText(readPoint(values.point))]),
  },
  capacity: {
    paths: ['splitSeats', 'capacity', ...genderPaths('capacity')],
    words: ({splitSeats}, {capacity, genders}) =>
      eachGender(gender => String(genders[gender].capacity ?? capacity), {
        evenIfAlike: splitSeats,
      }),
  },
  price: {
    paths: ['splitFees', ...FEES, ...FEES.flatMap(genderPaths)],
    words: (values, body) =>
      eachGender(gender =>
        priceWords({
          feeKrw: feeFor(body, gender),
          doorFeeKrw: doorFeeFor(body, gender),
        }),
      ),
  },
  years: {
    paths: ['limitYears', ...YEARS.flatMap(genderPaths)],
    words: (values, {genders}) =>
      eachGender(gender => {
        const years = YEARS.map(name => genders[gender][name]);
        return years.some(Boolean) ? years.join('–') : '';
      }),
  },
  refunds: {
    paths: ['refundRules'],
    words: values => refundWords(refundRulesOf(values)),
  },
};

export const partWords = (values, name) =>
  PARTS[name].words(values, bodyOf(values)) || word('nothing');

export function isSamePart(one, other, name) {
  const meaning = values =>
    PARTS[name].isExact ? String(values[name]) : partWords(values, name);
  return meaning(one) === meaning(other);
}

export const withPartOf = (values, source, name) =>
  PARTS[name].paths.reduce(
    (all, path) => setIn(all, path, getIn(source, path)),
    values,
  );

/**
 * Joins a colleague's saved values with those typed here, both made from `base`. What only
 * the colleague changed is taken. Where both did, the typed part stays and `clashes` is set.
 */
export function mergeEdits({base, mine, theirs}) {
  const changes = Object.keys(PARTS)
    .filter(
      name =>
        !isSamePart(theirs, base, name) && !isSamePart(theirs, mine, name),
    )
    .map(name => ({
      name,
      was: partWords(base, name),
      now: partWords(theirs, name),
      clashes: !isSamePart(mine, base, name),
    }));
  const values = changes
    .filter(({clashes}) => !clashes)
    .reduce((all, {name}) => withPartOf(all, theirs, name), {
      ...mine,
      status: theirs.status,
    });
  return {values, changes};
}
