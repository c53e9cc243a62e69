import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Card, Row} from '../index';
import useUser from '../../hooks/useUser';
import {space} from '../../theme';
import {formatPrice, formatSchedule} from '../../utils/format';
import {openEvent} from './tappedRow';
import {feesFor} from './terms';
import {dotted, seatsText} from './wording';

export default function OtherDates({events}) {
  const {t} = useTranslation();
  const gender = useUser()?.gender;
  return (
    <Card title={t('event.otherDates')}>
      {events.map(event => (
        <Row
          key={event.id}
          title={formatSchedule(event.startsAt, event.endsAt)}
          subtitle={dotted(
            event.title,
            formatPrice(feesFor(event, gender)),
            seatsText(event, gender),
          )}
          onPress={() => openEvent(event)}
          style={styles.row}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {paddingHorizontal: 0, paddingVertical: space.xs},
});
