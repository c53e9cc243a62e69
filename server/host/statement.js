// A business's money for one month, by the start of each event.
import {sql} from 'kysely';
import {addMonths, monthStart} from '../../rules/hosting.js';
import {withNet} from '../payments/sums.js';
import {TOTAL_NAMES, totalsOf} from './takings.js';

/** The month's totals, and the same for each of its `events`. `month` is YYYY-MM. */
export async function loadStatement({db}, businessId, month) {
  const rows = await db
    .selectFrom('events as e')
    .crossJoinLateral(totalsOf(db, sql.ref('e.id')).as('totals'))
    .select(['e.id', 'e.title', 'e.startsAt', 'e.status'])
    .selectAll('totals')
    .where('e.businessId', '=', businessId)
    .where('e.status', '<>', 'draft')
    .where('e.startsAt', '>=', monthStart(month))
    .where('e.startsAt', '<', monthStart(addMonths(month, 1)))
    .orderBy('e.startsAt')
    .orderBy('e.id')
    .execute();
  const events = rows.map(withNet);
  const totals = TOTAL_NAMES.map(name => [
    name,
    events.reduce((sum, event) => sum + event[name], 0),
  ]);
  return {month, ...Object.fromEntries(totals), events};
}
