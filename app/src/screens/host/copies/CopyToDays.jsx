import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {copyDays} from '../../../../../rules/eventCopies.js';
import {
  Card,
  Chip,
  Field,
  Page,
  QueryView,
  Row,
  Text,
} from '../../../components';
import MonthCalendar from '../../../components/controls/MonthCalendar';
import {copiesUrl, useLaterCopiesQuery} from '../../../store/copiesApi';
import {useHostEventQuery} from '../../../store/hostApi';
import {space} from '../../../theme';
import {formatDayRange, formatSchedule, words} from '../../../utils/format';
import CopyPage from './CopyPage';
import useChosenDays from './useChosenDays';
import WeeksChoice from './WeeksChoice';

function DayChooser({event, laterCopies}) {
  const {t} = useTranslation();
  const chosen = useChosenDays(event, laterCopies);
  const {days, takenDays} = chosen;
  const limit = copyDays.maxItems;
  const taken = {text: '✓', label: t('host.copies.taken')};
  return (
    <CopyPage
      url={copiesUrl(event.id)}
      data={{days}}
      count={days.length}
      problem={days.length > limit && t('host.copies.tooManyDays', {limit})}>
      <Row
        icon="copy-outline"
        title={event.title}
        subtitle={formatSchedule(event.startsAt, event.endsAt)}
      />
      <Field label={t('host.copies.weekdays')}>
        <View style={styles.weekdays}>
          {words().weekdays.map((name, weekday) => (
            <Chip
              key={name}
              role="checkbox"
              title={name}
              selected={chosen.weekdays.includes(weekday)}
              onPress={() => chosen.toggleWeekday(weekday)}
            />
          ))}
        </View>
      </Field>
      <WeeksChoice value={chosen.weeks} onChange={chosen.setWeeks} />
      <Card style={styles.calendar}>
        <MonthCalendar
          minDay={chosen.minDay}
          from={days[0]}
          days={days}
          noteOf={day => (takenDays.includes(day) ? taken : null)}
          onPick={chosen.toggleDay}
        />
        <Text variant="label" center aria-live="polite">
          {days.map(day => formatDayRange(day)).join(', ') ||
            t('host.copies.noDays')}
        </Text>
        <Text variant="caption" tone="muted" center>
          {t('host.copies.daysHint')}
        </Text>
      </Card>
    </CopyPage>
  );
}

export default function CopyToDays({eventId}) {
  const {t} = useTranslation();
  const queries = [useHostEventQuery(eventId), useLaterCopiesQuery(eventId)];
  const [event, copies] = queries.map(query => query.currentData);
  return event && copies ? (
    <DayChooser event={event} laterCopies={copies.items} />
  ) : (
    <Page navy back="close" title={t('host.copies.title')}>
      <QueryView query={queries[event ? 1 : 0]} skeleton="row" />
    </Page>
  );
}

const styles = StyleSheet.create({
  weekdays: {flexDirection: 'row', flexWrap: 'wrap', gap: 6},
  calendar: {padding: space.sm, paddingBottom: space.md},
});
