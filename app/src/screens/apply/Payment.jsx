import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {hasTicket, holdsSeat, isUnpaid} from '../../../../rules/application.js';
import {
  Button,
  Card,
  Fact,
  Notice,
  OfflineBanner,
  Page,
  QueryView,
} from '../../components';
import Receipt from '../../components/application/Receipt';
import {outlookOf, refundsOf} from '../../components/application/stage';
import useNow from '../../hooks/useNow';
import useOnline from '../../hooks/useOnline';
import {goBackTo, goInstead} from '../../navigation/go';
import {haptic} from '../../services/device/haptics';
import {formatWon} from '../../utils/format';
import Due from './Due';
import Outcome from './Outcome';
import usePayment from './usePayment';

function Frame(pageProps) {
  const {t} = useTranslation();
  return <Page back title={t('apply.pay.title')} {...pageProps} />;
}

function Waiting({application, phase, retry}) {
  const {t} = useTranslation();
  const online = useOnline();
  const footer = phase !== 'paying' && (
    <>
      <OfflineBanner text={t('apply.pay.offline')} />
      <Button
        round
        title={t('common.retry')}
        disabled={!online}
        onPress={retry}
      />
    </>
  );
  return (
    <Frame footer={footer}>
      <Card>
        <Outcome
          tone={phase === 'unreceived' ? 'warning' : undefined}
          title={t(`apply.pay.${phase}.title`)}
          text={t(`apply.pay.${phase}.text`)}
        />
        {application && (
          <Fact
            total
            label={application.event.title}
            value={formatWon(application.feeKrw)}
          />
        )}
      </Card>
    </Frame>
  );
}

function Paid({application, receipt}) {
  const {t} = useTranslation();
  const now = useNow();
  const toEvent = () => goBackTo('Event', {eventId: application.eventId});
  useEffect(() => {
    haptic('success');
  }, []);
  // The receipt can be here a moment before the application's new status.
  const isSeated = hasTicket(application) || holdsSeat(application);
  const {id: applicationId, waitingPlace: place} = application;
  const headline = isSeated ? 'confirmed' : 'paid';
  const footer = (
    <>
      {isSeated && (
        <Button
          round
          icon="qr-code-outline"
          title={t('myEvents.actions.ticket')}
          onPress={() => goInstead('Ticket', {applicationId})}
        />
      )}
      <Button
        round
        variant={isSeated ? 'text' : 'primary'}
        title={t('apply.pay.toEvent')}
        onPress={toEvent}
      />
    </>
  );
  return (
    <Frame back="close" onBack={toEvent} footer={footer}>
      <Card>
        <Outcome
          tone="success"
          title={t(`apply.pay.${place ? 'inLine' : headline}`, {place})}
          text={isUnpaid(application) ? '' : outlookOf(application, now)}
        />
      </Card>
      <Card title={t('myEvents.receipt.title')}>
        <Receipt payment={receipt} />
      </Card>
    </Frame>
  );
}

function Closed({application}) {
  const {t} = useTranslation();
  const now = useNow();
  const {id: applicationId, eventId, endReason} = application;
  const hasLapsed = endReason === 'unpaid';
  const next = hasLapsed
    ? {title: t('apply.again'), onPress: () => goInstead('Apply', {eventId})}
    : {
        title: t('ticket.toApplication'),
        onPress: () => goBackTo('Application', {applicationId}),
      };
  return (
    <Frame footer={<Button round {...next} />}>
      <Card>
        <Outcome
          tone="info"
          title={t(`apply.pay.${hasLapsed ? 'lapsed' : 'closed'}`)}
          text={outlookOf(application, now)}
        />
        <Notice text={refundsOf(application)} />
      </Card>
    </Frame>
  );
}

function Loading({query}) {
  return (
    <Frame>
      <QueryView query={query} />
    </Frame>
  );
}

const PAGES = {
  loading: Loading,
  due: Due,
  paying: Waiting,
  checking: Waiting,
  unreceived: Waiting,
  paid: Paid,
  closed: Closed,
};

export default function Payment({route: {params}}) {
  const payment = usePayment(params);
  const PhasePage = PAGES[payment.phase];
  return <PhasePage {...payment} application={payment.query.currentData} />;
}
