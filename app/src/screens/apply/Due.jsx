import {useTranslation} from 'react-i18next';
import {holdsSeat, needsOpenSeat} from '../../../../rules/application.js';
import {isInstant, seatsLeftFor} from '../../../../rules/eligibility.js';
import {toMs} from '../../../../rules/koreaTime.js';
import {Button, Notice, OfflineBanner, Page, Text} from '../../components';
import {RefundTerms} from '../../components/application/Money';
import {outlookOf} from '../../components/application/stage';
import SaleNotice from '../../components/safety/SaleNotice';
import useNow from '../../hooks/useNow';
import useOnline from '../../hooks/useOnline';
import useStoredValue from '../../hooks/useStoredValue';
import useUser from '../../hooks/useUser';
import {goInstead} from '../../navigation/go';
import {useEventQuery} from '../../store/eventApi';
import {errorText} from '../../utils/errors';
import {formatFee, formatWon} from '../../utils/format';
import Hold from './Hold';
import Line from './Line';
import Method from './Method';
import Order from './Order';
import Refusal from './Refusal';

// Only those who asked for a seat alert are told when one opens.
const SEAT_POLL_MS = 5000;

function useSeats(application) {
  const {gender} = useUser();
  const event = useEventQuery(application.eventId).currentData;
  const isFull =
    Boolean(event) &&
    needsOpenSeat(application) &&
    seatsLeftFor(event, gender) <= 0;
  useEventQuery(application.eventId, {
    skip: !isFull,
    pollingInterval: SEAT_POLL_MS,
    skipPollingIfUnfocused: true,
  });
  return {event, isFull};
}

function ApplyAgain({application: {id, eventId}, title, ...notice}) {
  return (
    <>
      <Notice {...notice} />
      <Button
        round
        title={title}
        onPress={() => goInstead('Apply', {eventId, applicationId: id})}
      />
    </>
  );
}

function Pay({application, declineReason, refusal, isOpening, onPress}) {
  const {t} = useTranslation();
  const online = useOnline();
  const problem =
    errorText(refusal, 'apply.pay') ??
    (declineReason &&
      `${t([`apply.declined.${declineReason}`, 'apply.declined.withCode'], {code: declineReason})} ${t('apply.declined.kept')}`);
  const action = holdsSeat(application) ? 'andConfirm' : 'amount';
  return (
    <>
      <OfflineBanner text={t('event.offline')} />
      <Notice tone="danger" text={online && problem} />
      <Button
        round
        title={t(problem ? 'common.retry' : `apply.pay.${action}`, {
          amount: formatWon(application.feeKrw),
        })}
        busy={isOpening}
        disabled={!online}
        onPress={onPress}
      />
    </>
  );
}

function Footer({isOverdue, seats: {event, isFull}, ...payment}) {
  const {t} = useTranslation();
  const {application} = payment;
  const {lowerPriceKrw = null} = application;
  if (isOverdue)
    return <Notice tone="danger" text={t('apply.errors.payment_overdue')} />;
  if (isFull && !event.waitingList)
    return <Refusal code="event_full" eventId={event.id} />;
  if (isFull)
    return (
      <ApplyAgain
        application={application}
        tone="warning"
        text={t('apply.pay.filled')}
        title={t('apply.submitWait')}
      />
    );
  return lowerPriceKrw === null ? (
    <Pay {...payment} />
  ) : (
    <ApplyAgain
      application={application}
      tone="success"
      text={t('apply.pay.cheaper', {price: formatFee(lowerPriceKrw)})}
      title={t('apply.pay.toNewTerms')}
    />
  );
}

/** The payment screen until a charge is under way. */
export default function Due({start, ...payment}) {
  const {t} = useTranslation();
  const {application} = payment;
  const isHeld = holdsSeat(application);
  const now = useNow(isHeld ? 1000 : undefined);
  const seats = useSeats(application);
  const [method, setMethod] = useStoredValue('paymentMethod', 'card');
  const leftMs = toMs(application.payDueAt) - now;
  return (
    <Page
      back
      title={t('apply.pay.title')}
      footer={
        <Footer
          {...payment}
          isOverdue={leftMs <= 0}
          seats={seats}
          onPress={() => start(method)}
        />
      }>
      {isHeld && leftMs > 0 && <Hold leftMs={leftMs} />}
      <Order terms={application}>
        {!isHeld && <Text tone="muted">{outlookOf(application, now)}</Text>}
      </Order>
      {!isHeld && seats.event && <Line event={seats.event} />}
      {needsOpenSeat(application) && !isInstant(application.event) && (
        <Notice icon="shield-checkmark" text={t('apply.pay.promise')} />
      )}
      <Method value={method} onChange={setMethod} />
      <RefundTerms application={application} />
      <SaleNotice />
    </Page>
  );
}
