import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {object} from 'yup';
import {isActive} from '../../../../rules/application.js';
import {whole} from '../../../../rules/fields.js';
import {refundableKrw} from '../../../../rules/refund.js';
import {readWon} from '../../../../rules/typed.js';
import {
  Button,
  Choice,
  Notice,
  Sheet,
  TextField,
  toast,
} from '../../components';
import useForm from '../../hooks/useForm';
import useWrite from '../../hooks/useWrite';
import {changedEventTags} from '../../store/hostApi';
import {errorText} from '../../utils/errors';
import {formatNumber, formatWon} from '../../utils/format';
import {nameOf} from '../../utils/people';
import yupFrom from '../../utils/yupFrom';
import Amounts from './Amounts';

export default function RefundSheet({applicant, onClose}) {
  const {t} = useTranslation();
  const {payment} = applicant;
  const leftKrw = refundableKrw(payment);
  // Not `leftKrw`, which a refresh moves: after a lost reply, Retry must stay the same request.
  const [seenKrw, setSeenKrw] = useState(leftKrw);
  const refund = useWrite(amountKrw => ({
    url: `/payments/${payment.id}/refund`,
    data: {amountKrw, expectedRefundableKrw: seenKrw},
    invalidates: changedEventTags(applicant.eventId),
  }));
  const form = useForm({
    initialValues: {amount: ''},
    validationSchema: object({
      amount: yupFrom(whole(1, Infinity), {
        read: readWon,
        check: typed =>
          readWon(typed) > leftKrw &&
          t('host.refund.atMost', {amount: formatWon(leftKrw)}),
      }),
    }),
    async onSubmit({amount}) {
      const {ok, data, error} = await refund.run(readWon(amount));
      if (error?.code === 'refundable_changed') setSeenKrw(error.refundableKrw);
      if (!ok) return;
      onClose();
      toast(
        t(`host.refund.${data.refundOwedKrw > 0 ? 'owed' : 'done'}`, {
          amount: formatWon(readWon(amount)),
        }),
        'success',
      );
    },
  });
  const amountKrw = readWon(form.values.amount);
  const isValid = amountKrw > 0 && amountKrw <= leftKrw;
  const endsIt = amountKrw === leftKrw;

  return (
    <Sheet
      title={t('host.refund.title', {name: nameOf(applicant.guest)})}
      onClose={onClose}
      footer={
        <Button
          variant="danger"
          title={
            isValid
              ? t('host.refund.send', {amount: formatWon(amountKrw)})
              : t('host.refund.action')
          }
          busy={refund.busy}
          onPress={form.submitForm}
        />
      }>
      <Amounts
        lines={[
          {label: t('host.takings.charged'), amountKrw: payment.amountKrw},
          {
            label: t('host.refund.earlier'),
            amountKrw: payment.amountKrw - leftKrw,
          },
          {label: t('host.refund.left'), amountKrw: leftKrw, total: true},
        ]}
      />
      <Choice
        fill
        value={amountKrw}
        onChange={value => form.setFieldValue('amount', formatNumber(value))}
        options={[
          {value: Math.floor(leftKrw / 2), label: t('host.refund.half')},
          {value: leftKrw, label: t('host.refund.all')},
        ]}
      />
      <TextField
        label={t('host.refund.amount')}
        suffix={t('host.unit.won')}
        inputMode="numeric"
        {...form.text('amount')}
      />
      {isValid && isActive(applicant) && (
        <Notice
          tone={endsIt ? 'warning' : 'info'}
          text={t(`host.refund.${endsIt ? 'ends' : 'keeps'}`)}
        />
      )}
      <Notice tone="danger" text={errorText(refund.error, 'host')} />
    </Sheet>
  );
}
