import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Card, Text} from '../index';
import useNow from '../../hooks/useNow';
import useUser from '../../hooks/useUser';
import {colors, space} from '../../theme';
import {formatPrice, formatPriceSplit, words} from '../../utils/format';
import Cover from './Cover';
import EventMarks from './EventMarks';
import SaveButton from './SaveButton';
import {openEvent} from './tappedRow';
import {feesFor, termsFor} from './terms';
import {areaText, markOf, seatSummary} from './wording';

/**
 * An event in a list. One that is `underItsDay` leaves the day to that heading.
 * A `preview` cannot be tapped, and tells no state.
 */
function EventTile({event, underItsDay, preview}) {
  // The wording below follows the language.
  useTranslation();
  const gender = useUser()?.gender;
  const now = useNow();
  const {business, startsAt, endsAt} = event;
  const {ageBand, nightHours, schedule} = words();
  const when = (underItsDay ? nightHours : schedule)(startsAt, endsAt);
  const fees = termsFor(event, gender) ?? feesFor(event, gender);
  const split = formatPriceSplit(fees);
  return (
    <View testID="event-tile">
      <Card
        onPress={preview ? undefined : () => openEvent(event)}
        style={styles.card}>
        <Cover event={event} style={styles.cover} />
        <View style={styles.words}>
          <EventMarks event={event} state={!preview && markOf(event, now)} />
          <Text variant="section" numberOfLines={2} style={styles.title}>
            {event.title}
          </Text>
          <Text variant="caption" tone="muted">
            {`${areaText(event)} · ${when}`}
          </Text>
          <Text variant="caption" tone="muted">
            {business.name}
            {business.reviewCount > 0 && (
              <>
                <Text variant="caption" color={colors.star}>
                  {' ★'}
                </Text>
                {business.ratingAvg.toFixed(1)}
              </>
            )}
            {` · ${ageBand(event.genders[gender])}`}
          </Text>
          <View style={styles.foot}>
            <Text variant="caption">{seatSummary(event, gender)}</Text>
            <Text variant="section" style={styles.price}>
              {formatPrice(fees)}
            </Text>
          </View>
          {Boolean(split) && (
            <Text variant="caption" tone="muted" style={styles.price}>
              {split}
            </Text>
          )}
        </View>
      </Card>
      {!preview && (
        // A list reuses its rows, and a save under way must stay with its event.
        <SaveButton key={event.id} event={event} style={styles.save} />
      )}
    </View>
  );
}

export default memo(EventTile);

const styles = StyleSheet.create({
  card: {flexDirection: 'row', gap: space.ms, padding: 10, paddingRight: 14},
  cover: {width: '27%', maxHeight: 160},
  words: {flex: 1},
  title: {marginTop: 2},
  foot: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.xs,
    marginTop: 2,
  },
  price: {marginLeft: 'auto', textAlign: 'right'},
  save: {position: 'absolute', top: 0, right: 0},
});
