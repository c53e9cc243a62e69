import {useDispatch} from 'react-redux';
import useLiveEvent from '../../hooks/useLiveEvent';
import {api} from '../../store/api';
import {deskTags} from '../../store/hostApi';

/** Brings arrivals and colleagues' decisions to whichever host screens are open. */
export default function DeskWatcher() {
  const dispatch = useDispatch();
  const refresh = ({eventId}) =>
    dispatch(api.util.invalidateTags(deskTags(eventId)));

  useLiveEvent('application:changed', refresh);
  useLiveEvent('checkin:changed', refresh);
  useLiveEvent('event:changed', refresh);
  return null;
}
