import {birthYearOf} from '../../../../rules/age.js';
import {eligibility} from '../../../../rules/eligibility.js';
import useNow from '../../hooks/useNow';
import useUser from '../../hooks/useUser';

/** The code for why I cannot apply right now, or null. `errorText({code}, 'event')` words it. */
export default function useEligibility(event) {
  const user = useUser();
  const now = useNow();
  if (!event || !user) return null;
  const viewer = {...user, birthYear: birthYearOf(user.birthDate)};
  return eligibility(event, viewer, now);
}
