import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Button,
  Card,
  Fact,
  Notice,
  OfflineBanner,
  Page,
  QueryView,
  Text,
} from '../../components';
import useNow from '../../hooks/useNow';
import useOnline from '../../hooks/useOnline';
import {goBackTo} from '../../navigation/go';
import {haptic} from '../../services/device/haptics';
import {askToNotify} from '../../services/notifications/PushService';
import {errorText} from '../../utils/errors';
import {formatWon} from '../../utils/format';
import Heading from '../../components/application/Heading';
import {RefundTerms} from '../../components/application/Money';
import Receipt from '../../components/application/Receipt';
import {markOf, outlookOf, refundsOf} from '../../components/application/stage';
import MethodSheet from './MethodSheet';
import Outcome from './Outcome';
import Refusal from './Refusal';
import usePayment from './usePayment';

function Frame(pageProps) {
  const {t} = useTranslation();
  return <Page back title={t('apply.pay.title')} {...pageProps} />;
}

function Due({application, declineReason, refusal, isOpening, start}) {
  const {t} = useTranslation();
  const now = useNow();
  const online = useOnline();
  const [isChoosing, setChoosing] = useState(false);
  const {event, feeKrw} = application;
  const isFull = refusal?.code === 'event_full';
  const decline =
    declineReason &&
    `${t([`apply.declined.${declineReason}`, 'apply.declined.other'])} ${t('apply.declined.kept')}`;
  const footer = (
    <>
      <OfflineBanner text={t('event.offline')} />
      {isFull ? (
        <Refusal code="event_full" eventId={event.id} />
      ) : (
        online && (
          <Notice tone="danger" text={errorText(refusal, 'event') ?? decline} />
        )
      )}
      <Button
        variant={isFull ? 'secondary' : 'primary'}
        title={t(decline || refusal ? 'common.retry' : 'apply.pay.choose')}
        busy={isOpening}
        disabled={!online}
        onPress={() => setChoosing(true)}
      />
    </>
  );
  return (
    <Frame footer={footer}>
      <Card>
        <Heading event={event} mark={markOf(application, now)} />
        <Fact total label={t('apply.pay.total')} value={formatWon(feeKrw)} />
        <Text tone="muted">{outlookOf(application, now)}</Text>
      </Card>
      <Notice icon="shield-checkmark" text={t('apply.pay.promise')} />
      <RefundTerms application={application} />
      <MethodSheet
        visible={isChoosing}
        amountKrw={feeKrw}
        onClose={() => setChoosing(false)}
        onPay={method => {
          setChoosing(false);
          start(method);
        }}
      />
    </Frame>
  );
}

function Waiting({application, phase, retry}) {
  const {t} = useTranslation();
  const online = useOnline();
  const footer = phase !== 'paying' && (
    <>
      <OfflineBanner text={t('apply.pay.offline')} />
      <Button title={t('common.retry')} disabled={!online} onPress={retry} />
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
    askToNotify();
  }, []);
  // The receipt can be here a moment before the application's new status.
  const isStale = application.status === 'pending_payment';
  return (
    <Frame
      back="close"
      onBack={toEvent}
      footer={<Button title={t('apply.pay.toEvent')} onPress={toEvent} />}>
      <Card>
        <Outcome
          tone="success"
          title={t('apply.pay.paid')}
          text={isStale ? t('apply.sent') : outlookOf(application, now)}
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
  const open = () => goBackTo('Application', {applicationId: application.id});
  return (
    <Frame footer={<Button title={t('ticket.toApplication')} onPress={open} />}>
      <Card>
        <Outcome
          tone="info"
          title={t('apply.pay.closed')}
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
