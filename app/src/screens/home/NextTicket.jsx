import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {hasEnded} from '../../../../rules/event.js';
import {Avatar, Card, Icon, Text} from '../../components';
import useNow from '../../hooks/useNow';
import {go} from '../../navigation/go';
import {colors, space} from '../../theme';
import {formatStart} from '../../utils/format';

/** Today's ticket, one tap from its QR. A saved Home may hold one that has since ended. */
export default function NextTicket({
  ticket: {applicationId, checkedInAt, event},
}) {
  const {t} = useTranslation();
  if (hasEnded(event, useNow())) return null;
  return (
    <Card onPress={() => go('Ticket', {applicationId})} style={styles.card}>
      <Avatar icon="qr-code" color={colors.brand} size={48} />
      <View style={styles.words}>
        <Text variant="caption" tone="success" bold>
          {t(checkedInAt ? 'home.ticket.used' : 'home.ticket.today')}
        </Text>
        <Text variant="section" numberOfLines={2}>
          {event.title}
        </Text>
        <Text variant="caption" tone="muted">
          {`${formatStart(event.startsAt)} · ${event.venueName}`}
        </Text>
      </View>
      <Icon name="chevron-forward" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.ms,
    paddingVertical: space.ms,
  },
  words: {flex: 1},
});
