import {useTranslation} from 'react-i18next';
import {object} from 'yup';
import {cancelReason} from '../../../../rules/event.js';
import {
  Button,
  Notice,
  QueryView,
  Sheet,
  Text,
  TextField,
  toast,
} from '../../components';
import useForm from '../../hooks/useForm';
import useWrite from '../../hooks/useWrite';
import {
  changedEventTags,
  hostEventUrl,
  useCancelPreviewQuery,
} from '../../store/hostApi';
import {errorText} from '../../utils/errors';
import yupFrom from '../../utils/yupFrom';
import Amounts from './Amounts';

const RULES = object({reason: yupFrom(cancelReason)});

/** Stays mounted while closed, so that a typed reason is still there next time. */
export default function CancelSheet({event, visible, onClose}) {
  const {t} = useTranslation();
  const preview = useCancelPreviewQuery(event.id, {skip: !visible});
  const cancel = useWrite(({reason}) => ({
    url: `${hostEventUrl(event.id)}/cancel`,
    data: {reason, expectedStake: preview.currentData},
    invalidates: changedEventTags(event.id),
  }));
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

  return (
    <Sheet
      visible={visible}
      title={t('host.event.cancel')}
      onClose={onClose}
      footer={
        <Button
          variant="danger"
          title={t('host.cancel.action')}
          disabled={!preview.currentData}
          busy={cancel.busy}
          onPress={form.submitForm}
        />
      }>
      <QueryView query={preview} skeleton="row">
        {({applicantCount, totalKrw}) => (
          <>
            <Amounts
              lines={[
                {
                  label: t('host.cancel.total'),
                  amountKrw: totalKrw,
                  total: true,
                },
              ]}
            />
            <Text tone="muted">
              {t('host.cancel.effect', {count: applicantCount})}
            </Text>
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
      <Notice tone="danger" text={errorText(cancel.error, 'host')} />
    </Sheet>
  );
}
