import {useTranslation} from 'react-i18next';
import {Fact, Notice, Sheet} from '../index';
import {formatDate, formatTime, formatWon} from '../../utils/format';

// With the year, because a receipt is kept.
export const stamp = when => `${formatDate(when)} ${formatTime(when)}`;

export function RefundLines({refunds}) {
  const {t} = useTranslation();
  return refunds.map(({id, amountKrw, reason, status, createdAt, paidAt}) => (
    <Fact
      key={id}
      label={`${t(`myEvents.receipt.refund.${status}`)} · ${t(`myEvents.receipt.reason.${reason}`)}`}
      hint={stamp(paidAt ?? createdAt)}
      value={formatWon(-amountKrw)}
    />
  ));
}

/** The lines of a payment that went through, with its refunds. For a white card or a sheet. */
export default function Receipt({payment}) {
  const {t} = useTranslation();
  const {amountKrw, refundedKrw, refundOwedKrw, refunds, method} = payment;
  const hasRefunds = refunds.length > 0;
  const fact = (key, value, total) => (
    <Fact label={t(`myEvents.receipt.${key}`)} value={value} total={total} />
  );
  return (
    <>
      {fact('event', payment.eventTitle)}
      {fact('business', payment.businessName)}
      {fact('paidAt', stamp(payment.paidAt))}
      {Boolean(method) &&
        fact('method', t(`apply.methods.${method}`, {defaultValue: method}))}
      {fact('reference', payment.providerRef)}
      {fact('amount', formatWon(amountKrw), true)}
      <RefundLines refunds={refunds} />
      {hasRefunds &&
        fact('net', formatWon(amountKrw - refundedKrw - refundOwedKrw), true)}
      {payment.doorFeeKrw > 0 && (
        <Fact
          label={t('apply.price.door')}
          hint={t('myEvents.receipt.doorNote')}
          value={formatWon(payment.doorFeeKrw)}
        />
      )}
      {hasRefunds && (
        <Notice
          tone={refundOwedKrw > 0 ? 'warning' : 'info'}
          text={t(
            `myEvents.receipt.${refundOwedKrw > 0 ? 'owedNote' : 'paidNote'}`,
          )}
        />
      )}
    </>
  );
}

export function ReceiptSheet({payment, ...sheetProps}) {
  const {t} = useTranslation();
  return (
    <Sheet title={t('myEvents.receipt.title')} {...sheetProps}>
      <Receipt payment={payment} />
    </Sheet>
  );
}
