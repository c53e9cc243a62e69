import {useTranslation} from 'react-i18next';
import {object} from 'yup';
import {cancelReason} from '../../../../rules/event.js';
import {
  Fact,
  QueryView,
  Sheet,
  SubmitFooter,
  Text,
  TextField,
  toast,
} from '../../components';
import useForm from '../../hooks/useForm';
import useWrite from '../../hooks/useWrite';
import {eventWrite, useCancelPreviewQuery} from '../../store/hostApi';
import {formatWon} from '../../utils/format';
import yupFrom from '../../utils/yupFrom';

const RULES = object({reason: yupFrom(cancelReason)});

/** Stays mounted while closed, so that a typed reason is still there next time. */
export default function CancelSheet({event, visible, onClose}) {
  const {t} = useTranslation();
  const preview = useCancelPreviewQuery(event.id, {skip: !visible});
  const cancel = useWrite(({reason}) =>
    eventWrite(event.id, 'cancel', {
      reason,
      expectedStake: preview.currentData,
    }),
  );
  const form = useForm({
    initialValues: {reason: ''},
    validationSchema: RULES,
    async onSubmit(values) {
      const {ok} = await cancel.run(values);
      if (!ok) return;
      onClose();
      toast(t('host.cancel.done'), 'success');
    },
  });
  const refunds = preview.currentData?.totalKrw > 0;

  return (
    <Sheet
      visible={visible}
      title={t('host.event.cancel')}
      onClose={() => !cancel.sending && onClose()}
      footer={
        <SubmitFooter
          variant="danger"
          title={t(refunds ? 'host.cancel.action' : 'host.event.cancel')}
          disabled={!preview.currentData}
          write={cancel}
          feature="host"
          onPress={form.submitForm}
        />
      }>
      <QueryView query={preview} skeleton="row">
        {({applicantCount, totalKrw}) => (
          <>
            <Text tone="muted">
              {t(`host.cancel.${refunds ? 'effect' : 'freeEffect'}`, {
                count: applicantCount,
              })}
            </Text>
            {refunds && (
              <Fact
                total
                label={t('host.cancel.total')}
                value={formatWon(totalKrw)}
              />
            )}
          </>
        )}
      </QueryView>
      <TextField
        multiline
        label={t('host.cancel.reason')}
        hint={t('host.cancel.reasonHint')}
        limit={cancelReason.maxLength}
        {...form.text('reason')}
      />
    </Sheet>
  );
}
