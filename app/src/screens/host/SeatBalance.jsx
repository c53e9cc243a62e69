import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {GENDERS} from '../../../../rules/fields.js';
import {Text} from '../../components';
import SeatBar, {SeatBarRow} from '../../components/event/SeatBar';

const WAITING = {female: 'pendingFemale', male: 'pendingMale'};

/** Each gender's approved guests against its seats, and paler, those who wait. */
export default function SeatBalance({event}) {
  const {t} = useTranslation();
  const isShared = event.genders.female.capacity === undefined;
  return (
    <View style={styles.balance}>
      <SeatBarRow>
        {GENDERS.map(gender => {
          const {approvedCount, capacity} = event.genders[gender];
          const seats = capacity ?? event.capacity;
          const waiting = event.counts[WAITING[gender]];
          return (
            <SeatBar
              key={gender}
              gender={gender}
              title={`${t(`common.gender.${gender}`)} ${approvedCount}${isShared ? '' : `/${seats}`}`}
              note={waiting > 0 && t('host.seats.waiting', {count: waiting})}
              seats={seats}
              taken={approvedCount}
              waiting={waiting}
            />
          );
        })}
      </SeatBarRow>
      {isShared && (
        <Text variant="caption" tone="muted">
          {t('host.seats.shared', {replace: event})}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({balance: {gap: 6}});
