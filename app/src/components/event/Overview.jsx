import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AfterFirstPaint, Card, IconButton, Text} from '../index';
import {colors, space} from '../../theme';
import {formatSchedule} from '../../utils/format';
import {placeName} from '../../utils/places';
import EventMarks from './EventMarks';
import IconLine from './IconLine';
import SeatsLeft from './SeatsLeft';
import {shareEvent} from './share';
import {balanceText, dotted} from './wording';

/** The card that overlaps the picture: what, when, where and with how many. */
export default function Overview({event, preview}) {
  const {t} = useTranslation();
  return (
    <Card>
      <EventMarks event={event} />
      <Text variant="card" heading>
        {event.title}
      </Text>
      <IconLine icon="calendar" color={colors.date}>
        {formatSchedule(event.startsAt, event.endsAt)}
      </IconLine>
      <IconLine icon="location" color={colors.place}>
        {dotted(event.venueArea, placeName(event))}
      </IconLine>
      <IconLine icon="people" color={colors.time}>
        {dotted(
          t('event.capacity', {count: event.capacity}),
          balanceText(event),
        )}
      </IconLine>
      <View style={styles.seats}>
        <SeatsLeft event={event} />
      </View>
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
  seats: {marginTop: space.xs},
  share: {position: 'absolute', top: space.xs, right: space.xs},
});
