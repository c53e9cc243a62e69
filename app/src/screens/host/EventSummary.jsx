import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Pill, StatusPill, Text} from '../../components';
import useNow from '../../hooks/useNow';
import {colors, space} from '../../theme';
import {formatSchedule} from '../../utils/format';
import eventState from './eventState';
import SeatBalance from './SeatBalance';

/** The inside of an event's card, in the host's list and on its own page. */
export default function EventSummary({event, titleProps}) {
  const {t} = useTranslation();
  const {name, tone, isDraft} = eventState(event, useNow());
  return (
    <>
      <View style={styles.pills}>
        <StatusPill tone={tone} label={t(`host.state.${name}`)} />
        <Pill tone="info" label={t(`common.eventType.${event.type}`)} />
      </View>
      <Text variant="card" {...titleProps}>
        {event.title}
      </Text>
      <View style={styles.pills}>
        <Pill
          icon="calendar"
          iconColor={colors.date}
          label={formatSchedule(event.startsAt, event.endsAt)}
        />
        <Pill
          icon="location"
          iconColor={colors.place}
          label={event.venueName}
        />
      </View>
      {!isDraft && name !== 'cancelled' && <SeatBalance event={event} />}
    </>
  );
}

const styles = StyleSheet.create({
  pills: {flexDirection: 'row', flexWrap: 'wrap', gap: space.xs},
});
