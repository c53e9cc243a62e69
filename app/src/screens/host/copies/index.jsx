import CopyToDays from './CopyToDays';
import CopyWeek from './CopyWeek';

/** Copies one event to chosen days, or the events of the week that starts on `week`. */
export default function CopyEvent({route}) {
  const {eventId, week} = route.params ?? {};
  return eventId ? <CopyToDays eventId={eventId} /> : <CopyWeek week={week} />;
}
