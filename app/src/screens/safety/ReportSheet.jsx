import {useTranslation} from 'react-i18next';
import {object} from 'yup';
import {
  REPORT_REASONS,
  reportDetail,
  reportReason,
} from '../../../../rules/report.js';
import {
  Choice,
  Sheet,
  SubmitFooter,
  Text,
  TextField,
  toast,
} from '../../components';
import useForm from '../../hooks/useForm';
import {confirmDiscard} from '../../hooks/useLeaveGuard';
import useWrite from '../../hooks/useWrite';
import {reportWrite} from '../../store/safetyApi';
import yupFrom from '../../utils/yupFrom';

const validationSchema = object({
  reason: yupFrom(reportReason),
  detail: yupFrom(reportDetail, {optional: true}),
});

export default function ReportSheet({target, settle}) {
  const {t} = useTranslation();
  const send = useWrite(values => reportWrite({...target, ...values}));
  const form = useForm({
    initialValues: {reason: null, detail: ''},
    validationSchema,
    async onSubmit(values) {
      if (!(await send.run(values)).ok) return;
      settle(true);
      toast(t('safety.report.done'), 'success');
    },
  });
  const close = async () => {
    if (!form.values.detail.trim() || (await confirmDiscard())) settle(false);
  };

  return (
    <Sheet
      title={t(`safety.report.title.${target.targetType}`)}
      onClose={close}
      footer={
        <SubmitFooter
          title={t('safety.report.send')}
          write={send}
          onPress={form.submitForm}
        />
      }>
      <Choice
        label={t('safety.report.reason')}
        options={REPORT_REASONS.map(value => ({
          value,
          label: t(`safety.reason.${value}`),
        }))}
        {...form.choice('reason')}
      />
      <TextField
        multiline
        label={t('safety.report.detail')}
        limit={reportDetail.maxLength}
        {...form.text('detail')}
      />
      <Text variant="caption" tone="muted">
        {t('safety.report.note')}
      </Text>
    </Sheet>
  );
}
