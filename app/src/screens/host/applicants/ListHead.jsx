import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {GENDERS} from '../../../../../rules/fields.js';
import {Button, Card, Chip, Segments, Text} from '../../../components';
import useOnline from '../../../hooks/useOnline';
import {space} from '../../../theme';
import {formatDayTime} from '../../../utils/format';
import SeatBalance from '../SeatBalance';

// The status to ask the server for, and the event's count of it.
const SEGMENTS = {
  pending_review: 'pending',
  approved: 'approved',
  pending_payment: 'unpaid',
  ended: 'ended',
};

export default function ListHead({
  event,
  filter,
  onFilter,
  editing,
  decisions,
}) {
  const {t} = useTranslation();
  const online = useOnline();
  const {counts} = event;
  const reviewing = filter.status === 'pending_review' && counts.pending > 0;
  return (
    <View style={styles.head}>
      <Card>
        <SeatBalance event={event} />
        {counts.pending > 0 && (
          <Text variant="caption" tone="muted">
            {t('host.applicants.answerBy', {
              when: formatDayTime(event.answerBy),
            })}
          </Text>
        )}
      </Card>
      {!editing && (
        <Segments
          value={filter.status}
          onChange={status => onFilter({status})}
          options={Object.entries(SEGMENTS).map(([value, name]) => ({
            value,
            label: t(`host.applicants.${name}.name`),
            count: counts[name],
          }))}
        />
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
        {reviewing && !editing && (
          <Button
            small
            variant="dangerText"
            title={t('host.decide.declineRest')}
            disabled={!online || decisions.busy}
            onPress={() => decisions.declineRest(counts)}
            style={styles.rest}
          />
        )}
      </View>
    </View>
  );
}

export const countNameOf = status => SEGMENTS[status];

const styles = StyleSheet.create({
  head: {
    paddingHorizontal: space.md,
    paddingTop: space.ms,
    paddingBottom: space.xs,
    gap: space.sm,
  },
  filters: {flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm},
  rest: {marginLeft: 'auto', paddingHorizontal: 0},
});
