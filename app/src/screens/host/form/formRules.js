import {getIn, setIn} from 'formik';
import {array, lazy, object, string} from 'yup';
import {eventProblems} from '../../../../../rules/event.js';
import {
  genderFields,
  optionalEventFields,
  refundRuleFields,
  requiredEventFields,
} from '../../../../../rules/eventFields.js';
import {GENDERS} from '../../../../../rules/fields.js';
import {readTime, readWon} from '../../../../../rules/typed.js';
import i18n from '../../../locales';
import {errorText, ruleText} from '../../../utils/errors';
import yupFrom from '../../../utils/yupFrom';
import {
  blankValues,
  bodyOf,
  capacityOf,
  isFree,
  readBirthYear,
} from './formValues';

export const FIELDS = {...requiredEventFields, ...optionalEventFields};

const PLAIN = [
  'title',
  'type',
  'region',
  'venueName',
  'venueArea',
  'conditions',
];

const picked = () => string().required(ruleText('enum'));
const time = () =>
  yupFrom({}, {read: readTime, unreadable: i18n.t('host.rules.time')});
const fee = () =>
  yupFrom(FIELDS.feeKrw, {read: readWon, unreadable: i18n.t('host.rules.fee')});
const year = () =>
  yupFrom(genderFields.bornFrom, {optional: true, read: readBirthYear});

function seatsTotalProblem(values) {
  const {minimum, maximum} = FIELDS.capacity;
  const total = capacityOf(values);
  return (
    (total < minimum || total > maximum) &&
    i18n.t('host.rules.seatsTotal', {minimum, maximum})
  );
}

const eachGender = (name, rule) =>
  Object.fromEntries(GENDERS.map(gender => [gender + name, rule()]));

/** Each field by itself. Those behind a switch that is off are not checked. */
export const fieldRules = lazy(given => {
  // Formik hands over empty text as undefined.
  const values = {
    ...blankValues(),
    ...Object.fromEntries(
      Object.entries(given).filter(([, value]) => value !== undefined),
    ),
  };
  return object({
    ...Object.fromEntries(PLAIN.map(name => [name, yupFrom(FIELDS[name])])),
    description: yupFrom(FIELDS.description, {optional: true}),
    address: yupFrom(FIELDS.address, {optional: true}),
    day: picked(),
    district: picked(),
    startTime: time(),
    endTime: time(),
    ...(values.splitSeats
      ? eachGender('Seats', () =>
          yupFrom(genderFields.capacity, {
            check: () => seatsTotalProblem(values),
          }),
        )
      : {capacity: yupFrom(FIELDS.capacity)}),
    ...(values.splitFees ? eachGender('Fee', fee) : {feeKrw: fee()}),
    ...(values.limitYears && {
      ...eachGender('BornFrom', year),
      ...eachGender('BornTo', year),
    }),
    ...(!isFree(values) && {
      refundRules: array(
        object({
          hoursBeforeStart: yupFrom(refundRuleFields.hoursBeforeStart),
          percent: yupFrom(refundRuleFields.percent),
        }),
      ),
    }),
  });
});

const FORM_FIELDS = {
  startsAt: 'day',
  endsAt: 'endTime',
  ...Object.fromEntries(
    GENDERS.flatMap(gender => [
      [`genders.${gender}.capacity`, `${gender}Seats`],
      [`genders.${gender}.bornTo`, `${gender}BornTo`],
    ]),
  ),
};

/** Where a problem that names an event's field belongs on the form, and its words. */
export function placeProblem({field, rule, ...error}, values) {
  const isTotal = field === 'capacity' && values.splitSeats;
  return {
    name: isTotal ? 'maleSeats' : (FORM_FIELDS[field] ?? field),
    text: rule
      ? i18n.t(`host.rules.${rule}`, {
          defaultValue: ruleText(rule, error.limit),
        })
      : errorText(error, 'host'),
  };
}

/** The rules between fields, as Formik's errors. */
export function crossFieldErrors(values) {
  const body = bodyOf(values);
  return (
    eventProblems(body)
      // What cannot be read yet has its own error.
      .filter(({field}) => getIn(body, field) !== null)
      // The form adds the seats up itself.
      .filter(({rule}) => rule !== 'seats_sum')
      .map(problem => placeProblem(problem, values))
      .reduce((errors, {name, text}) => setIn(errors, name, text), {})
  );
}
