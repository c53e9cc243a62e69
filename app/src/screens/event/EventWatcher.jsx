import useLiveEvent from '../../hooks/useLiveEvent';
import useRefresh from '../../hooks/useRefresh';
import useUser from '../../hooks/useUser';
import i18n from '../../locales';
import {seatAlertTag} from '../../store/eventApi';
import useNewDay from './useNewDay';

/** Keeps the pages and lists of events in step with what the server announces, and with the calendar. */
export default function EventWatcher() {
  const refresh = useRefresh();
  const isStaff = Boolean(useUser()?.businessId);
  const pageOf = id => ({type: 'Event', id});

  useLiveEvent('event:changed', ({eventId}) =>
    refresh(pageOf(eventId), 'Events', 'Home'),
  );
  // Staff hear of every applicant, which is too often to reload whole lists for.
  useLiveEvent('application:changed', ({eventId}) =>
    refresh(pageOf(eventId), ...(isStaff ? [] : ['Events', 'Home'])),
  );
  useLiveEvent('checkin:changed', () => !isStaff && refresh('Home'));
  useLiveEvent('notification:new', ({kind, targetId}) => {
    if (kind === 'seat_open') refresh(pageOf(targetId), seatAlertTag(targetId));
  });
  useNewDay(() => {
    refresh('Events', 'Home');
    // Draws all wording again, since any of it may say "yesterday" or "tomorrow".
    i18n.emit('dayChanged');
  });
  return null;
}
