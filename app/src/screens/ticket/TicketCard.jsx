import {useTranslation} from 'react-i18next';
import {Platform, StyleSheet, useWindowDimensions, View} from 'react-native';
import {toMs} from '../../../../rules/koreaTime.js';
import {doorWindow, shortCode} from '../../../../rules/ticket.js';
import {Card, Icon, Notice, Pill, Text} from '../../components';
import Qr from '../../components/qr/Qr';
import {BAR_FONT_SCALE, colors, space} from '../../theme';
import {formatMoment, formatSchedule, formatTime} from '../../utils/format';
import useTicketWords from './useTicketWords';

const MAX_QR_SIZE = 300;

function Proof({ticket}) {
  const {t} = useTranslation();
  const size = Math.min(
    MAX_QR_SIZE,
    useWindowDimensions().width - 4 * space.md,
  );
  const code = shortCode(ticket.checkInCode);
  return (
    <View style={styles.middle}>
      <View accessible role="img" aria-label={t('ticket.qr')}>
        <Qr value={ticket.qr} size={size} />
      </View>
      <Text
        selectable
        variant="screen"
        maxFontSizeMultiplier={BAR_FONT_SCALE}
        center
        style={styles.code}>
        {code}
      </Text>
      <Text variant="caption" tone="muted" center>
        {t('ticket.codeHint')}
      </Text>
    </View>
  );
}

function CheckedIn({at}) {
  const {t} = useTranslation();
  return (
    <View role="status" style={[styles.middle, styles.checkedIn]}>
      <Icon name="checkmark-circle" size={112} color={colors.success} />
      <Text variant="screen" tone="success" center>
        {t('ticket.checkedIn')}
      </Text>
      <Text tone="muted" center>
        {t('ticket.checkedInAt', {time: formatTime(at)})}
      </Text>
    </View>
  );
}

export default function TicketCard({ticket, nowMs, children}) {
  const {t} = useTranslation();
  const {event, checkedInAt} = ticket;
  const {holder, doorFee} = useTicketWords(ticket);
  const {opensAt} = doorWindow(event);
  const door = nowMs < toMs(opensAt) ? 'ticket.opensAt' : 'ticket.open';
  return (
    <Card>
      {!checkedInAt && (
        <Pill
          tone="success"
          icon="checkmark-circle"
          label={t(door, {time: formatMoment(opensAt)})}
          style={styles.state}
        />
      )}
      <Text
        variant="card"
        maxFontSizeMultiplier={BAR_FONT_SCALE}
        heading
        center>
        {event.title}
      </Text>
      <Text tone="muted" center>
        {formatSchedule(event.startsAt, event.endsAt)}
      </Text>
      <Text variant="screen" maxFontSizeMultiplier={BAR_FONT_SCALE} center>
        {holder}
      </Text>
      {checkedInAt ? <CheckedIn at={checkedInAt} /> : <Proof ticket={ticket} />}
      <Notice icon="cash-outline" text={doorFee} />
      <View style={styles.tear} />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  state: {alignSelf: 'center'},
  middle: {alignItems: 'center'},
  checkedIn: {gap: space.xs, paddingVertical: space.xl},
  code: {
    fontFamily: Platform.select({ios: 'Menlo', default: 'monospace'}),
    letterSpacing: 3,
  },
  // iOS dashes a border only when all four sides have one.
  tear: {
    marginVertical: space.sm,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.border,
  },
});
