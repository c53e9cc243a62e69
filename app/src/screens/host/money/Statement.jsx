import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {addMonths, monthOf, monthStart} from '../../../../../rules/hosting.js';
import {isDay, koreaDay} from '../../../../../rules/koreaTime.js';
import {
  Card,
  EmptyState,
  Fact,
  LastUpdated,
  Page,
  QueryView,
  Text,
  Touchable,
} from '../../../components';
import useIsWide from '../../../hooks/useIsWide';
import useNow from '../../../hooks/useNow';
import {go} from '../../../navigation/go';
import {useStatementQuery} from '../../../store/hostApi';
import {space} from '../../../theme';
import {formatDayTime, formatMonth, formatWon} from '../../../utils/format';
import Stepper from '../Stepper';
import {TableHead, TableLine} from '../table';
import useCsvExport from '../useCsvExport';
import Totals from './Totals';

const SUMS = ['charged', 'refunded', 'owed', 'net', 'door'];
const COLUMNS = [
  {name: 'event', style: {flex: 2}},
  ...SUMS.map(name => ({name, style: {flex: 1, alignItems: 'flex-end'}})),
];

const openTakings = event => go('Takings', {eventId: event.id});

function EventName({event}) {
  const {t} = useTranslation();
  return (
    <View>
      <Text variant="label">{event.title}</Text>
      <Text variant="caption" tone="muted">
        {formatDayTime(event.startsAt)}
        {event.status === 'cancelled' && ` · ${t('host.state.cancelled')}`}
      </Text>
    </View>
  );
}

function EventCards({events}) {
  const {t} = useTranslation();
  return events.map(event => (
    <Card key={event.id} onPress={() => openTakings(event)} style={styles.card}>
      <EventName event={event} />
      {SUMS.filter(name => name === 'net' || event[`${name}Krw`] > 0).map(
        name => (
          <Fact
            key={name}
            label={t(`host.takings.${name}`)}
            value={formatWon(event[`${name}Krw`])}
          />
        ),
      )}
    </Card>
  ));
}

function EventTable({events}) {
  const sumOf = (event, name) => (
    <Text bold={name === 'net'}>{formatWon(event[`${name}Krw`])}</Text>
  );
  return (
    <View style={styles.table}>
      <TableHead columns={COLUMNS} words="host.takings" />
      {events.map(event => (
        <TableLine
          key={event.id}
          columns={COLUMNS}
          cells={{
            event: <EventName event={event} />,
            ...Object.fromEntries(SUMS.map(name => [name, sumOf(event, name)])),
          }}
          Frame={Touchable}
          onPress={() => openTakings(event)}
        />
      ))}
    </View>
  );
}

export default function Statement({route, navigation}) {
  const {t} = useTranslation();
  const isWide = useIsWide();
  const today = koreaDay(useNow());
  const asked = route.params?.month;
  const month = isDay(`${asked}-01`) ? asked : monthOf(today);
  const query = useStatementQuery(month);
  const sheet = useCsvExport({
    url: '/host/statement.csv',
    params: {month},
    fileName: `statement-${month}.csv`,
  });
  const Events = isWide ? EventTable : EventCards;

  return (
    <Page
      back
      title={t('host.month.title')}
      onRefresh={query.refetch}
      headerContent={
        <Stepper
          unit="month"
          title={formatMonth(monthStart(month))}
          onStep={step => navigation.setParams({month: addMonths(month, step)})}
          style={styles.months}
        />
      }>
      <LastUpdated query={query} />
      <QueryView query={query} skeleton="row">
        {statement =>
          statement.events.length === 0 ? (
            <EmptyState
              icon="stats-chart-outline"
              title={t('host.month.empty')}
              hint={t('host.month.emptyHint')}
            />
          ) : (
            <View style={[styles.body, isWide && styles.abreast]}>
              <Totals
                totals={statement}
                sheet={sheet}
                style={isWide && styles.side}
              />
              <Events events={statement.events} />
            </View>
          )
        }
      </QueryView>
    </Page>
  );
}

const styles = StyleSheet.create({
  months: {alignSelf: 'center', marginTop: -space.md, marginBottom: -space.sm},
  body: {gap: space.ms},
  abreast: {flexDirection: 'row', alignItems: 'flex-start', gap: space.md},
  side: {width: '27%'},
  table: {flex: 1},
  card: {gap: space.xs},
});
