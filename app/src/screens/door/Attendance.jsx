import {useTranslation} from 'react-i18next';
import {Card, Text} from '../../components';
import {describeByGender} from './arrivals';

export default function Attendance({counts, ended}) {
  const {t} = useTranslation();
  const {arrived, expected} = counts.all;
  const summary = ended
    ? t('door.list.attendance', {arrived, missing: expected - arrived})
    : t('door.arrivedOf', counts.all);
  return (
    <Card title={summary}>
      <Text tone="muted">{describeByGender(counts)}</Text>
    </Card>
  );
}
