import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {seatsLeftFor} from '../../../../rules/eligibility.js';
import {Card, Row} from '../index';
import useUser from '../../hooks/useUser';
import {space} from '../../theme';
import {formatFee, formatSchedule} from '../../utils/format';
import {openEvent} from './tappedRow';
import {seatsText} from './wording';

export default function OtherDates({events}) {
  const {t} = useTranslation();
  const gender = useUser()?.gender;
  return (
    <Card title={t('event.otherDates')}>
      {events.map(event => (
        <Row
          key={event.id}
          title={formatSchedule(event.startsAt, event.endsAt)}
          subtitle={[
            event.title,
            formatFee(event.myFeeKrw),
            seatsText(seatsLeftFor(event, gender)),
          ].join(' · ')}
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
