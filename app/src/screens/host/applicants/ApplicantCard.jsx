import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {refundableKrw} from '../../../../../rules/refund.js';
import {
  Avatar,
  Button,
  Card,
  Pill,
  StatusPill,
  Text,
} from '../../../components';
import EditableRow from '../../../components/lists/EditableRow';
import useOnline from '../../../hooks/useOnline';
import {colors, radius, space} from '../../../theme';
import {formatRecent, formatWon} from '../../../utils/format';
import {describeGuest, nameOf} from '../../../utils/people';
import {standingOf} from './applicantWords';

const PAYMENT_FACTS = [
  ['amountKrw', undefined],
  ['refundedKrw', 'info'],
  ['refundOwedKrw', 'warning'],
];

function Person({applicant}) {
  const {t} = useTranslation();
  const {guest, payment, message} = applicant;
  return (
    <View style={styles.person}>
      <View style={styles.head}>
        <Avatar
          name={guest.nickname}
          color={guest.gender === 'female' ? colors.place : undefined}
        />
        <View style={styles.fill}>
          <Text variant="section">{nameOf(applicant.guest)}</Text>
          <Text variant="caption" tone="muted">
            {describeGuest(applicant.guest)}
          </Text>
        </View>
        <Text variant="caption" tone="muted">
          {formatRecent(applicant.createdAt)}
        </Text>
      </View>
      {Boolean(message) && <Text style={styles.message}>{message}</Text>}
      <View style={styles.pills}>
        <StatusPill {...standingOf(applicant)} />
        {PAYMENT_FACTS.filter(([field]) => payment?.[field] > 0).map(
          ([field, tone]) => (
            <Pill
              key={field}
              tone={tone}
              label={t(`host.applicants.${field}`, {
                amount: formatWon(payment[field]),
              })}
            />
          ),
        )}
      </View>
    </View>
  );
}

/** With `edit` in its editing state the card is one checkbox; `decisions` is useDecisions' result. */
export default function ApplicantCard({applicant, edit, decisions, onRefund}) {
  const {t} = useTranslation();
  const online = useOnline();
  if (edit?.editing)
    return (
      <Card>
        <EditableRow edit={edit} id={applicant.id}>
          <Person applicant={applicant} />
        </EditableRow>
      </Card>
    );

  const button = (words, onPress, variant) => (
    <Button
      small
      variant={variant}
      title={t(words)}
      label={`${nameOf(applicant.guest)} ${t(words)}`}
      disabled={!online || decisions?.isDeciding(applicant)}
      onPress={() => onPress(applicant)}
      style={styles.fill}
    />
  );
  const inReview = decisions && applicant.status === 'pending_review';
  const canRefund = refundableKrw(applicant.payment) > 0;
  return (
    <Card>
      <View style={styles.head}>
        <Person applicant={applicant} />
      </View>
      {inReview ? (
        <View style={styles.buttons}>
          {button('host.decide.reject', decisions.rejectOne, 'secondary')}
          {button('host.decide.approve', decisions.approveOne, 'primary')}
        </View>
      ) : (
        canRefund && (
          <View style={styles.buttons}>
            {button('host.refund.action', onRefund, 'secondary')}
          </View>
        )
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  person: {flex: 1, gap: space.sm},
  head: {flexDirection: 'row', alignItems: 'center', gap: space.ms},
  fill: {flex: 1},
  message: {
    padding: space.ms,
    borderRadius: radius.row,
    backgroundColor: colors.input,
  },
  pills: {flexDirection: 'row', flexWrap: 'wrap', gap: space.xs},
  buttons: {flexDirection: 'row', gap: space.sm, marginTop: space.xs},
});
