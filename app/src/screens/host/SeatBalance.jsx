import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {GENDERS} from '../../../../rules/fields.js';
import {Text} from '../../components';
import SeatBar, {SeatBarRow} from '../../components/event/SeatBar';

const COUNT_ENDINGS = {female: 'Female', male: 'Male'};

/** Each gender's approved guests against its seats, and paler, those who wait or are paying. */
export default function SeatBalance({event, stacked}) {
  const {t} = useTranslation();
  const isShared = event.genders.female.capacity === undefined;

  function barOf(gender) {
    const {approvedCount, capacity, heldCount = 0} = event.genders[gender];
    const count = name => event.counts[name + COUNT_ENDINGS[gender]];
    const notes = [
      isShared ? String(approvedCount) : `${approvedCount}/${capacity}`,
      heldCount > 0 && t('host.seats.held', {count: heldCount}),
      count('waitlisted') > 0 &&
        t('host.seats.waitlisted', {count: count('waitlisted')}),
    ];
    return (
      <SeatBar
        key={gender}
        gender={gender}
        title={t(`common.gender.${gender}`)}
        note={notes.filter(Boolean).join(' · ')}
        seats={capacity ?? event.capacity}
        taken={approvedCount}
        waiting={count('pending') + heldCount}
      />
    );
  }

  return (
    <View style={styles.balance}>
      {stacked ? (
        GENDERS.map(gender => (
          <SeatBarRow key={gender}>{barOf(gender)}</SeatBarRow>
        ))
      ) : (
        <SeatBarRow>{GENDERS.map(barOf)}</SeatBarRow>
      )}
      {isShared && (
        <Text variant="caption" tone="muted">
          {t('host.seats.shared', {replace: event})}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({balance: {gap: 6}});
