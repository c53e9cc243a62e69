import {shallowEqual, useSelector} from 'react-redux';
import {isOnWaitingList} from '../../../../rules/application.js';
import {
  applicationsApi,
  SEGMENTS,
  useApplicationQuery,
} from '../../store/applicationsApi';
import {itemsOf} from '../../store/paging';

// Nothing is announced when someone ahead leaves the line.
const PLACE_POLL_MS = 30_000;

const LISTS = SEGMENTS.map(applicationsApi.endpoints.myApplications.select);

function newestListed(state, id) {
  const [newest] = LISTS.map(select => select(state))
    .map(({data, fulfilledTimeStamp}) => ({
      currentData: itemsOf(data).find(item => item.id === id),
      fulfilledTimeStamp,
    }))
    .filter(({currentData}) => currentData)
    .sort((a, b) => b.fulfilledTimeStamp - a.fulfilledTimeStamp);
  return newest;
}

/** An application's query. Until it answers, as when offline, a newer copy in My events stands in. */
export default function useApplication(id) {
  const query = useApplicationQuery(id);
  useApplicationQuery(id, {
    skip: !isOnWaitingList(query.currentData),
    pollingInterval: PLACE_POLL_MS,
    skipPollingIfUnfocused: true,
    refetchOnMountOrArgChange: false,
  });
  const listed = useSelector(state => newestListed(state, id), shallowEqual);
  const isWaiting = query.isFetching || query.isError;
  const isNewer = listed?.fulfilledTimeStamp > (query.fulfilledTimeStamp ?? 0);
  return isWaiting && isNewer ? {...query, ...listed} : query;
}
