import {useTranslation} from 'react-i18next';
import {Linking, StyleSheet, View} from 'react-native';
import {addressOf} from '../../../../rules/ticket.js';
import {Button, Text, toast, toastError} from '../index';
import {go} from '../../navigation/go';
import {copyText} from '../../services/otherApps/clipboard';
import {hasMapApp, showOnMap} from '../../services/otherApps/maps';
import {space} from '../../theme';

function Line({title, detail, actions}) {
  return (
    <View style={styles.line}>
      <View style={styles.words}>
        <Text variant="section">{title}</Text>
        <Text selectable tone="muted">
          {detail}
        </Text>
      </View>
      <View style={styles.actions}>
        {actions.filter(Boolean).map(action => (
          <Button
            key={action.title}
            small
            round
            variant="secondary"
            {...action}
          />
        ))}
      </View>
    </View>
  );
}

/** Where to go, and how to reach the host on the way. */
export default function Venue({event}) {
  const {t} = useTranslation();
  const {name, phone} = event.business;
  const address = addressOf(event);
  const copy = text =>
    copyText(text).then(() => toast(t('common.copied'), 'success'), toastError);
  // A tablet cannot place calls, so it gets the number to use elsewhere.
  const call = () =>
    Linking.openURL(`tel:${phone.replace(/[^\d+]/g, '')}`).catch(() =>
      copy(phone),
    );
  return (
    <>
      <Line
        title={event.venueName}
        detail={address}
        actions={[
          hasMapApp && {
            title: t('ticket.map'),
            onPress: () => showOnMap(address).catch(() => copy(address)),
          },
          {title: t('ticket.copyAddress'), onPress: () => copy(address)},
        ]}
      />
      <Line
        title={name}
        detail={phone || t('ticket.askInChat')}
        actions={[
          phone
            ? {title: t('ticket.call'), onPress: call}
            : {
                title: t('ticket.chat'),
                onPress: () => go('Room', {roomId: event.id}),
              },
        ]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.sm,
  },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    gap: space.sm,
  },
  words: {flexGrow: 1, flexShrink: 1, flexBasis: 130},
});
