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
  PagedList,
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

function EventSums({event}) {
  const {t} = useTranslation();
  return (
    <Card onPress={() => openTakings(event)} style={styles.card}>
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
  );
}

function EventLine({event}) {
  const sumOf = name => (
    <Text bold={name === 'net'}>{formatWon(event[`${name}Krw`])}</Text>
  );
  return (
    <TableLine
      columns={COLUMNS}
      cells={{
        event: <EventName event={event} />,
        ...Object.fromEntries(SUMS.map(name => [name, sumOf(name)])),
      }}
      Frame={Touchable}
      onPress={() => openTakings(event)}
    />
  );
}

function NoEvents() {
  const {t} = useTranslation();
  return (
    <EmptyState
      icon="stats-chart-outline"
      title={t('host.month.empty')}
      hint={t('host.month.emptyHint')}
    />
  );
}

function MonthCards({query, sheet}) {
  const statement = query.currentData;
  return (
    <PagedList
      query={query}
      rows={statement?.events}
      skeleton="row"
      header={
        statement?.events.length > 0 && (
          <Totals totals={statement} sheet={sheet} style={styles.top} />
        )
      }
      renderItem={({item}) => <EventSums event={item} />}
      empty={<NoEvents />}
    />
  );
}

function MonthTable({query, sheet}) {
  return (
    <>
      <LastUpdated query={query} />
      <QueryView query={query} skeleton="row">
        {statement =>
          statement.events.length === 0 ? (
            <NoEvents />
          ) : (
            <View style={styles.abreast}>
              <Totals totals={statement} sheet={sheet} style={styles.side} />
              <View style={styles.table}>
                <TableHead columns={COLUMNS} words="host.takings" />
                {statement.events.map(event => (
                  <EventLine key={event.id} event={event} />
                ))}
              </View>
            </View>
          )
        }
      </QueryView>
    </>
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
  const Month = isWide ? MonthTable : MonthCards;

  return (
    <Page
      back
      scroll={isWide}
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
      <Month query={query} sheet={sheet} />
    </Page>
  );
}

const styles = StyleSheet.create({
  months: {alignSelf: 'center', marginTop: -space.md, marginBottom: -space.sm},
  top: {margin: space.md, marginBottom: space.ms},
  abreast: {flexDirection: 'row', alignItems: 'flex-start', gap: space.md},
  side: {width: '27%'},
  table: {flex: 1},
  card: {gap: space.xs},
});
