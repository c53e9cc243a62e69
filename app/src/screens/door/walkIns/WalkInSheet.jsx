import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Button,
  OfflineBanner,
  QueryView,
  Sheet,
  Text,
  toastError,
} from '../../../components';
import {eventPageUrl} from '../../../components/event/share';
import {pngOf} from '../../../components/qr/pngOf';
import Poster from '../../../components/qr/Poster';
import {printImage} from '../../../services/otherApps/printing';
import {useEventQuery} from '../../../store/eventApi';
import Obstacle from './Obstacle';
import WalkInRow from './WalkInRow';

function Invitation({event}) {
  const {t} = useTranslation();
  const poster = useRef(null);
  const print = () =>
    pngOf(poster.current)
      .then(bytes => printImage('walk-in.png', bytes))
      .catch(toastError);
  return (
    <>
      <Obstacle event={event} />
      <Poster
        ref={poster}
        qr={eventPageUrl(event)}
        event={event}
        below={[
          ['section', t('door.walkIn.scanToApply')],
          ['caption', t('door.walkIn.adultsOnly')],
        ]}
      />
      <Button
        small
        variant="secondary"
        icon="print-outline"
        title={t('door.walkIn.print')}
        onPress={print}
      />
    </>
  );
}

/** The QR of the event's public page, and everyone who awaits an answer. */
export default function WalkInSheet({eventId, walkIns, onClose}) {
  const {t} = useTranslation();
  const query = useEventQuery(eventId);
  return (
    <Sheet title={t('door.walkIn.title')} onClose={onClose}>
      <OfflineBanner text={t('door.walkIn.needsSignal')} />
      <QueryView query={query} skeleton="row">
        {event => <Invitation event={event} />}
      </QueryView>
      {walkIns.length > 0 && (
        <Text variant="section" heading>
          {t('door.walkIn.waiting')}
        </Text>
      )}
      {walkIns.map(walkIn => (
        <WalkInRow
          key={walkIn.guest.applicationId}
          {...walkIn}
          admit={() => {
            // The verdict appears behind the sheet.
            onClose();
            walkIn.admit();
          }}
        />
      ))}
    </Sheet>
  );
}
