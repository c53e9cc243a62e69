import {useTranslation} from 'react-i18next';
import {Linking, StyleSheet, View} from 'react-native';
import {Button, Text, toast, toastError} from '../index';
import {go} from '../../navigation/go';
import {copyText} from '../../services/otherApps/clipboard';
import {space} from '../../theme';

function Line({title, detail, action}) {
  return (
    <View style={styles.line}>
      <View style={styles.words}>
        <Text variant="section">{title}</Text>
        <Text selectable tone="muted">
          {detail}
        </Text>
      </View>
      <Button small round variant="secondary" {...action} />
    </View>
  );
}

/** Where to go, and how to reach the host on the way. */
export default function Venue({event}) {
  const {t} = useTranslation();
  const {name, phone} = event.business;
  const address = event.address || `${event.venueArea} ${event.venueName}`;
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
        action={{title: t('ticket.copyAddress'), onPress: () => copy(address)}}
      />
      <Line
        title={name}
        detail={phone || t('ticket.askInChat')}
        action={
          phone
            ? {title: t('ticket.call'), onPress: call}
            : {
                title: t('ticket.chat'),
                onPress: () => go('Room', {roomId: event.id}),
              }
        }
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
  words: {flexGrow: 1, flexShrink: 1, flexBasis: 130},
});
