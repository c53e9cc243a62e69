import {useEffect} from 'react';
import useLiveEvent from '../../hooks/useLiveEvent';
import useNow from '../../hooks/useNow';
import useRefresh from '../../hooks/useRefresh';
import useUser from '../../hooks/useUser';
import {
  MY_LISTS_TAG,
  useMyApplicationsInfiniteQuery,
} from '../../store/applicationsApi';
import {itemsOf} from '../../store/paging';
import {isOver} from '../../components/application/stage';

/** Keeps my applications current, and Upcoming with its tickets saved even if its tab is never opened. */
export default function ApplicationWatcher() {
  const refresh = useRefresh();
  const now = useNow();
  const isStaff = Boolean(useUser()?.businessId);
  const upcoming = itemsOf(
    useMyApplicationsInfiniteQuery('upcoming').currentData,
  );
  const pageOf = id => ({type: 'Application', id});

  function refreshOne({applicationId}) {
    // Staff also hear of each of their guests, who are in none of these lists.
    const isMine = !isStaff || upcoming.some(({id}) => id === applicationId);
    refresh(pageOf(applicationId), ...(isMine ? [MY_LISTS_TAG, 'Me'] : []));
  }
  useLiveEvent('application:changed', refreshOne);
  useLiveEvent('checkin:changed', refreshOne);
  useLiveEvent('event:changed', ({eventId}) => {
    const mine = upcoming.find(each => each.eventId === eventId);
    if (mine) refresh(pageOf(mine.id), MY_LISTS_TAG);
  });
  useLiveEvent('notification:new', ({kind}) => {
    if (isStaff && ['approved', 'refund'].includes(kind))
      refresh(MY_LISTS_TAG, 'Me');
  });

  // Nothing is announced when an event ends, but it then belongs under Past.
  const overCount = upcoming.filter(each => isOver(each, now)).length;
  useEffect(() => {
    if (overCount > 0) refresh(MY_LISTS_TAG);
  }, [overCount, refresh]);
  return null;
}
