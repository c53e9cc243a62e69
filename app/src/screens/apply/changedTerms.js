import i18n from '../../locales';
import {
  formatPrice,
  formatPriceSplit,
  formatSchedule,
} from '../../utils/format';
import {placeName} from '../../utils/places';

const SHORT_TERMS = {
  schedule: ({event}) => formatSchedule(event.startsAt, event.endsAt),
  venue: ({event}) =>
    [event.venueName, placeName(event), event.venueArea].join(' '),
  type: ({event}) => i18n.t(`common.eventType.${event.type}`),
  fee: fees => formatPriceSplit(fees) ?? formatPrice(fees),
};

// Too long to quote twice, so the reader is sent to their cards.
const LONG_TERMS = {
  approval: ({event}) => event.approval,
  questions: ({event}) => JSON.stringify(event.questions),
  conditions: ({event}) => event.conditions,
  refund: terms => JSON.stringify([terms.refundRules, terms.refundInReview]),
};

/** One line for each term that differs between the terms as they were read and as they are. */
export const changedTerms = (read, current) =>
  Object.entries({...SHORT_TERMS, ...LONG_TERMS})
    .map(([term, word]) => ({term, before: word(read), after: word(current)}))
    .filter(({before, after}) => before !== after)
    .map(({term, ...values}) => i18n.t(`apply.changed.${term}`, values));
