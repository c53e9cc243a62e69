import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {object} from 'yup';
import {cleanText} from '../../../../rules/text.js';
import {
  Sheet,
  SubmitFooter,
  Text,
  TextField,
  toast,
  toastError,
} from '../../components';
import useForm from '../../hooks/useForm';
import useWrite from '../../hooks/useWrite';
import {isOutcomeUnknown} from '../../utils/errors';
import yupFrom from '../../utils/yupFrom';

function ReasonSheet({question, draft, onClose}) {
  const {t} = useTranslation();
  const {words, title, text, rule, optional, variant = 'danger'} = question;
  const write = useWrite(description => description);
  const form = useForm({
    initialValues: {reason: draft},
    validationSchema: object({reason: yupFrom(rule, {optional})}),
    async onSubmit({reason}) {
      const {ok, ignored, data, error} = await question.submit(
        write.run,
        cleanText(reason) || undefined,
      );
      if (ignored || (error && isOutcomeUnknown(error))) return;
      // After a refusal, what the sheet says is out of date.
      onClose(ok ? '' : reason);
      if (ok && question.done) toast(question.done(data), 'success');
      toastError(error, 'host');
    },
  });
  return (
    <Sheet
      title={title}
      onClose={() => !write.sending && onClose(form.values.reason)}
      footer={
        <SubmitFooter
          variant={variant}
          title={t(`host.${words}.action`)}
          write={write}
          feature="host"
          onPress={form.submitForm}
        />
      }>
      <Text tone="muted">{text}</Text>
      <TextField
        multiline
        label={t(`host.${words}.field`)}
        hint={t(`host.${words}.fieldHint`)}
        limit={rule.maxLength}
        {...form.text('reason')}
      />
    </Sheet>
  );
}

/**
 * Confirms a write that takes a few words from the host. Draw `sheet`, and call
 * `ask({words, about, title, text, rule, optional?, submit(run, typed), done?(answer)})`. `submit`
 * resolves what useWrite's `run` does, and `done` words the toast. Unsent words return when the
 * same thing is asked `about` again.
 */
export default function useReasonSheet() {
  const [question, ask] = useState(null);
  const [drafts, setDrafts] = useState({});
  const key = `${question?.words} ${question?.about}`;
  const sheet = question && (
    <ReasonSheet
      key={key}
      question={question}
      draft={drafts[key] ?? ''}
      onClose={unsent => {
        setDrafts(earlier => ({...earlier, [key]: unsent}));
        ask(current => (current === question ? null : current));
      }}
    />
  );
  return {ask, sheet};
}
