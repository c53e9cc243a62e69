import {StyleSheet, View} from 'react-native';
import {Text} from '../index';
import {colors, radius, space} from '../../theme';

const share = (count, seats) => `${Math.min(100, (100 * count) / seats || 0)}%`;

/** Seats that are `taken` and, paler, those who are `waiting` for one. Goes in a SeatBarRow. */
export default function SeatBar({
  gender,
  title,
  note,
  isFull,
  seats,
  taken,
  waiting = 0,
}) {
  const fill = count => ({
    width: share(count, seats),
    backgroundColor: gender === 'female' ? colors.time : colors.navyRow,
  });
  return (
    <View style={styles.bar}>
      <View style={styles.words}>
        <Text variant="caption" bold>
          {title}
        </Text>
        {Boolean(note) && (
          <Text
            variant="caption"
            bold={isFull}
            tone={isFull ? 'danger' : 'muted'}>
            {note}
          </Text>
        )}
      </View>
      <View style={styles.track}>
        <View style={fill(taken)} />
        {waiting > 0 && <View style={[fill(waiting), styles.waiting]} />}
      </View>
    </View>
  );
}

export const SeatBarRow = ({children}) => (
  <View style={styles.row}>{children}</View>
);

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'flex-end', gap: space.ms},
  bar: {flex: 1, gap: space.xs},
  words: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.xs,
  },
  track: {
    height: 6,
    flexDirection: 'row',
    borderRadius: radius.round,
    backgroundColor: colors.border,
    overflow: 'hidden',
  },
  waiting: {opacity: 0.35},
});
