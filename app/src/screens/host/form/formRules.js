import {getIn, setIn} from 'formik';
import {array, lazy, object, string} from 'yup';
import {eventProblems} from '../../../../../rules/event.js';
import {
  EVENT_FALLBACKS,
  byGender,
  genderFields,
  keyedBy,
  refundRuleFields,
  ruleOf,
} from '../../../../../rules/eventFields.js';
import {mayLieIn} from '../../../../../rules/eventPlace.js';
import {readBirthYear, readWon} from '../../../../../rules/typed.js';
import {readPoint} from '../../../../../rules/typedPoint.js';
import {readTime} from '../../../../../rules/typedTimes.js';
import i18n from '../../../locales';
import {errorText, ruleText} from '../../../utils/errors';
import {formatDay} from '../../../utils/format';
import yupFrom from '../../../utils/yupFrom';
import {PLAIN_FIELDS, STEP_READERS, bodyOf} from './formValues';
import {FEES, YEARS, capacityOf, chargesInApp, isPriced} from './genderValues';

const word = (rule, values) => i18n.t(`host.rules.${rule}`, values);

const picked = () => string().required(ruleText('enum'));
const time = () => yupFrom({}, {read: readTime, unreadable: word('time')});

function plain(name) {
  const rule = ruleOf(name);
  const check = yupFrom(rule.items ?? rule, {
    optional: name in EVENT_FALLBACKS,
  });
  return rule.items ? array(check) : check;
}

const fees = (values, prefix = '') =>
  keyedBy(FEES, name =>
    yupFrom(ruleOf(name), {
      optional: isPriced(values, prefix + name),
      read: readWon,
      unreadable: word('fee'),
    }),
  );

function seatsTotalProblem(values) {
  const {minimum, maximum} = ruleOf('capacity');
  const total = capacityOf(values);
  return (
    (total < minimum || total > maximum) &&
    word('seatsTotal', {minimum, maximum})
  );
}

const genderRules = (values, gender) =>
  object({
    ...(values.splitSeats && {
      capacity: yupFrom(genderFields.capacity, {
        check: () => seatsTotalProblem(values),
      }),
    }),
    ...(values.splitFees && fees(values, `genders.${gender}.`)),
    ...(values.limitYears &&
      keyedBy(YEARS, name =>
        yupFrom(genderFields[name], {
          optional: true,
          read: readBirthYear,
          unreadable: word('year'),
        }),
      )),
  });

const refundStep = () =>
  object(
    keyedBy(Object.keys(STEP_READERS), name =>
      yupFrom(refundRuleFields[name], {read: STEP_READERS[name]}),
    ),
  );

/** Each field by itself. Those behind a switch that is off are not checked. */
export const fieldRules = lazy(values =>
  object({
    ...keyedBy(PLAIN_FIELDS, plain),
    day: picked(),
    district: picked(),
    startTime: time(),
    endTime: time(),
    point: yupFrom(
      {},
      {
        optional: true,
        read: readPoint,
        unreadable: word('point'),
        check: typed =>
          values.district &&
          !mayLieIn(readPoint(typed), values.district) &&
          word('pointElsewhere'),
      },
    ),
    genders: object(byGender(gender => genderRules(values, gender))),
    ...(!values.splitSeats && {capacity: yupFrom(ruleOf('capacity'))}),
    ...(!values.splitFees && fees(values)),
    ...(chargesInApp(values) && {refundRules: array(refundStep())}),
  }),
);

/** Where a problem that names an event's field belongs on the form. */
export const formFieldOf = (field, values) =>
  ({
    startsAt: 'day',
    endsAt: 'endTime',
    ...(values.splitSeats && {capacity: 'genders.male.capacity'}),
    ...(values.splitFees && {feeKrw: 'genders.male.feeKrw'}),
  })[field] ?? field;

/** Words a broken rule or the server's refusal, with the day of the copy that it is about. */
export function problemText(problem) {
  const {rule, limit, copy} = problem;
  const text = rule
    ? word(rule, {defaultValue: ruleText(rule, limit)})
    : errorText(problem, 'host');
  return copy ? `${formatDay(copy.startsAt)}: ${text}` : text;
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
      .reduce(
        (errors, problem) =>
          setIn(
            errors,
            formFieldOf(problem.field, values),
            problemText(problem),
          ),
        {},
      )
  );
}
