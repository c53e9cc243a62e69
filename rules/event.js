// What makes an event valid, and when it is over. The server and the app both read these rules.
import {GENDERS, text} from './fields.js';
import {DAY_MS, toMs} from './koreaTime.js';

export const LONGEST_EVENT_MS = 7 * DAY_MS;

/** By the clock, since the sweep that stores `finished` may be a moment behind it. */
export const hasEnded = ({status, endsAt}, now) =>
  status === 'finished' || toMs(now) >= toMs(endsAt);

/** Any event that started before this has ended. It bounds a scan of an index on starts. */
export const earliestUnendedStart = now =>
  new Date(toMs(now) - LONGEST_EVENT_MS);

export const cancelReason = text(1, 300);

const problem = (field, rule, message) => ({field, rule, message});

function scheduleProblems({startsAt, endsAt, applyUntil, answerBy}) {
  const lengthMs = toMs(endsAt) - toMs(startsAt);
  return [
    lengthMs <= 0 && problem('endsAt', 'after_start', 'must be after startsAt'),
    lengthMs > LONGEST_EVENT_MS &&
      problem('endsAt', 'too_long', 'must be within 7 days of startsAt'),
    toMs(applyUntil) > toMs(endsAt) &&
      problem('applyUntil', 'after_end', 'must not be after endsAt'),
    toMs(answerBy) > toMs(startsAt) &&
      problem('answerBy', 'late_answer', 'must not be after startsAt'),
  ];
}

function genderProblems({capacity, genders}) {
  const seats = GENDERS.map(gender => genders[gender]?.capacity);
  return [
    seats.some(count => count !== undefined) &&
      seats[0] + seats[1] !== capacity &&
      problem(
        'capacity',
        'seats_sum',
        'must equal the seats for women plus the seats for men',
      ),
    ...GENDERS.map(
      gender =>
        genders[gender]?.bornFrom > genders[gender]?.bornTo &&
        problem(
          `genders.${gender}.bornTo`,
          'years_reversed',
          'must not be before bornFrom',
        ),
    ),
  ];
}

/** Card processors refuse smaller charges. */
const LEAST_FEE_KRW = 1000;

const feeProblems = ({feeKrw, genders}) =>
  [
    ...GENDERS.map(gender => [
      `genders.${gender}.feeKrw`,
      genders[gender]?.feeKrw,
    ]),
    ['feeKrw', feeKrw],
  ].map(
    ([field, amountKrw]) =>
      amountKrw > 0 &&
      amountKrw < LEAST_FEE_KRW &&
      problem(field, 'least_fee', `must be 0 or at least ${LEAST_FEE_KRW}`),
  );

const refundProblems = ({refundRules}) =>
  refundRules.map(
    ({hoursBeforeStart}, index) =>
      refundRules.findIndex(
        rule => rule.hoursBeforeStart === hoursBeforeStart,
      ) < index &&
      problem(
        `refundRules.${index}.hoursBeforeStart`,
        'repeated_hours',
        'is the same as in an earlier rule',
      ),
  );

/** What is wrong between the fields of a whole event, as `{field, rule, message}`. */
export const eventProblems = event =>
  [
    ...scheduleProblems(event),
    ...genderProblems(event),
    ...feeProblems(event),
    ...refundProblems(event),
  ].filter(Boolean);

/** Why nobody could apply if the event were published at `now`, or null. */
export function lateProblem({startsAt, applyUntil, answerBy}, now) {
  if (toMs(applyUntil) > toMs(now)) {
    return null;
  }
  if (toMs(startsAt) <= toMs(now)) {
    return problem('startsAt', 'past', 'has already passed');
  }
  const field = toMs(answerBy) <= toMs(now) ? 'answerBy' : 'applyUntil';
  return problem(field, 'past', 'has already passed');
}

/** Both deadlines default to the start, and an earlier answer closes applications too. */
export function withDeadlines(event) {
  const answerBy = event.answerBy ?? event.startsAt;
  const applyUntil = event.applyUntil ?? event.startsAt;
  const closesEarly =
    toMs(answerBy) < Math.min(toMs(event.startsAt), toMs(applyUntil));
  return {...event, answerBy, applyUntil: closesEarly ? answerBy : applyUntil};
}
