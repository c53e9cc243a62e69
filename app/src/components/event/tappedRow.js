import {useEffect, useState} from 'react';
import {go} from '../../navigation/go';

let tapped = null;

/** Opens an event's page, which paints from this row until the server has answered. */
export function openEvent(event) {
  tapped = {event, atMs: Date.now()};
  go('Event', {eventId: event.id});
}

/** The {event, atMs} that opened this page, or null when a link did. */
export function useTappedRow(eventId) {
  const [row] = useState(tapped?.event.id === eventId ? tapped : null);
  useEffect(() => {
    tapped = null;
  }, []);
  return row;
}
