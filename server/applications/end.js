import {
  hasTicket,
  holdsSeat,
  isActive,
  isOnWaitingList,
} from '../../rules/application.js';
import {refundableKrw} from '../../rules/refund.js';
import {advance} from './machine.js';
import {oweRefunds, withPayments} from './money.js';
import {fillOpenSeats, passOnSeats} from './waitingList.js';

const everything = application => refundableKrw(application.payment);

/**
 * Ends locked applications for `reason` and records what they are owed: all that
 * remains, unless `by.amountOf` says otherwise. Those that had already ended only get
 * the money. Gives `{refundIds, refundKrw}`, to be settled after the commit.
 */
export async function endApplications(tx, event, locked, reason, by) {
  const applications = await withPayments(tx, locked);
  const options = {amountOf: everything, ...by};
  const freesSeats = applications.some(a => hasTicket(a) || holdsSeat(a));
  const shortensLine = applications.some(isOnWaitingList);
  await advance(tx, event, applications.filter(isActive), reason, options);
  if (freesSeats) {
    await passOnSeats(tx, event, by.now);
  } else if (shortensLine) {
    await fillOpenSeats(tx, event, by.now);
  }
  return oweRefunds(tx, event, applications, reason, options);
}
