import i18n from '../../locales';
import {formatFee, formatSchedule} from '../../utils/format';
import {placeName} from '../../utils/places';

const SHORT_TERMS = {
  schedule: ({startsAt, endsAt}) => formatSchedule(startsAt, endsAt),
  venue: event =>
    [event.venueName, placeName(event), event.venueArea].join(' '),
  fee: ({myFeeKrw}) => formatFee(myFeeKrw),
};

// Too long to quote twice, so the reader is sent to their cards.
const LONG_TERMS = {
  conditions: ({conditions}) => conditions,
  refund: ({refundRules}) => JSON.stringify(refundRules),
};

/** One line for each term that differs between the event as it was read and as it is. */
export const changedTerms = (read, current) =>
  Object.entries({...SHORT_TERMS, ...LONG_TERMS})
    .map(([term, word]) => ({term, before: word(read), after: word(current)}))
    .filter(({before, after}) => before !== after)
    .map(({term, ...values}) => i18n.t(`apply.changed.${term}`, values));
