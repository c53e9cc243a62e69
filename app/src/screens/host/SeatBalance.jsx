import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {GENDERS} from '../../../../rules/fields.js';
import {Text} from '../../components';
import {colors, radius, space} from '../../theme';

const LOOKS = {
  female: {color: colors.time, waiting: 'pendingFemale'},
  male: {color: colors.navyRow, waiting: 'pendingMale'},
};

const share = (count, seats) => `${Math.min(100, (100 * count) / seats || 0)}%`;

/** Each gender's approved guests against its seats, and paler, those who wait. */
export default function SeatBalance({event}) {
  const {t} = useTranslation();
  const isShared = event.genders.female.capacity === undefined;
  return (
    <View style={styles.balance}>
      <View style={styles.genders}>
        {GENDERS.map(gender => {
          const {approvedCount, capacity} = event.genders[gender];
          const seats = capacity ?? event.capacity;
          const waiting = event.counts[LOOKS[gender].waiting];
          const fill = count => ({
            width: share(count, seats),
            backgroundColor: LOOKS[gender].color,
          });
          return (
            <View key={gender} style={styles.gender}>
              <View style={styles.words}>
                <Text variant="caption" bold>
                  {`${t(`common.gender.${gender}`)} ${approvedCount}${isShared ? '' : `/${seats}`}`}
                </Text>
                {waiting > 0 && (
                  <Text variant="caption" tone="muted">
                    {t('host.seats.waiting', {count: waiting})}
                  </Text>
                )}
              </View>
              <View style={styles.track}>
                <View style={fill(approvedCount)} />
                <View style={[fill(waiting), styles.waiting]} />
              </View>
            </View>
          );
        })}
      </View>
      {isShared && (
        <Text variant="caption" tone="muted">
          {t('host.seats.shared', {replace: event})}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  balance: {gap: 6},
  genders: {flexDirection: 'row', alignItems: 'flex-end', gap: space.ms},
  gender: {flex: 1, gap: space.xs},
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
