import {useTranslation} from 'react-i18next';
import {object} from 'yup';
import {inviteCode} from '../../../../rules/invite.js';
import {Page, SubmitFooter, Text, TextField, toast} from '../../components';
import useForm from '../../hooks/useForm';
import useWrite from '../../hooks/useWrite';
import {goBack} from '../../navigation/go';
import {updateUser} from '../../store/account';
import {errorText} from '../../utils/errors';
import yupFrom from '../../utils/yupFrom';

const validationSchema = object({inviteCode: yupFrom(inviteCode)});
const isAboutCode = error => error?.code === 'invalid_invite';

export default function JoinBusiness() {
  const {t} = useTranslation();
  const join = useWrite(data => ({
    url: '/me/business',
    data,
    invalidates: ['Me', 'Chats', 'Event'],
  }));
  const form = useForm({
    initialValues: {inviteCode: ''},
    validationSchema,
    validateOnBlur: false,
    async onSubmit(values, {setFieldError}) {
      const {ok, data, error} = await join.run(values);
      if (isAboutCode(error)) setFieldError('inviteCode', errorText(error));
      if (!ok) return;
      updateUser(data.user);
      toast(t('me.join.done'), 'success');
      goBack();
    },
  });

  return (
    <Page
      back
      navy
      title={t('me.join.title')}
      footer={
        <SubmitFooter
          title={t('me.join.action')}
          write={isAboutCode(join.error) ? {} : join}
          onPress={form.submitForm}
        />
      }>
      <Text tone="muted">{t('me.join.text')}</Text>
      <TextField
        label={t('me.join.code')}
        placeholder="XXXX-XXXX-XXXX"
        autoCapitalize="characters"
        autoCorrect={false}
        onSubmitEditing={form.submitForm}
        {...form.text('inviteCode')}
      />
    </Page>
  );
}
