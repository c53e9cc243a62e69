import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Card, Photo, Pill, Text} from '../index';
import {colors, space} from '../../theme';
import {
  formatDay,
  formatFee,
  formatNight,
  formatTimeRange,
} from '../../utils/format';
import {placeName} from '../../utils/places';
import EventMarks from './EventMarks';
import EventMenu from './EventMenu';
import HostLine from './HostLine';
import SeatsLeft from './SeatsLeft';
import {openEvent} from './tappedRow';

/** An event in a list. A `preview` cannot be tapped, and tells no state. */
function EventTile({event, preview}) {
  // The wording below follows the language.
  useTranslation();
  const {startsAt, endsAt, photoIds} = event;
  const night = formatNight(startsAt);
  const hours = formatTimeRange(startsAt, endsAt);
  return (
    <View testID="event-tile">
      <Card onPress={preview ? undefined : () => openEvent(event)}>
        <EventMarks event={event} preview={preview} />
        <Text variant="card" numberOfLines={2}>
          {event.title}
        </Text>
        <View style={styles.pills}>
          <Pill
            icon="location"
            iconColor={colors.place}
            label={placeName(event)}
          />
          <Pill
            icon="calendar"
            iconColor={colors.date}
            label={formatDay(startsAt)}
          />
          <Pill
            icon="time"
            iconColor={colors.time}
            label={night ? `${hours} (${night})` : hours}
          />
        </View>
        {photoIds.length > 0 && <Photo id={photoIds[0]} style={styles.photo} />}
        <View style={styles.host}>
          <HostLine event={event}>
            <Text variant="bar">{formatFee(event.myFeeKrw)}</Text>
          </HostLine>
        </View>
        <SeatsLeft event={event} />
      </Card>
      {!preview && <EventMenu event={event} style={styles.menu} />}
    </View>
  );
}

export default memo(EventTile);

const styles = StyleSheet.create({
  pills: {flexDirection: 'row', flexWrap: 'wrap', gap: 6},
  photo: {aspectRatio: 2.4, marginTop: space.xs},
  host: {marginVertical: 2},
  menu: {position: 'absolute', top: 7, right: space.xs},
});
