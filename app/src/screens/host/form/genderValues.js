// Between an event and the form, for what may differ by gender: seats, fees and birth years.
import {getIn} from 'formik';
import {
  byGender,
  genderFields,
  keyedBy,
} from '../../../../../rules/eventFields.js';
import {GENDERS} from '../../../../../rules/fields.js';
import {cleanText} from '../../../../../rules/text.js';
import {
  readBirthYear,
  readWholeNumber,
  readWon,
} from '../../../../../rules/typed.js';
import {formatNumber} from '../../../utils/format';

export const FEES = ['feeKrw', 'doorFeeKrw'];
export const YEARS = ['bornFrom', 'bornTo'];

export const genderPaths = name =>
  GENDERS.map(gender => `genders.${gender}.${name}`);

/** The form's fields that hold one of the FEES. */
export const feePaths = (values, name) =>
  values.splitFees ? genderPaths(name) : [name];

export const BLANK_BY_GENDER = {
  ...keyedBy(['capacity', ...FEES], () => ''),
  genders: byGender(() => keyedBy(Object.keys(genderFields), () => '')),
  splitSeats: false,
  splitFees: false,
  limitYears: false,
};

export function genderValues(event) {
  const {genders} = event;
  const feeOf = (name, gender) => genders[gender][name] ?? event[name];
  const highest = name =>
    Math.max(...GENDERS.map(gender => feeOf(name, gender)));
  return {
    capacity: String(event.capacity),
    ...keyedBy(FEES, name => formatNumber(highest(name))),
    genders: byGender(gender => ({
      ...keyedBy(Object.keys(genderFields), name =>
        String(genders[gender][name] ?? ''),
      ),
      ...keyedBy(FEES, name => formatNumber(feeOf(name, gender))),
    })),
    splitSeats: genders.female.capacity !== undefined,
    splitFees: FEES.some(name => feeOf(name, 'female') !== feeOf(name, 'male')),
    limitYears: GENDERS.some(gender =>
      YEARS.some(name => genders[gender][name]),
    ),
  };
}

// Formik hands empty text to its checks as undefined.
const typedAt = (values, path) => cleanText(getIn(values, path) ?? '');

/** Whether one of the FEES beside `path` is filled in. The other then counts as 0. */
export const isPriced = (values, path) =>
  FEES.some(name => typedAt(values, path.replace(/\w+$/, name)));

const feesOf = (values, name) =>
  feePaths(values, name).map(path =>
    isPriced(values, path) ? readWon(typedAt(values, path) || '0') : null,
  );

export const chargesInApp = values =>
  feesOf(values, 'feeKrw').some(fee => fee !== 0);

export const capacityOf = values =>
  (values.splitSeats ? genderPaths('capacity') : ['capacity'])
    .map(path => readWholeNumber(typedAt(values, path)))
    .reduce((sum, seats) => sum + seats);

export function genderBody(values) {
  const termsOf = gender => {
    const read = (isOn, name, reader) =>
      (isOn ? reader(values.genders[gender][name]) : null) ?? undefined;
    const ownFee = name => {
      const fees = feesOf(values, name);
      return new Set(fees).size > 1 ? fees[GENDERS.indexOf(gender)] : undefined;
    };
    return {
      capacity: read(values.splitSeats, 'capacity', readWholeNumber),
      ...keyedBy(FEES, ownFee),
      ...keyedBy(YEARS, name => read(values.limitYears, name, readBirthYear)),
    };
  };
  return {
    capacity: capacityOf(values),
    ...keyedBy(FEES, name => Math.max(...feesOf(values, name))),
    genders: byGender(termsOf),
  };
}
