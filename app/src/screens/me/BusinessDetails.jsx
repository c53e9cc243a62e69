import {useTranslation} from 'react-i18next';
import {object} from 'yup';
import {businessDescription, readPhone} from '../../../../rules/business.js';
import {
  Page,
  QueryView,
  SubmitFooter,
  Text,
  TextField,
  toast,
} from '../../components';
import useForm from '../../hooks/useForm';
import useLeaveGuard from '../../hooks/useLeaveGuard';
import useUser from '../../hooks/useUser';
import useWrite from '../../hooks/useWrite';
import {goBack} from '../../navigation/go';
import {useBusinessQuery} from '../../store/businessApi';
import yupFrom from '../../utils/yupFrom';

export default function BusinessDetails() {
  const {t} = useTranslation();
  const query = useBusinessQuery(useUser().businessId);
  const save = useWrite(data => ({
    method: 'PATCH',
    url: '/host/business',
    data,
    invalidates: ['Business', 'Event'],
  }));
  // The form holds only what was typed, so a colleague's change to the other field stays.
  const form = useForm({
    initialValues: {},
    validationSchema: object({
      description: yupFrom(businessDescription, {optional: true}),
    }),
    validate: ({phone}) =>
      phone === undefined || readPhone(phone)
        ? {}
        : {phone: t('me.details.badPhone')},
    async onSubmit(values) {
      if (!(await save.run(values)).ok) return;
      markSaved();
      toast(t('me.details.done'), 'success');
      goBack();
    },
  });
  const markSaved = useLeaveGuard(form.dirty);

  return (
    <Page
      back
      navy
      title={t('me.details.title')}
      footer={
        <SubmitFooter
          title={t('me.details.save')}
          write={save}
          disabled={!form.dirty}
          onPress={form.submitForm}
        />
      }>
      <QueryView query={query} skeleton="row">
        {business => (
          <>
            <TextField
              multiline
              label={t('me.details.description')}
              limit={businessDescription.maxLength}
              {...form.text('description')}
              value={form.values.description ?? business.description}
            />
            <TextField
              label={t('me.details.phone')}
              hint={t('me.details.phoneHint')}
              inputMode="tel"
              {...form.text('phone')}
              value={form.values.phone ?? business.phone ?? ''}
            />
            <Text tone="muted">{t('me.details.rest')}</Text>
          </>
        )}
      </QueryView>
    </Page>
  );
}
