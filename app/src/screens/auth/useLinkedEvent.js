import {useEffect, useState, useSyncExternalStore} from 'react';
import {useTranslation} from 'react-i18next';
import useOnline from '../../hooks/useOnline';
import {linkedEventId, waitingLink} from '../../navigation/waitingLink';
import {send} from '../../services/connection/http';

/** The public summary of the event whose link led here. Signing in works the same without it. */
export default function useLinkedEvent() {
  const lang = useTranslation().i18n.language;
  const eventId = useSyncExternalStore(waitingLink.subscribe, linkedEventId);
  const online = useOnline();
  const [event, setEvent] = useState(null);
  useEffect(() => {
    if (!eventId || !online) return;
    const reading = new AbortController();
    send({
      url: `/e/${eventId}/summary`,
      params: {lang},
      signal: reading.signal,
    }).then(setEvent, () => {});
    return () => reading.abort();
  }, [eventId, lang, online]);
  return event?.id === eventId ? event : null;
}
