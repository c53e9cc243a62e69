import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {monthOf} from '../../../../../rules/hosting.js';
import {Row} from '../../../components';
import {go} from '../../../navigation/go';
import {useStatementQuery} from '../../../store/hostApi';
import {space} from '../../../theme';
import {formatMonth, formatWon} from '../../../utils/format';
import RowGroup from '../RowGroup';
import LogoRow from './LogoRow';

/** A manager's way to everything that is not one event. */
export default function DeskLinks({desk, week, isWide}) {
  const {t} = useTranslation();
  const month = monthOf(week.day);
  const statement = useStatementQuery(month).currentData;
  return (
    <View style={[styles.groups, isWide && styles.abreast]}>
      <RowGroup style={isWide && styles.fill}>
        {week.events.length > 0 && (
          <Row
            icon="copy-outline"
            title={t('host.event.copyToMany')}
            subtitle={t('host.week.copyHint')}
            onPress={() => go('CopyEvent', {week: week.days[0]})}
          />
        )}
        <Row
          icon="stats-chart-outline"
          title={t('host.month.link', {month: formatMonth(week.day)})}
          subtitle={
            statement &&
            t('host.month.summary', {
              net: formatWon(statement.netKrw),
              door: formatWon(statement.doorKrw),
            })
          }
          onPress={() => go('Statement', {month})}
        />
        <Row
          icon="albums-outline"
          title={t('host.desk.allEvents')}
          subtitle={t('host.desk.eventCounts', {replace: desk})}
          onPress={() => go('AllEvents')}
        />
      </RowGroup>
      <RowGroup style={isWide && styles.fill}>
        <Row
          icon="people-outline"
          title={t('host.desk.team')}
          onPress={() => go('Team')}
        />
        <Row
          icon="ban-outline"
          title={t('host.bans.title')}
          onPress={() => go('Bans')}
        />
        <LogoRow desk={desk} />
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  groups: {gap: space.ms},
  abreast: {flexDirection: 'row'},
  fill: {flex: 1},
});
