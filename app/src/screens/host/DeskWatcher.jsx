import useLiveEvent from '../../hooks/useLiveEvent';
import useRefresh from '../../hooks/useRefresh';
import {deskTags} from '../../store/hostApi';

/** Brings arrivals and colleagues' decisions to whichever host screens are open. */
export default function DeskWatcher() {
  const refresh = useRefresh();
  const refreshDesk = ({eventId}) => refresh(...deskTags(eventId));

  useLiveEvent('application:changed', refreshDesk);
  useLiveEvent('checkin:changed', refreshDesk);
  useLiveEvent('event:changed', refreshDesk);
  return null;
}
