import {useTranslation} from 'react-i18next';
import {Button, Notice} from '../../components';
import {go, goInstead} from '../../navigation/go';
import {errorText} from '../../utils/errors';
import useSeatAlert from '../../components/event/useSeatAlert';

function SeatAlertButton({eventId}) {
  return <Button round {...useSeatAlert(eventId).button} />;
}

function WayOn({code, eventId, applicationId}) {
  const {t} = useTranslation();
  if (code === 'event_full') return <SeatAlertButton eventId={eventId} />;
  return code === 'already_applied' ? (
    <Button
      round
      title={t('ticket.toApplication')}
      onPress={() => goInstead('Application', {applicationId})}
    />
  ) : (
    <Button
      round
      title={t('event.missing.action')}
      onPress={() => go('Explore')}
    />
  );
}

/** Why I cannot go on, and what I can do instead. It takes the place of the main button. */
export default function Refusal(props) {
  return (
    <>
      <Notice tone="danger" text={errorText({code: props.code}, 'event')} />
      <WayOn {...props} />
    </>
  );
}
