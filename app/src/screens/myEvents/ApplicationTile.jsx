import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {hasTicket} from '../../../../rules/application.js';
import {Button, Card, Icon, Text, Touchable} from '../../components';
import useNow from '../../hooks/useNow';
import useOnline from '../../hooks/useOnline';
import {go} from '../../navigation/go';
import {colors, space} from '../../theme';
import Heading from '../../components/application/Heading';
import {
  hasRefundOffer,
  mainActionOf,
  markOf,
  outlookOf,
  refundsOf,
} from '../../components/application/stage';

export default function ApplicationTile({application}) {
  const {t} = useTranslation();
  const now = useNow();
  const action = mainActionOf(application, now, useOnline());
  const {id, event} = application;
  const refunds = refundsOf(application);
  const hasChat = hasTicket(application);
  return (
    <Card testID="application-tile">
      <Touchable
        onPress={() => go('Application', {applicationId: id})}
        style={styles.body}>
        <Heading
          event={event}
          mark={markOf(application, now)}
          numberOfLines={2}
        />
        <View style={styles.outlook}>
          <View style={styles.grow}>
            <Text tone="muted">{outlookOf(application, now)}</Text>
            {hasRefundOffer(application, now) && (
              <Text variant="label" tone="warning">
                {t('myEvents.moved.short')}
              </Text>
            )}
            {Boolean(refunds) && <Text variant="label">{refunds}</Text>}
          </View>
          <Icon name="chevron-forward" size={18} color={colors.muted} />
        </View>
      </Touchable>
      {(action || hasChat) && (
        <View style={styles.actions}>
          {action && <Button small style={styles.main} {...action} />}
          {hasChat && (
            <Button
              small
              variant="secondary"
              icon="chatbubbles-outline"
              title={t('myEvents.actions.chat')}
              onPress={() => go('Room', {roomId: event.id})}
              style={styles.side}
            />
          )}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  body: {gap: space.ms},
  outlook: {flexDirection: 'row', alignItems: 'center', gap: space.sm},
  grow: {flex: 1, gap: 2},
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.sm,
    marginTop: space.xs,
  },
  main: {flexGrow: 3},
  side: {flexGrow: 1},
});
