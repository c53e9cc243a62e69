import {useMemo} from 'react';
import {hasTicket} from '../../../rules/application.js';
import {ANSWER_ONLY, api} from './api';
import {useMyApplicationsInfiniteQuery} from './applicationsApi';
import {itemsOf} from './paging';

/** The query of my upcoming applications, with the approved ones as its `currentData`. */
export function useTickets() {
  const query = useMyApplicationsInfiniteQuery('upcoming', ANSWER_ONLY);
  const upcoming = query.currentData;
  const currentData = useMemo(
    () => upcoming && itemsOf(upcoming).filter(hasTicket),
    [upcoming],
  );
  return {...query, currentData};
}

export const {useUnlistedTicketQuery} = api.injectEndpoints({
  endpoints: build => ({
    // Says why an application is not among the tickets. A kept copy could show a cancelled QR.
    unlistedTicket: build.query({
      query: id => `/applications/${id}`,
      providesTags: (ticket, error, id) => [{type: 'Application', id}],
      keepUnusedDataFor: 0,
    }),
  }),
});
