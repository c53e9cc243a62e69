import {useTranslation} from 'react-i18next';
import {ActionCapsule} from '../../components';
import useOnline from '../../hooks/useOnline';
import {go} from '../../navigation/go';
import {formatFee} from '../../utils/format';
import useEligibility from '../../components/event/useEligibility';
import useSeatAlert from '../../components/event/useSeatAlert';

const NEXT_SCREENS = {
  pending_payment: 'Payment',
  pending_review: 'Application',
  approved: 'Ticket',
};

function SeatAlertAction({eventId}) {
  const {t} = useTranslation();
  const {subscribed, button} = useSeatAlert(eventId);
  return (
    <ActionCapsule
      title={t('event.why.event_full')}
      hint={t(subscribed ? 'event.alert.on' : 'event.alert.hint')}
      action={{...button, icon: undefined}}
    />
  );
}

/** The one thing to do next about an event. */
export default function EventAction({event, isOver}) {
  const {t} = useTranslation();
  const online = useOnline();
  const code = useEligibility(event);
  const {id: eventId, myApplication, myFeeKrw} = event;
  const openApplication = screen =>
    go(screen, {applicationId: myApplication.id});
  const viewApplication = myApplication && {
    title: t('event.mine.view'),
    onPress: () => openApplication('Application'),
  };

  if (code === 'already_applied' && isOver)
    return (
      <ActionCapsule
        title={t('event.why.event_ended')}
        action={viewApplication}
      />
    );
  if (code === 'already_applied') {
    const {status} = myApplication;
    return (
      <ActionCapsule
        title={t(`event.mine.${status}.title`)}
        hint={t(`event.mine.${status}.hint`)}
        action={{
          title: t(`event.mine.${status}.action`),
          disabled: !online && status === 'pending_payment',
          onPress: () => openApplication(NEXT_SCREENS[status]),
        }}
      />
    );
  }
  if (code === 'event_full') return <SeatAlertAction eventId={eventId} />;
  if (code === 'own_event')
    return (
      <ActionCapsule
        title={t('event.why.own_event')}
        action={{
          title: t('event.manage'),
          onPress: () => go('HostEvent', {eventId}),
        }}
      />
    );
  if (code)
    return (
      <ActionCapsule title={t(`event.why.${code}`)} action={viewApplication} />
    );
  return (
    <ActionCapsule
      title={formatFee(myFeeKrw)}
      hint={t(myFeeKrw ? 'event.paidHint' : 'event.freeHint')}
      action={{
        title: t('event.apply'),
        disabled: !online,
        onPress: () => go('Apply', {eventId}),
      }}
    />
  );
}
