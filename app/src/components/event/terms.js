import {isActive} from '../../../../rules/application.js';
import {doorFeeFor, feeFor} from '../../../../rules/eligibility.js';

export const feesFor = (event, gender) => ({
  feeKrw: feeFor(event, gender),
  doorFeeKrw: doorFeeFor(event, gender),
});

/**
 * The fees, conditions and refund rules that hold for me: my application's, once there is one.
 * Null for an application that 0.1.0 saved, which does not carry them.
 */
export function termsFor(event, gender) {
  const {myApplication} = event;
  if (!isActive(myApplication)) return {...event, ...feesFor(event, gender)};
  return myApplication.refundRules ? myApplication : null;
}
