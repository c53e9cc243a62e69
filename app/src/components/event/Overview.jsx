import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AfterFirstPaint, Card, IconButton, Text} from '../index';
import useUser from '../../hooks/useUser';
import {colors, radius, space} from '../../theme';
import {formatDay, formatNight, formatTimeRange} from '../../utils/format';
import EventMarks from './EventMarks';
import SeatsLeft from './SeatsLeft';
import {shareEvent} from './share';
import {bornRange} from './wording';

/** The card that overlaps the header: what, where, when and for whom. */
export default function Overview({event, preview}) {
  const {t} = useTranslation();
  const gender = useUser()?.gender;
  const {startsAt, endsAt} = event;
  const night = formatNight(startsAt);
  const hours = formatTimeRange(startsAt, endsAt);
  const facts = {
    date: formatDay(startsAt),
    time: night ? `${hours}\n(${night})` : hours,
    capacity: t('event.people', {count: event.capacity}),
    age: bornRange(event.genders[gender] ?? {}) ?? t('event.born.any'),
  };
  return (
    <Card>
      <EventMarks event={event} preview={preview} />
      <Text variant="card" heading>
        {event.title}
      </Text>
      <Text tone="muted">{`${event.venueName} · ${event.venueArea}`}</Text>
      <View style={styles.facts}>
        {[
          ['date', 'time'],
          ['capacity', 'age'],
        ].map(pair => (
          <View key={pair[0]} style={styles.pair}>
            {pair.map(name => (
              <View key={name} accessible style={styles.fact}>
                <Text variant="caption" tone="muted" center>
                  {t(`event.facts.${name}`)}
                </Text>
                <View style={styles.value}>
                  <Text variant="caption" bold center>
                    {facts[name]}
                  </Text>
                </View>
              </View>
            ))}
          </View>
        ))}
      </View>
      <SeatsLeft event={event} />
      {!preview && (
        <AfterFirstPaint>
          <IconButton
            icon="share-outline"
            label={t('event.share.action')}
            onPress={() => shareEvent(event)}
            style={styles.share}
          />
        </AfterFirstPaint>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.xs,
    marginVertical: space.xs,
  },
  // Four across, or two by two on a narrow phone.
  pair: {flexGrow: 1, flexBasis: 156, flexDirection: 'row', gap: space.xs},
  fact: {flex: 1, gap: 2},
  value: {
    flexGrow: 1,
    minHeight: 44,
    justifyContent: 'center',
    paddingVertical: space.xs,
    borderRadius: radius.row,
    backgroundColor: colors.input,
  },
  share: {position: 'absolute', top: 7, right: space.xs},
});
