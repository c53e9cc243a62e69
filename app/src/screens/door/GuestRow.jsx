import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {isEnded} from '../../../../rules/application.js';
import {Avatar, Button, Pill, Row} from '../../components';
import {whyNoTicket} from '../../components/door/verdicts';
import {colors} from '../../theme';
import {formatMoment} from '../../utils/format';
import {nameOf, numberedName} from '../../utils/people';
import {describeAtDoor} from './guestWords';

// Someone removed after coming in stays listed, and must not look free to come back in.
function markOf(guest) {
  if (isEnded(guest)) return {icon: 'ban', color: colors.danger};
  if (guest.isUnsent) return {icon: 'cloud-offline', color: colors.warning};
  return guest.checkedInAt && {icon: 'checkmark', color: colors.success};
}

export default function GuestRow({guest, ended, online, onAdmit, onUndo}) {
  const {t} = useTranslation();
  const {checkedInAt, checkedInBy, isUnsent} = guest;
  const name = numberedName(guest);
  const entryKey = isUnsent ? 'unsent' : checkedInBy ? 'inBy' : 'in';
  const entry =
    checkedInAt &&
    t(`door.list.${entryKey}`, {
      time: formatMoment(checkedInAt),
      staff: checkedInBy && nameOf(checkedInBy),
    });

  const action = checkedInAt ? 'undo' : 'admit';
  const control =
    ended && !isUnsent ? (
      <Pill
        tone={checkedInAt ? 'success' : 'neutral'}
        label={t(`door.list.after.${checkedInAt ? 'arrived' : 'waiting'}`)}
        style={styles.pill}
      />
    ) : (
      <Button
        small
        variant={checkedInAt ? 'secondary' : 'primary'}
        title={t(`door.${action}.button`)}
        label={`${name} ${t(`door.${action}.button`)}`}
        disabled={Boolean(checkedInAt) && !isUnsent && !online}
        onPress={() => (checkedInAt ? onUndo : onAdmit)(guest)}
      />
    );

  const lines = [
    describeAtDoor(guest),
    entry,
    isEnded(guest) && whyNoTicket(guest),
  ];
  return (
    <Row
      left={<Avatar name={nameOf(guest)} size={40} {...markOf(guest)} />}
      title={name}
      subtitle={lines.filter(Boolean).join('\n')}
      right={control}
    />
  );
}

const styles = StyleSheet.create({pill: {alignSelf: 'center'}});
