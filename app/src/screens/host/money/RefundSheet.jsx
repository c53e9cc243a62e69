import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {object} from 'yup';
import {isActive} from '../../../../../rules/application.js';
import {whole} from '../../../../../rules/fields.js';
import {refundableKrw} from '../../../../../rules/refund.js';
import {readWon} from '../../../../../rules/typed.js';
import {
  Choice,
  Fact,
  Notice,
  Sheet,
  SubmitFooter,
  TextField,
  toast,
} from '../../../components';
import useForm from '../../../hooks/useForm';
import useWrite from '../../../hooks/useWrite';
import {changedEventTags} from '../../../store/hostApi';
import {formatNumber, formatWon} from '../../../utils/format';
import {nameOf} from '../../../utils/people';
import yupFrom from '../../../utils/yupFrom';

export default function RefundSheet({applicant, onClose}) {
  const {t} = useTranslation();
  const {payment} = applicant;
  const leftKrw = refundableKrw(payment);
  // Not `leftKrw`, which a refresh moves: after a lost reply, Retry must stay the same request.
  const [seenKrw, setSeenKrw] = useState(leftKrw);
  const [triedKrw, setTriedKrw] = useState(null);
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
      setTriedKrw(readWon(amount));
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
        <SubmitFooter
          variant="danger"
          title={
            isValid
              ? t('host.refund.send', {amount: formatWon(amountKrw)})
              : t('host.refund.action')
          }
          // A changed amount is a new refund, and its button must name it.
          write={amountKrw === triedKrw ? refund : {busy: refund.busy}}
          feature="host"
          onPress={form.submitForm}
        />
      }>
      <Fact
        label={t('host.takings.charged')}
        value={formatWon(payment.amountKrw)}
      />
      <Fact
        label={t('host.refund.earlier')}
        value={formatWon(payment.amountKrw - leftKrw)}
      />
      <Fact total label={t('host.refund.left')} value={formatWon(leftKrw)} />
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
    </Sheet>
  );
}
