import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {foldText} from '../../../../rules/text.js';
import {
  Icon,
  Notice,
  Page,
  QueryView,
  Row,
  SubmitFooter,
  Text,
  TextField,
} from '../../components';
import useWrite from '../../hooks/useWrite';
import {go} from '../../navigation/go';
import {signOut} from '../../store/account';
import {useDeletionBlockersQuery} from '../../store/meApi';
import {space} from '../../theme';
import {formatDayTime} from '../../utils/format';

const EFFECTS = {
  profile: 'person-remove-outline',
  writing: 'chatbubbles-outline',
  pending: 'ticket-outline',
  payments: 'receipt-outline',
};

const lettersOf = text => foldText(text).replaceAll(' ', '');

function roleOf(applicationId, checkedIn) {
  if (checkedIn) return 'asCheckedIn';
  return applicationId ? 'asGuest' : 'asHost';
}

function Blockers({events}) {
  const {t} = useTranslation();
  return (
    <>
      {events.some(({checkedIn}) => !checkedIn) && (
        <Notice tone="warning" text={t('errors.deletion_blocked')} />
      )}
      {events.some(({checkedIn}) => checkedIn) && (
        <Notice tone="warning" text={t('me.deletion.waitForStart')} />
      )}
      {events.map(({eventId, applicationId, title, startsAt, checkedIn}) => (
        <Row
          key={applicationId ?? eventId}
          title={title}
          subtitle={`${formatDayTime(startsAt)} · ${t(`me.deletion.${roleOf(applicationId, checkedIn)}`)}`}
          onPress={() =>
            applicationId
              ? go('Application', {applicationId})
              : go('HostEvent', {eventId})
          }
        />
      ))}
    </>
  );
}

export default function DeleteAccount() {
  const {t} = useTranslation();
  const [typed, setTyped] = useState('');
  const blockers = useDeletionBlockersQuery();
  const deletion = useWrite(() => ({method: 'DELETE', url: '/me'}));
  const phrase = t('me.deletion.phrase');
  const free = blockers.currentData?.events.length === 0;

  async function deleteAccount() {
    const {ok, error} = await deletion.run();
    if (ok) await signOut({notice: t('me.deletion.done')});
    if (error?.code === 'deletion_blocked') {
      deletion.reset();
      blockers.refetch();
    }
  }

  return (
    <Page
      back
      navy
      title={t('me.deletion.title')}
      footer={
        free && (
          <SubmitFooter
            variant="danger"
            title={t('me.deletion.action')}
            write={deletion}
            disabled={lettersOf(typed) !== lettersOf(phrase)}
            onPress={deleteAccount}
          />
        )
      }>
      <QueryView query={blockers} skeleton="row">
        {({events, underWay}) =>
          free ? (
            <>
              {underWay.map(({eventId, title}) => (
                <Notice
                  key={eventId}
                  tone="warning"
                  text={t('me.deletion.underWay', {title})}
                />
              ))}
              <Text variant="section" heading>
                {t('me.deletion.lead')}
              </Text>
              {Object.entries(EFFECTS).map(([effect, icon]) => (
                <View key={effect} style={styles.effect}>
                  <Icon name={icon} size={20} />
                  <Text style={styles.words}>
                    {t(`me.deletion.effects.${effect}`)}
                  </Text>
                </View>
              ))}
              <TextField
                label={t('me.deletion.prompt', {phrase})}
                autoCapitalize="none"
                autoCorrect={false}
                value={typed}
                onChangeText={setTyped}
                style={styles.field}
              />
            </>
          ) : (
            <Blockers events={events} />
          )
        }
      </QueryView>
    </Page>
  );
}

const styles = StyleSheet.create({
  effect: {flexDirection: 'row', gap: space.ms},
  words: {flex: 1},
  field: {marginTop: space.md},
});
