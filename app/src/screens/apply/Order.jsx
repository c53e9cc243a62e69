import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Card, Fact, Text} from '../../components';
import Cover from '../../components/event/Cover';
import {space} from '../../theme';
import {formatFee, formatSchedule} from '../../utils/format';

function priceLines({feeKrw, doorFeeKrw}) {
  if (!doorFeeKrw) return [[feeKrw > 0 ? 'now' : 'free', feeKrw]];
  return feeKrw > 0
    ? [
        ['now', feeKrw],
        ['door', doorFeeKrw],
        ['total', feeKrw + doorFeeKrw],
      ]
    : [['door', doorFeeKrw]];
}

/** The event, and what is paid when. `terms` is an application, or what one would freeze. */
export default function Order({terms, children}) {
  const {t} = useTranslation();
  const {event} = terms;
  return (
    <Card>
      <View style={styles.event}>
        <Cover
          event={{...event, businessId: event.business.id}}
          style={styles.cover}
        />
        <View style={styles.words}>
          <Text variant="section">{event.title}</Text>
          <Text variant="caption" tone="muted">
            {formatSchedule(event.startsAt, event.endsAt)}
          </Text>
          <Text variant="caption" tone="muted">
            {`${event.business.name} · ${event.venueArea} ${event.venueName}`}
          </Text>
        </View>
      </View>
      {priceLines(terms).map(([key, amountKrw], index) => (
        <Fact
          key={key}
          total={index === 0}
          label={t(`apply.price.${key}`)}
          value={formatFee(amountKrw)}
        />
      ))}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  event: {flexDirection: 'row', gap: space.ms},
  cover: {width: 64, height: 64},
  words: {flex: 1, justifyContent: 'center'},
});
