import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {BackHandler, Platform} from 'react-native';
import {object} from 'yup';
import {birthDateProblem} from '../../../../rules/age.js';
import {
  day,
  flag,
  gender,
  GENDERS,
  nickname,
} from '../../../../rules/fields.js';
import {nicknameProblem} from '../../../../rules/nickname.js';
import {readDay} from '../../../../rules/typed.js';
import {
  Button,
  Checkbox,
  Choice,
  confirm,
  EmptyState,
  Notice,
  TextField,
} from '../../components';
import useForm from '../../hooks/useForm';
import {confirmDiscard} from '../../hooks/useLeaveGuard';
import {serverNow} from '../../services/connection/serverClock';
import {errorText} from '../../utils/errors';
import {formatDate} from '../../utils/format';
import yupFrom from '../../utils/yupFrom';
import LegalLinks from './LegalLinks';
import {signUp} from './signInCalls';
import SignInPanel from './SignInPanel';

const wordsFor = code => code && errorText({code});

function birthDateMistake(typed) {
  const birthDate = readDay(typed);
  const problem = birthDate
    ? birthDateProblem(birthDate, serverNow())
    : 'birth_date_invalid';
  // Being too young is not a typing mistake, and is told only once the date is confirmed.
  return problem === 'under_age' ? null : wordsFor(problem);
}

const AGE_RULES = object({birthDate: yupFrom(day, {check: birthDateMistake})});
const PROFILE_RULES = object({
  nickname: yupFrom(nickname, {
    check: typed => wordsFor(nicknameProblem(typed)),
  }),
  gender: yupFrom(gender),
  termsAccepted: yupFrom(flag, {
    check: accepted => !accepted && wordsFor('terms_not_accepted'),
  }),
});

export default function SignUp({signupToken, event, onLeave}) {
  const {t} = useTranslation();
  const [step, setStep] = useState('age');
  const [error, setError] = useState(null);

  const age = useForm({
    initialValues: {birthDate: ''},
    validationSchema: AGE_RULES,
    onSubmit: async values => {
      const confirmed = readDay(values.birthDate);
      const agreed = await confirm({
        icon: 'calendar-outline',
        title: formatDate(confirmed),
        text: t('auth.age.confirm'),
        confirmTitle: t('auth.age.yes'),
        cancelTitle: t('auth.age.no'),
      });
      if (agreed)
        setStep(
          birthDateProblem(confirmed, serverNow()) ? 'refused' : 'profile',
        );
    },
  });
  const birthDate = readDay(age.values.birthDate);

  const profile = useForm({
    initialValues: {nickname: '', gender: null, termsAccepted: false},
    validationSchema: PROFILE_RULES,
    onSubmit: async values => {
      setError(null);
      try {
        await signUp({signupToken, birthDate, ...values});
      } catch (failure) {
        if (failure.code === 'under_age') setStep('refused');
        else if (!profile.showFieldError(failure)) setError(failure);
      }
    },
  });

  const stepBack = async () => {
    if (step === 'profile') setStep('age');
    else if (
      step === 'refused' ||
      !(age.dirty || profile.dirty) ||
      (await confirmDiscard())
    )
      onLeave();
  };
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () =>
      Boolean(stepBack()),
    );
    return () => subscription.remove();
  });

  if (step === 'refused') {
    return (
      <SignInPanel title="OFFLINE PARTY" text={t('auth.tagline')}>
        <EmptyState
          icon="hand-left-outline"
          title={t('errors.under_age')}
          hint={t('auth.age.nothingKept')}
        />
        <Button title={t('auth.startOver')} onPress={onLeave} />
      </SignInPanel>
    );
  }

  if (step === 'age') {
    return (
      <SignInPanel
        title={t('auth.age.title')}
        text={t('auth.adultsOnly')}
        event={event}
        onBack={stepBack}>
        <TextField
          label={t('auth.age.label')}
          placeholder="YYYYMMDD"
          hint={birthDate ? formatDate(birthDate) : t('auth.age.hint')}
          inputMode="numeric"
          autoFocus
          onSubmitEditing={age.submitForm}
          {...age.text('birthDate')}
        />
        <Button title={t('auth.next')} onPress={age.submitForm} />
      </SignInPanel>
    );
  }

  const expired = error?.httpStatus === 401;
  return (
    <SignInPanel
      title={t('auth.profile.title')}
      text={t('auth.profile.text')}
      event={event}
      onBack={stepBack}>
      <TextField
        label={t('auth.profile.nickname')}
        hint={t('auth.profile.nicknameHint', {
          min: nickname.minLength,
          max: nickname.maxLength,
        })}
        limit={nickname.maxLength}
        autoCapitalize="none"
        autoCorrect={false}
        {...profile.text('nickname')}
      />
      <Choice
        fill
        label={t('auth.profile.gender')}
        hint={t('auth.profile.genderHint')}
        options={GENDERS.map(value => ({
          value,
          label: t(`common.person.${value}`),
        }))}
        {...profile.choice('gender')}
      />
      <Checkbox
        label={t('auth.profile.agree')}
        {...profile.tick('termsAccepted')}
      />
      <Notice
        tone="danger"
        text={expired ? t('auth.signUpExpired') : errorText(error)}
        action={
          expired ? {title: t('auth.startOver'), onPress: onLeave} : undefined
        }
      />
      <Button
        title={t('auth.profile.submit')}
        busy={profile.isSubmitting}
        onPress={profile.submitForm}
      />
      <LegalLinks />
    </SignInPanel>
  );
}
