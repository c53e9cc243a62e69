import {useTranslation} from 'react-i18next';
import {Button, Card, Text} from '../../../components';
import {go} from '../../../navigation/go';
import {formatDayLong} from '../../../utils/format';
import WeekEvent from './WeekEvent';

export default function DayEvents({week, manages}) {
  const {t} = useTranslation();
  const events = week.eventsOn(week.day);
  if (events.length > 0)
    return events.map(event => <WeekEvent key={event.id} event={event} />);
  return (
    <Card>
      <Text variant="label" center>
        {t('host.week.empty', {day: formatDayLong(week.day)})}
      </Text>
      {manages ? (
        <Button
          small
          variant="secondary"
          icon="add"
          title={t('host.desk.createEvent')}
          onPress={() => go('EventForm', {day: week.day})}
        />
      ) : (
        <Text tone="muted" center>
          {t('host.week.emptyHint')}
        </Text>
      )}
    </Card>
  );
}
