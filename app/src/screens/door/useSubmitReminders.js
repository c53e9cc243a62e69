import {useMemo} from 'react';
import {HOUR_MS} from '../../../../rules/koreaTime.js';
import {toast} from '../../components';
import useLiveEvent from '../../hooks/useLiveEvent';
import i18n from '../../locales';
import useLocalReminders from '../../services/notifications/useLocalReminders';
import {useUnsentScans} from '../../store/door/unsentScans';

// An hour after the event, and again the next day.
const HOURS_BEFORE_DEADLINE = [23, 3];

function remindersOf(scans) {
  const eventIds = [...new Set(scans.map(scan => scan.eventId))];
  return eventIds.flatMap(eventId => {
    const unsent = scans.filter(scan => scan.eventId === eventId);
    const [{submitByMs, eventTitle}] = unsent;
    return HOURS_BEFORE_DEADLINE.map(hours => ({
      targetId: eventId,
      at: submitByMs - hours * HOUR_MS,
      data: {
        eventTitle: eventTitle ?? i18n.t('door.title'),
        count: unsent.length,
      },
    }));
  });
}

/** Reminds staff of unsent scans: in the tray, and on any screen when the signal returns. */
export default function useSubmitReminders() {
  const scans = useUnsentScans();
  const count = scans.length;
  useLocalReminders(
    'unsent_scans',
    useMemo(() => remindersOf(scans), [scans]),
  );
  useLiveEvent('connect', () => {
    if (count > 0) toast(i18n.t('door.unsent.reminder', {count}));
  });
}
