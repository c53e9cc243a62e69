import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {mixed, object} from 'yup';
import {
  applicationAnswer,
  applicationMessage,
} from '../../../../rules/application.js';
import useForm from '../../hooks/useForm';
import useLeaveGuard from '../../hooks/useLeaveGuard';
import yupFrom from '../../utils/yupFrom';
import useApply from './useApply';

export const answerName = index => `answer${index}`;

const byAnswerName = values =>
  Object.fromEntries(values.map((value, index) => [answerName(index), value]));

/** The apply form's inputs and its write. The texts of an `earlier` application are filled in. */
export default function useApplyForm(event, earlier, waitUntilMs) {
  const {t} = useTranslation();
  const inputs = useRef({});
  const {termsVersion, questions = []} = event;
  const textRules = {
    ...byAnswerName(questions.map(() => yupFrom(applicationAnswer))),
    message: yupFrom(applicationMessage, {optional: true}),
  };
  const textNames = Object.keys(textRules);
  const mustBe = wanted =>
    mixed()
      .nullable()
      .test('agreed', t('apply.mustAgree'), value => value === wanted);
  const form = useForm({
    initialValues: {
      ...byAnswerName(
        questions.map(
          question =>
            earlier?.answers?.[earlier.questions.indexOf(question)] ?? '',
        ),
      ),
      message: earlier?.message ?? '',
      // The tick holds the version it agreed to, so that new terms untick it.
      agreedVersion: null,
      shares: false,
    },
    validationSchema: object({
      ...textRules,
      agreedVersion: mustBe(termsVersion),
      shares: mustBe(true),
    }),
    async onSubmit(values) {
      const {error} = await write.run({
        termsVersion: values.agreedVersion,
        message: values.message,
        answers: questions.map((_, index) => values[answerName(index)]),
        waitUntil: waitUntilMs && new Date(waitUntilMs).toISOString(),
      });
      form.showFieldError(error);
    },
  });
  const {values, initialValues} = form;
  const saved = useLeaveGuard(
    textNames.some(
      name => values[name]?.trim() && values[name] !== initialValues[name],
    ),
  );
  const write = useApply(event, saved);

  const agrees = values.agreedVersion === termsVersion;
  const versionIf = ticked => (ticked ? termsVersion : null);
  return {
    write,
    text: name => ({
      ...form.text(name),
      // A question may be added while the form is open.
      value: values[name] ?? '',
      ref(input) {
        inputs.current[name] = input;
      },
    }),
    ticks: {
      terms: {
        checked: agrees,
        onChange: ticked =>
          form.setFieldValue('agreedVersion', versionIf(ticked)),
      },
      sharing: {...form.tick('shares'), error: undefined},
      both: {
        checked: agrees === values.shares ? agrees : 'mixed',
        error: form.errorOf('agreedVersion') ?? form.errorOf('shares'),
        onChange: shares =>
          form.setValues({...values, agreedVersion: versionIf(shares), shares}),
      },
    },
    async submit() {
      form.submitForm();
      // Focus brings the field and its error into view.
      const errors = await form.validateForm();
      inputs.current[textNames.find(name => errors[name])]?.focus();
    },
  };
}
