import {ANY_STAFF} from '../testkit/access.js';
import {eventBody, hoursAfter} from '../testkit/client.js';

export default async ({server}) => ({
  'POST /host/events': {
    body: eventBody({startsAt: hoursAfter(await server.now(), 100)}),
    expect: ANY_STAFF,
  },
});
