import {useEffect, useSyncExternalStore} from 'react';
import {useTranslation} from 'react-i18next';
import {clockOffsetMs} from '../connection/serverClock';
import {scheduleReminders} from './reminders';

/** Keeps `reminders` scheduled. While they are undefined, as when loading, what is scheduled stays. */
export default function useLocalReminders(kind, reminders) {
  const {language} = useTranslation().i18n;
  const offsetMs = useSyncExternalStore(
    clockOffsetMs.subscribe,
    clockOffsetMs.get,
  );
  // Compared by value, so that callers may build the list on each render.
  const wanted = JSON.stringify(reminders);
  useEffect(() => {
    if (wanted) scheduleReminders(kind, JSON.parse(wanted));
  }, [kind, wanted, offsetMs, language]);
}
