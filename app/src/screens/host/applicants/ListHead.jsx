import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {APPROVED, IN_REVIEW, UNPAID} from '../../../../../rules/application.js';
import {GENDERS} from '../../../../../rules/fields.js';
import {Button, Chip, Segments} from '../../../components';
import useOnline from '../../../hooks/useOnline';
import {space} from '../../../theme';

/** Each segment's name among an event's counts, and in the locales. */
export const SEGMENTS = {
  [IN_REVIEW]: 'toAnswer',
  waiting_list: 'waitlisted',
  [APPROVED]: 'approved',
  [UNPAID]: 'unpaid',
  ended: 'ended',
};

export const canBeAnswered = ({status}) =>
  status === IN_REVIEW || status === 'waiting_list';

export default function ListHead({event, filter, onFilter, editing, actions}) {
  const {t} = useTranslation();
  const online = useOnline();
  const {counts} = event;
  const segments = Object.entries(SEGMENTS)
    .map(([value, name]) => ({
      value,
      label: t(`host.applicants.${name}.name`),
      count: counts[name],
    }))
    .filter(
      ({value, count}) =>
        value !== 'waiting_list' || count > 0 || value === filter.status,
    );
  return (
    <>
      {!editing && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.grow}>
          <Segments
            value={filter.status}
            onChange={status => onFilter({status})}
            options={segments}
            style={styles.grow}
          />
        </ScrollView>
      )}
      <View style={styles.filters}>
        {GENDERS.map(gender => (
          <Chip
            key={gender}
            small
            role="checkbox"
            title={t(`common.gender.${gender}`)}
            selected={filter.gender === gender}
            onPress={() =>
              onFilter({gender: filter.gender === gender ? undefined : gender})
            }
          />
        ))}
        {canBeAnswered(filter) && counts.pending > 0 && !editing && (
          <Button
            small
            variant="dangerText"
            title={t('host.decide.declineRest')}
            disabled={!online || actions.busy}
            onPress={() => actions.declineRest(event)}
            style={styles.rest}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  grow: {flexGrow: 1},
  filters: {flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm},
  rest: {marginLeft: 'auto', paddingHorizontal: 0},
});
