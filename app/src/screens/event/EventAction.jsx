import {useTranslation} from 'react-i18next';
import {
  APPROVED,
  IN_REVIEW,
  UNPAID,
  isUnpaid,
} from '../../../../rules/application.js';
import {isInstant} from '../../../../rules/eligibility.js';
import {ActionCapsule} from '../../components';
import useOnline from '../../hooks/useOnline';
import useUser from '../../hooks/useUser';
import {go} from '../../navigation/go';
import {formatPrice, formatWon} from '../../utils/format';
import {feesFor} from '../../components/event/terms';
import useEligibility from '../../components/event/useEligibility';
import useSeatAlert from '../../components/event/useSeatAlert';
import {activeMarkOf, stageOf} from '../../components/application/stage';

const NEXT_SCREENS = {
  [UNPAID]: 'Payment',
  [IN_REVIEW]: 'Application',
  [APPROVED]: 'Ticket',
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

function hintName(event, {feeKrw, doorFeeKrw}) {
  if (feeKrw && doorFeeKrw) return 'deposit';
  if (isInstant(event)) return feeKrw ? 'instantPaid' : 'instant';
  return feeKrw ? 'reviewPaid' : 'review';
}

function ApplyAction({event, waits}) {
  const {t} = useTranslation();
  const online = useOnline();
  const fees = feesFor(event, useUser()?.gender);
  return (
    <ActionCapsule
      title={formatPrice(fees)}
      hint={t(`event.hints.${waits ? 'waits' : hintName(event, fees)}`, {
        deposit: formatWon(fees.feeKrw),
      })}
      action={{
        title: t(waits ? 'event.wait' : 'event.apply'),
        disabled: !online,
        onPress: () => go('Apply', {eventId: event.id}),
      }}
    />
  );
}

/** The one thing to do next about an event. */
export default function EventAction({event, isOver}) {
  const {t} = useTranslation();
  const online = useOnline();
  const code = useEligibility(event);
  const {id: eventId, myApplication} = event;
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
    const stage = stageOf(myApplication);
    return (
      <ActionCapsule
        title={activeMarkOf(myApplication).label}
        hint={t(`event.mine.${stage}.hint`)}
        action={{
          title: t(`event.mine.${stage}.action`),
          disabled: !online && isUnpaid(myApplication),
          onPress: () => openApplication(NEXT_SCREENS[myApplication.status]),
        }}
      />
    );
  }
  if (code === 'event_full')
    return event.waitingList ? (
      <ApplyAction event={event} waits />
    ) : (
      <SeatAlertAction eventId={eventId} />
    );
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
  return <ApplyAction event={event} />;
}
