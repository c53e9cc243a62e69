import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {GENDERS} from '../../../../rules/fields.js';
import {Text} from '../../components';
import {colors, radius, space} from '../../theme';
import {seatsText} from './wording';

function Bar({name, capacity, approvedCount, color = colors.navyRow}) {
  const {t} = useTranslation();
  const left = capacity - approvedCount;
  const isFull = capacity > 0 && left <= 0;
  const width = `${capacity && Math.min(100, (100 * approvedCount) / capacity)}%`;
  return (
    <View style={styles.bar}>
      <View style={styles.words}>
        <Text variant="caption" bold>
          {name}
        </Text>
        <Text
          variant="caption"
          bold={isFull}
          tone={isFull ? 'danger' : 'muted'}>
          {capacity === 0 ? t('event.seats.none') : seatsText(left)}
        </Text>
      </View>
      <View style={styles.track}>
        <View style={[styles.taken, {width, backgroundColor: color}]} />
      </View>
    </View>
  );
}

/** The seats left: for each gender where the event divides them, otherwise for everyone. */
export default function SeatBars({event}) {
  const {t} = useTranslation();
  const {genders, capacity, approvedCount} = event;
  return (
    <View style={styles.bars}>
      {typeof genders.female.capacity === 'number' ? (
        GENDERS.map(gender => (
          <Bar
            key={gender}
            name={t(`common.gender.${gender}`)}
            color={gender === 'female' ? colors.time : undefined}
            {...genders[gender]}
          />
        ))
      ) : (
        <Bar name={t('common.all')} {...{capacity, approvedCount}} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: {flexDirection: 'row', alignItems: 'flex-end', gap: space.ms},
  bar: {flex: 1, gap: space.xs},
  words: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.xs,
  },
  track: {
    height: 6,
    borderRadius: radius.round,
    backgroundColor: colors.border,
  },
  taken: {height: 6, borderRadius: radius.round},
});
