import {useDispatch} from 'react-redux';
import useLiveEvent from '../../hooks/useLiveEvent';
import {api} from '../../store/api';
import {deskTags} from '../../store/hostApi';

/** Brings arrivals and colleagues' decisions to whichever host screens are open. */
export default function DeskWatcher() {
  const dispatch = useDispatch();
  const refresh = tags => dispatch(api.util.invalidateTags(tags));
  const refreshEvent = ({eventId}) => refresh(deskTags(eventId));

  useLiveEvent('application:changed', refreshEvent);
  useLiveEvent('checkin:changed', refreshEvent);
  useLiveEvent('event:changed', refreshEvent);
  useLiveEvent('connect', () => refresh(['HostEvents', 'Applicants']));
  return null;
}
