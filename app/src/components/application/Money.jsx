import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Card, Fact, Text} from '../index';
import useNow from '../../hooks/useNow';
import {formatWon} from '../../utils/format';
import RefundSteps from '../event/RefundSteps';
import {ReceiptSheet, RefundLines, stamp} from './Receipt';
import {canCancel} from './stage';

/** The refund rules that this application froze, while they still matter. */
export function RefundTerms({application}) {
  const {t} = useTranslation();
  const now = useNow();
  const {event, fullRefundOffered} = application;
  if (!canCancel(application, now)) return null;
  return (
    <Card title={t('event.refund.title')}>
      {fullRefundOffered ? (
        <Text>{t('myEvents.moved.rule')}</Text>
      ) : (
        <RefundSteps {...application} startsAt={event.startsAt} />
      )}
      <Text variant="caption" tone="muted">
        {t('event.refund.frozen')}
      </Text>
    </Card>
  );
}

export function PaymentSummary({application: {payment, feeKrw}}) {
  const {t} = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const paidAt = payment?.paidAt;
  return (
    <Card title={t('apply.fee')}>
      <Fact
        label={t(`myEvents.history.${paidAt ? 'captured' : 'unpaid'}`)}
        hint={paidAt && stamp(paidAt)}
        value={formatWon(feeKrw)}
      />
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
