import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {mixed, object} from 'yup';
import {applicationMessage} from '../../../../rules/application.js';
import {
  Checkbox,
  Notice,
  Page,
  QueryView,
  SubmitFooter,
  TextField,
} from '../../components';
import useForm from '../../hooks/useForm';
import useLeaveGuard from '../../hooks/useLeaveGuard';
import {useEventQuery} from '../../store/eventApi';
import yupFrom from '../../utils/yupFrom';
import useEligibility from '../../components/event/useEligibility';
import {changedTerms} from './changedTerms';
import Refusal from './Refusal';
import Terms from './Terms';
import useApply from './useApply';

function Submit({event, write, onPress}) {
  const {t} = useTranslation();
  const code = useEligibility(event);
  const {busy, error} = write;
  if (code && !busy)
    return (
      <Refusal
        code={code}
        eventId={event.id}
        applicationId={event.myApplication?.id}
      />
    );
  // Once the new terms have arrived, the notice above them says more than this refusal.
  const isExplained = error?.termsVersion <= event.termsVersion;
  return (
    <SubmitFooter
      title={t(event.myFeeKrw > 0 ? 'apply.submitPaid' : 'apply.submitFree')}
      write={isExplained ? {busy} : write}
      feature="event"
      offlineText={t('event.offline')}
      onPress={onPress}
    />
  );
}

function ApplyForm({event}) {
  const {t} = useTranslation();
  const scroll = useRef(null);
  const [firstRead] = useState(event);
  const {termsVersion} = event;
  const form = useForm({
    // The tick holds the version it agreed to, so that new terms untick it.
    initialValues: {message: '', agreedVersion: null},
    validationSchema: object({
      message: yupFrom(applicationMessage, {optional: true}),
      agreedVersion: mixed()
        .nullable()
        .test(
          'agreed',
          t('apply.mustAgree'),
          agreed => agreed === termsVersion,
        ),
    }),
    onSubmit: async values =>
      !form.showFieldError((await write.run(values)).error),
  });
  const saved = useLeaveGuard(form.values.message.trim() !== '');
  const write = useApply(event, saved);

  const hasChanged = termsVersion !== firstRead.termsVersion;
  useEffect(() => {
    if (hasChanged) scroll.current?.scrollTo({y: 0});
  }, [hasChanged, termsVersion]);

  async function submit() {
    // Falsy when a field is at fault, and both fields are at the end of the page.
    if (!(await form.submitForm())) scroll.current?.scrollToEnd();
  }

  return (
    <Page
      navy
      back
      title={t('apply.title')}
      scrollRef={scroll}
      footer={<Submit event={event} write={write} onPress={submit} />}>
      {hasChanged && (
        <Notice
          tone="danger"
          text={[
            t('apply.errors.terms_changed'),
            ...changedTerms(firstRead, event),
          ].join('\n')}
        />
      )}
      <Terms event={event} />
      <TextField
        multiline
        label={t('apply.message')}
        placeholder={t('apply.messageHint')}
        limit={applicationMessage.maxLength}
        {...form.text('message')}
      />
      <Checkbox
        label={t(event.myFeeKrw > 0 ? 'apply.agreePaid' : 'apply.agreeFree')}
        checked={form.values.agreedVersion === termsVersion}
        error={form.errorOf('agreedVersion')}
        onChange={ticked =>
          form.setFieldValue('agreedVersion', ticked ? termsVersion : null)
        }
      />
    </Page>
  );
}

export default function Apply({route: {params}}) {
  const {t} = useTranslation();
  const query = useEventQuery(params.eventId);
  return query.currentData ? (
    <ApplyForm event={query.currentData} />
  ) : (
    <Page navy back title={t('apply.title')}>
      <QueryView query={query} />
    </Page>
  );
}
