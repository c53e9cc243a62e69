import {eventType, id, oneOf, region, shape, text} from './fields.js';
import {DATE_PRESETS, MAX_SEARCH_LENGTH} from './finding.js';

/** Where a banner leads: a screen of the app, with that screen's parameters. */
export const bannerTarget = shape(
  {screen: oneOf(['Event', 'Business', 'Explore'])},
  {
    eventId: id,
    businessId: id,
    type: eventType,
    region,
    when: oneOf(DATE_PRESETS),
    search: text(1, MAX_SEARCH_LENGTH),
  },
);
