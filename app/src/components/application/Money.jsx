import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {hasTicket, isActive} from '../../../../rules/application.js';
import {isInstant} from '../../../../rules/eligibility.js';
import {toMs} from '../../../../rules/koreaTime.js';
import {fullRefundReason, wonSeatFreeUntil} from '../../../../rules/refund.js';
import {Button, Card, Fact, Notice, Text} from '../index';
import useNow from '../../hooks/useNow';
import {formatDayTime, formatWon} from '../../utils/format';
import RefundSteps from '../event/RefundSteps';
import {ReceiptSheet, RefundLines, stamp} from './Receipt';
import {canCancel, isBeingChecked} from './stage';

/** The reasons for a full refund that hold now, or will once these terms are paid for. */
function promisesOf(terms, now) {
  const {event, waitUntil, refundInReview} = terms;
  const isBeforeStart = now < toMs(event.startsAt);
  if (waitUntil && !hasTicket(terms))
    return isBeforeStart ? ['waiting', 'won_seat'] : ['waiting'];
  if (!isBeforeStart) return [];
  const goesToHost = !hasTicket(terms) && !isInstant(event);
  return refundInReview && goesToHost
    ? ['in_review']
    : [fullRefundReason(terms, now)].filter(Boolean);
}

/** What cancelling gives back. `terms` is an application, or what one would freeze. */
export function RefundPolicy({terms, note}) {
  const {t} = useTranslation();
  const now = useNow();
  const {event, waitUntil, fullRefundOffered} = terms;
  const when =
    waitUntil &&
    formatDayTime(Math.min(wonSeatFreeUntil(waitUntil), toMs(event.startsAt)));
  const promises = promisesOf(terms, now).map(reason =>
    t(`myEvents.fullRefund.${reason}`, {when}),
  );
  return (
    <Card title={t('event.refund.title')}>
      {fullRefundOffered ? (
        <Text>{t('myEvents.fullRefund.moved')}</Text>
      ) : (
        <>
          {promises.length > 0 && (
            <>
              <Notice
                tone="success"
                icon="shield-checkmark"
                text={promises.join(' ')}
              />
              <Text variant="label">{t('myEvents.fullRefund.afterwards')}</Text>
            </>
          )}
          <RefundSteps
            feeKrw={terms.feeKrw}
            refundRules={terms.refundRules}
            startsAt={event.startsAt}
            overridden={promises.length > 0}
          />
        </>
      )}
      <Text variant="caption" tone="muted">
        {note}
      </Text>
    </Card>
  );
}

/** The refund rules that this application froze, while they still matter. */
export function RefundTerms({application}) {
  const {t} = useTranslation();
  return canCancel(application, useNow()) ? (
    <RefundPolicy terms={application} note={t('event.refund.frozen')} />
  ) : null;
}

function feeState(application) {
  if (application.payment?.paidAt) return 'captured';
  return isBeingChecked(application) ? 'authorized' : 'unpaid';
}

export function PaymentSummary({application}) {
  const {t} = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const {payment, feeKrw, doorFeeKrw} = application;
  const paidAt = payment?.paidAt;
  const paysAtDoor = doorFeeKrw > 0 && isActive(application);
  if (feeKrw === 0 && !paysAtDoor) return null;
  return (
    <Card title={t('apply.fee')}>
      {feeKrw > 0 && (
        <Fact
          label={t(`myEvents.history.${feeState(application)}`)}
          hint={paidAt && stamp(paidAt)}
          value={formatWon(feeKrw)}
        />
      )}
      {paysAtDoor && (
        <Fact label={t('apply.price.door')} value={formatWon(doorFeeKrw)} />
      )}
      {Boolean(paidAt) && (
        <>
          <RefundLines refunds={payment.refunds} />
          <Button
            small
            variant="secondary"
            icon="receipt-outline"
            title={t('myEvents.receipt.open')}
            onPress={() => setOpen(true)}
          />
          <ReceiptSheet
            visible={isOpen}
            payment={payment}
            onClose={() => setOpen(false)}
          />
        </>
      )}
    </Card>
  );
}
