import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {EVENT_TYPES} from '../../../../rules/fields.js';
import Notice from '../../components/feedback/Notice';
import OfflineBanner from '../../components/feedback/OfflineBanner';
import Pill from '../../components/content/Pill';
import Text from '../../components/content/Text';
import useServerOptions from '../../hooks/useServerOptions';
import {eventTypeLooks, space} from '../../theme';
import {errorText} from '../../utils/errors';
import DemoPeople from './DemoPeople';
import GoogleButton from './GoogleButton';
import LegalLinks from './LegalLinks';
import {demoIdToken, signInWith} from './signInCalls';
import SignInPanel from './SignInPanel';

// A browser's first download. It imports the kit file by file, since the index brings in the rest.
export default function Welcome({event, onNewPerson}) {
  const {t} = useTranslation();
  const options = useServerOptions();
  const notices = useSelector(state => state.session.notices);
  const [{busy, error}, setAttempt] = useState({busy: false});

  const start = async getIdToken => {
    setAttempt({busy: true});
    try {
      const idToken = await getIdToken();
      const signupToken = idToken && (await signInWith(idToken));
      if (signupToken) onNewPerson(signupToken);
      setAttempt({busy: false});
    } catch (failure) {
      setAttempt({
        busy: false,
        error: 'httpStatus' in failure ? failure : {code: 'google_failed'},
      });
    }
  };

  const kinds = (
    <View style={styles.kinds}>
      {EVENT_TYPES.map(type => (
        <Pill
          key={type}
          label={t(`common.eventType.${type}`)}
          icon={eventTypeLooks[type].icon}
          iconColor={eventTypeLooks[type].color}
        />
      ))}
    </View>
  );
  return (
    <SignInPanel
      title="OFFLINE PARTY"
      text={t(event ? 'auth.linked.lead' : 'auth.tagline')}
      hero={kinds}
      event={event}>
      <Text variant="bar" heading>
        {t('auth.welcome')}
      </Text>
      {notices.map(notice => (
        <Notice key={notice} text={notice} />
      ))}
      {error ? (
        <Notice tone="danger" text={errorText(error)} />
      ) : (
        <OfflineBanner />
      )}
      <GoogleButton busy={busy} onSignIn={start} />
      {options?.demo && (
        <DemoPeople
          other={{
            title: t('auth.demo.newPerson'),
            subtitle: t('auth.demo.newPersonHint'),
          }}
          disabled={busy}
          onPick={subject => start(() => demoIdToken(subject))}
        />
      )}
      <Text variant="caption" tone="muted" center>
        {t(options?.demo ? 'auth.demo.fictional' : 'auth.adultsOnly')}
      </Text>
      <LegalLinks />
    </SignInPanel>
  );
}

const styles = StyleSheet.create({
  kinds: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.sm,
    marginTop: space.md,
    maxWidth: 250,
  },
});
