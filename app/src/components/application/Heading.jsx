import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Pill, StatusPill, Text} from '../index';
import {colors, space} from '../../theme';
import {formatSchedule} from '../../utils/format';
import {placeName} from '../../utils/places';

/** Which event this is about, with an optional `mark`: StatusPill's props. For a white card. */
export default function Heading({event, mark, ...titleProps}) {
  const {t} = useTranslation();
  return (
    <View style={styles.heading}>
      <View style={styles.pills}>
        <Pill tone="info" label={t(`common.eventType.${event.type}`)} />
        {mark && <StatusPill {...mark} />}
      </View>
      <View>
        <Text variant="card" {...titleProps}>
          {event.title}
        </Text>
        <Text tone="muted">{`${event.business.name} · ${event.venueName}`}</Text>
      </View>
      <View style={styles.pills}>
        <Pill
          icon="calendar"
          iconColor={colors.date}
          label={formatSchedule(event.startsAt, event.endsAt)}
        />
        <Pill
          icon="location"
          iconColor={colors.place}
          label={placeName(event)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {gap: space.sm},
  pills: {flexDirection: 'row', flexWrap: 'wrap', gap: 6},
});
