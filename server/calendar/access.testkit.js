import {OWNER_ONLY} from '../testkit/access.js';

export default ({ticket}) => ({
  'GET /applications/:id/calendar.ics': {
    path: `/applications/${ticket.id}/calendar.ics`,
    expect: OWNER_ONLY,
  },
});
