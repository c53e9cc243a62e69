// What is allowed but is more often a slip. The host is asked before it is saved.
import {ADULT_AGE} from '../../../../../rules/age.js';
import {inKorea} from '../../../../../rules/koreaTime.js';
import {confirm} from '../../../components';
import i18n from '../../../locales';
import {serverNow} from '../../../services/connection/serverClock';
import {isSamePart, partWords} from './formParts';
import {bodyOf} from './formValues';
import {YEARS} from './genderValues';
import {lengthMinutes, timesOf} from './scheduleValues';

const LONGEST_EVENING_MINUTES = 12 * 60;
const OLDEST_GUEST_AGE = 100;

function isNoAdults(year) {
  const age = inKorea(serverNow()).year() - year;
  return age < ADULT_AGE || age > OLDEST_GUEST_AGE;
}

const DOUBTS = {
  morning: {
    part: 'schedule',
    field: 'startTime',
    arises: values => timesOf(values).isStartUnsure,
  },
  long: {
    part: 'schedule',
    field: 'endTime',
    arises: ({nights}, body) =>
      nights === 0 && lengthMinutes(body) > LONGEST_EVENING_MINUTES,
  },
  years: {
    part: 'years',
    field: 'limitYears',
    arises: (values, {genders}) =>
      Object.values(genders).some(terms =>
        YEARS.some(name => isNoAdults(terms[name])),
      ),
  },
  rising: {
    part: 'refunds',
    field: 'refundRules',
    arises: (values, {refundRules}) =>
      refundRules.some(earlier =>
        refundRules.some(
          later =>
            later.hoursBeforeStart < earlier.hoursBeforeStart &&
            later.percent > earlier.percent,
        ),
      ),
  },
};

/** Asks about each doubt in what differs from `before`. Resolves the field that the host wants to mend, if any. */
export async function askAboutDoubts(values, before) {
  for (const [name, {part, field, arises}] of Object.entries(DOUBTS)) {
    if (isSamePart(values, before, part) || !arises(values, bodyOf(values)))
      continue;
    const isMeant = await confirm({
      title: i18n.t(`host.doubts.${name}`),
      text: partWords(values, part),
      confirmTitle: i18n.t('host.doubts.keep'),
      cancelTitle: i18n.t('host.doubts.mend'),
    });
    if (!isMeant) return field;
  }
}
