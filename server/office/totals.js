import {addDays, koreaInstant} from '../../rules/koreaTime.js';
import {readDay} from '../../rules/typed.js';
import {anyOf} from '../db/anyOf.js';
import {PAYMENT_SUMS, withNet} from '../payments/sums.js';
import {pageOfBusinesses} from './businesses.js';
import {line, optional, readForm, refuseFields, typedAs} from './forms.js';

const FILTER = {
  q: optional(line(60)),
  firstDay: optional(typedAs('day', readDay)),
  lastDay: optional(typedAs('day', readDay)),
};

const NO_TAKINGS = {paymentCount: 0, chargedKrw: 0, refundedKrw: 0, owedKrw: 0};

const takingsOf = (db, businessIds, {firstDay, lastDay}) =>
  db
    .selectFrom('events as e')
    .innerJoin('applications as a', 'a.eventId', 'e.id')
    .innerJoin('payments as p', 'p.applicationId', 'a.id')
    .select(['e.businessId', ...PAYMENT_SUMS])
    .where('e.businessId', '=', anyOf(businessIds))
    .where('p.paidAt', 'is not', null)
    .$if(firstDay !== null, events =>
      events.where('e.startsAt', '>=', koreaInstant(firstDay)),
    )
    .$if(lastDay !== null, events =>
      events.where('e.startsAt', '<', koreaInstant(addDays(lastDay, 1))),
    )
    .groupBy('e.businessId')
    .execute();

export const totalsFilterPage = {view: 'totals', load: () => ({form: FILTER})};

export const totalsPage = {
  view: 'totals',
  async load({db}, {query}) {
    const filter = readForm(FILTER, query);
    if (filter.lastDay && filter.lastDay < filter.firstDay) {
      refuseFields({lastDay: {rule: 'before_first_day'}});
    }
    const {items, nextCursor} = await pageOfBusinesses(db, query);
    const takings = await takingsOf(
      db,
      items.map(({id}) => id),
      filter,
    );
    const rows = items.map(business => {
      const sums = takings.find(row => row.businessId === business.id);
      return {...business, ...withNet(sums ?? NO_TAKINGS)};
    });
    return {form: FILTER, saved: filter, page: {items: rows, nextCursor}};
  },
};
