import {useEffect, useSyncExternalStore} from 'react';
import {useTranslation} from 'react-i18next';
import {toMs} from '../../../../rules/koreaTime.js';
import {NOTIFICATION_KINDS} from '../../../../rules/notificationKinds.js';
import {clockOffsetMs, serverNow} from '../connection/serverClock';
import PushService from './PushService';
import {trayNote} from './wording';

// Notifee refuses a time that has passed by the moment it is asked.
const LEAD_MS = 10_000;

const soonestNotes = (kind, reminders, offsetMs) =>
  reminders
    .filter(({at}) => toMs(at) > serverNow() + LEAD_MS)
    .sort((a, b) => toMs(a.at) - toMs(b.at))
    .slice(0, NOTIFICATION_KINDS[kind].deviceSlots)
    .map(({targetId, at, data, key = toMs(at)}) => {
      const note = trayNote({kind, targetId, data});
      return {...note, id: `${note.id}:${key}`, atMs: toMs(at) - offsetMs};
    });

/**
 * Keeps what the device has scheduled of one kind equal to `reminders`, a list of
 * `{targetId, at, data, key?}` with `at` on the server's clock. While the list is
 * undefined, as when it is still loading, what is scheduled stays.
 */
export default function useLocalReminders(kind, reminders) {
  const {language} = useTranslation().i18n;
  const offsetMs = useSyncExternalStore(
    clockOffsetMs.subscribe,
    clockOffsetMs.get,
  );
  // Compared by value, so that callers may build the list on each render.
  const wanted = JSON.stringify(reminders);
  useEffect(() => {
    if (wanted)
      PushService.schedule(
        kind,
        soonestNotes(kind, JSON.parse(wanted), offsetMs),
      );
  }, [kind, wanted, offsetMs, language]);
}
