import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  awaitsAnswer,
  hasTicket,
  isOnWaitingList,
} from '../../../../rules/application.js';
import {
  Button,
  Fact,
  Notice,
  Sheet,
  SubmitFooter,
  Text,
  toast,
} from '../../components';
import useWrite from '../../hooks/useWrite';
import {tagsShowing} from '../../store/applicationsApi';
import {formatDayTime, formatWon} from '../../utils/format';
import {isBeingChecked} from '../../components/application/stage';

function Sums({application, quoteKrw}) {
  const {t} = useTranslation();
  const {feeKrw, refundKrw} = application;
  const keptKrw = feeKrw - refundKrw - quoteKrw;
  const fact = (key, amountKrw, total) => (
    <Fact
      label={t(`myEvents.cancel.${key}`)}
      value={formatWon(amountKrw)}
      total={total}
    />
  );
  return (
    <>
      {fact('paid', feeKrw)}
      {refundKrw > 0 && fact('earlier', -refundKrw)}
      {keptKrw > 0 && fact('kept', -keptKrw)}
      {fact('refund', quoteKrw, true)}
      {awaitsAnswer(application) && keptKrw > 0 && (
        <Notice
          text={t('myEvents.cancel.inReview', {
            when: formatDayTime(application.answerDueAt),
          })}
        />
      )}
    </>
  );
}

function consequenceOf(application) {
  if (isBeingChecked(application)) return 'checking';
  if (isOnWaitingList(application)) return 'place';
  return hasTicket(application) ? 'seat' : 'again';
}

/** Asks before cancelling. The refund on show changes only with a notice and a second question. */
export default function CancelSheet({application, quotedKrw, onClose}) {
  const {t} = useTranslation();
  const [quoteKrw, setQuoteKrw] = useState(quotedKrw);
  const write = useWrite(() => ({
    url: `/applications/${application.id}/cancel`,
    data: {expectedRefundKrw: quoteKrw},
    invalidates: tagsShowing(application),
  }));
  const isPaid = Boolean(application.payment?.paidAt);
  const amount = formatWon(quoteKrw);
  const paidTitle = quoteKrw > 0 ? 'withRefund' : 'withoutRefund';

  async function cancel() {
    const {ok, data, error} = await write.run();
    if (error?.code === 'refund_changed') setQuoteKrw(error.refundKrw);
    if (!ok) return;
    onClose();
    const done = data.refundKrw > 0 ? 'doneWithRefund' : 'done';
    toast(
      t(`myEvents.cancel.${done}`, {amount: formatWon(data.refundKrw)}),
      'success',
    );
  }

  return (
    <Sheet
      title={t('myEvents.cancel.title')}
      onClose={() => !write.sending && onClose()}
      footer={
        <>
          <SubmitFooter
            variant="danger"
            title={t(`myEvents.cancel.${isPaid ? paidTitle : 'confirm'}`, {
              amount,
            })}
            write={write}
            feature="myEvents"
            offlineText={t('myEvents.cancel.offline')}
            onPress={cancel}
          />
          <Button
            variant="secondary"
            title={t('myEvents.cancel.keep')}
            disabled={write.busy}
            onPress={onClose}
          />
        </>
      }>
      <Text variant="section">{application.event.title}</Text>
      {isPaid && <Sums application={application} quoteKrw={quoteKrw} />}
      <Text tone="muted">
        {t(`myEvents.cancel.${consequenceOf(application)}`)}
      </Text>
    </Sheet>
  );
}
