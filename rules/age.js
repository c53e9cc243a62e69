import {koreaDay} from './koreaTime.js';

export const ADULT_AGE = 19;
const OLDEST_AGE = 120;

export const birthYearOf = birthDate => Number(birthDate.slice(0, 4));

/** Full age in Korea time. Comparing MM-DD moves a 29 February birthday to 1 March. */
export function fullAge(birthDate, now) {
  const today = koreaDay(now);
  const birthdayIsAhead = today.slice(5) < birthDate.slice(5);
  return birthYearOf(today) - birthYearOf(birthDate) - Number(birthdayIsAhead);
}

/** The code for why someone born on this day cannot sign up, or null. */
export function birthDateProblem(birthDate, now) {
  const age = fullAge(birthDate, now);
  if (age < 0) {
    return 'birth_date_in_future';
  }
  if (age > OLDEST_AGE) {
    return 'birth_date_too_early';
  }
  return age < ADULT_AGE ? 'under_age' : null;
}
