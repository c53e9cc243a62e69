import {useDispatch} from 'react-redux';
import useLiveEvent from '../../hooks/useLiveEvent';
import {api} from '../../store/api';
import {TICKETS_TAG, useTicketsQuery} from '../../store/ticketApi';

/** Saves every ticket as soon as it is approved, so that it opens at a door with no signal. */
export default function TicketSync() {
  const dispatch = useDispatch();
  const tickets = useTicketsQuery().currentData ?? [];
  const refresh = () => dispatch(api.util.invalidateTags([TICKETS_TAG]));
  useLiveEvent('connect', refresh);
  useLiveEvent('application:changed', refresh);
  useLiveEvent('event:changed', refresh);
  // Staff hear of every guest's check-in, and only their own matters here.
  useLiveEvent('checkin:changed', ({applicationId}) => {
    if (tickets.some(({id}) => id === applicationId)) refresh();
  });
  return null;
}
