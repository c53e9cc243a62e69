import {api} from './api';

export const TICKETS_TAG = {type: 'Applications', id: 'tickets'};

async function fetchAllUpcoming(arg, queryApi, options, send) {
  const tickets = [];
  let cursor;
  do {
    const {data, error} = await send({
      url: '/applications',
      params: {segment: 'upcoming', cursor},
    });
    if (error) return {error};
    tickets.push(...data.items.filter(({status}) => status === 'approved'));
    cursor = data.nextCursor;
  } while (cursor);
  return {data: tickets};
}

export const {useTicketsQuery, useUnlistedTicketQuery} = api.injectEndpoints({
  endpoints: build => ({
    tickets: build.query({
      queryFn: fetchAllUpcoming,
      providesTags: (tickets = []) => [
        'Applications',
        TICKETS_TAG,
        ...tickets.map(({id}) => ({type: 'Application', id})),
      ],
      extraOptions: {pin: true},
    }),
    // Says why an application is not among the tickets. A kept copy could show a cancelled QR.
    unlistedTicket: build.query({
      query: id => `/applications/${id}`,
      providesTags: (ticket, error, id) => [{type: 'Application', id}],
      keepUnusedDataFor: 0,
      extraOptions: {save: false},
    }),
  }),
});
