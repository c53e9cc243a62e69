// What both an applicant's card and their line of the table are made of.
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {awaitsAnswer} from '../../../../../rules/application.js';
import {refundableKrw} from '../../../../../rules/refund.js';
import {Button, IconButton, Pill, Text} from '../../../components';
import useOnline from '../../../hooks/useOnline';
import {colors, space} from '../../../theme';
import {formatRecent} from '../../../utils/format';
import {describeGuest, nameOf} from '../../../utils/people';
import {applicationFacts, cautions, visitsText} from './applicantWords';

export function Who({applicant, style}) {
  const {t} = useTranslation();
  const {guest, guestNumber, visitCount} = applicant;
  const name = nameOf(guest);
  return (
    <View style={style}>
      <Text variant="section">
        {guestNumber
          ? t('host.applicants.numbered', {name, guestNumber})
          : name}
      </Text>
      <Text variant="caption" tone="muted">
        {[describeGuest(guest), visitCount >= 0 && visitsText(applicant)]
          .filter(Boolean)
          .join(' · ')}
      </Text>
    </View>
  );
}

/** The guest's message and answers, and the reason that the host gave them. */
export function Said({applicant, style}) {
  const {t} = useTranslation();
  const {message, questions = [], answers, hostReason} = applicant;
  const lines = [
    [null, message],
    ...questions.map((question, at) => [question, answers[at]]),
    [t('host.applicants.reasonGiven'), hostReason],
  ].filter(([, words]) => words);
  if (lines.length === 0) return null;
  return (
    <View style={[styles.said, style]}>
      {lines.map(([label, words], at) => (
        <View key={at}>
          {Boolean(label) && (
            <Text variant="caption" tone="muted">
              {label}
            </Text>
          )}
          <Text>{words}</Text>
        </View>
      ))}
    </View>
  );
}

export const Marks = ({applicant}) => (
  <View style={styles.pills}>
    {[...cautions(applicant), ...applicationFacts(applicant)].map(pill => (
      <Pill key={pill.label} {...pill} />
    ))}
    <Text variant="caption" tone="muted" style={styles.appliedAt}>
      {formatRecent(applicant.createdAt)}
    </Text>
  </View>
);

/** `actions` is useApplicantActions' result. */
export function MainActions({applicant, actions, style}) {
  const {t} = useTranslation();
  const online = useOnline();
  const inReview = awaitsAnswer(applicant);
  const button = (words, onPress, variant) => (
    <Button
      small
      variant={variant}
      title={t(words)}
      label={`${nameOf(applicant.guest)} ${t(words)}`}
      disabled={!online || (inReview && actions.isDeciding(applicant))}
      onPress={() => onPress(applicant)}
      style={styles.button}
    />
  );
  if (!inReview && refundableKrw(applicant.payment) === 0) return null;
  return (
    <View style={[styles.buttons, style]}>
      {inReview ? (
        <>
          {button('host.decline.action', actions.rejectOne, 'secondary')}
          {button('host.decide.approve', actions.approveOne, 'primary')}
        </>
      ) : (
        button('host.refund.action', actions.refund, 'secondary')
      )}
    </View>
  );
}

export function MoreActions({applicant, actions}) {
  const {t} = useTranslation();
  const online = useOnline();
  const isDeleted = applicant.guest.nickname === null;
  return (
    <IconButton
      icon="ellipsis-vertical"
      color={colors.muted}
      label={t('host.applicants.more', {name: nameOf(applicant.guest)})}
      disabled={!online || isDeleted}
      onPress={() => actions.openMenu(applicant)}
      style={styles.more}
    />
  );
}

const styles = StyleSheet.create({
  said: {gap: space.sm},
  pills: {flexDirection: 'row', flexWrap: 'wrap', gap: space.xs},
  buttons: {flexDirection: 'row', gap: space.sm},
  button: {flex: 1, paddingHorizontal: space.xs},
  appliedAt: {marginLeft: 'auto', alignSelf: 'center'},
  more: {marginRight: -space.ms},
});
