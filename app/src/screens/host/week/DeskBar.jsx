import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Chip, IconButton, Text} from '../../../components';
import {shareBusiness} from '../../../components/event/share';
import {go} from '../../../navigation/go';
import {BAR_FONT_SCALE, space} from '../../../theme';
import {formatDayRange} from '../../../utils/format';
import Stepper from '../Stepper';

/** The inside of the Host tab's header: the business, its main actions and the choice of week. */
export default function DeskBar({desk, week, manages, isWide, children}) {
  const {t} = useTranslation();
  const {days, today} = week;
  const weekChoice = (
    <View style={[styles.line, styles.weeks]}>
      <Stepper
        unit="week"
        title={formatDayRange(days[0], days[6])}
        onStep={week.step}
      />
      {!days.includes(today) && (
        <Chip
          small
          title={t('host.week.current')}
          onPress={() => week.choose(today)}
        />
      )}
    </View>
  );
  return (
    <View>
      <View style={styles.line}>
        <Text
          variant="card"
          heading
          numberOfLines={1}
          maxFontSizeMultiplier={BAR_FONT_SCALE}
          style={styles.fill}>
          {desk?.name ?? t('common.tabs.Host')}
        </Text>
        {isWide && <View style={styles.fill}>{weekChoice}</View>}
        {Boolean(desk?.shareUrl) && (
          <IconButton
            icon="share-outline"
            label={t('host.desk.share')}
            onPress={() => shareBusiness({...desk, id: desk.businessId})}
          />
        )}
        <IconButton
          icon="scan-outline"
          label={t('host.event.door')}
          onPress={() => go('Door')}
        />
        {manages && (
          <IconButton
            icon="add"
            label={t('host.desk.newEvent')}
            onPress={() => go('EventForm')}
          />
        )}
      </View>
      {!isWide && weekChoice}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {flexDirection: 'row', alignItems: 'center', gap: space.sm},
  weeks: {marginLeft: -space.xs},
  fill: {flex: 1},
});
