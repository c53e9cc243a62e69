import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Card, Icon, Text} from '../../../components';
import {go} from '../../../navigation/go';
import {colors, space} from '../../../theme';
import {dueText} from '../applicants/applicantWords';

export default function QueueBanner({desk: {pendingCount, firstDueAt}}) {
  const {t} = useTranslation();
  return (
    <Card onPress={() => go('Queue')} style={styles.banner}>
      <Icon name="hourglass" size={20} color={colors.warning} />
      <View style={styles.fill}>
        <Text variant="label" color={colors.warning}>
          {t('host.queue.banner', {count: pendingCount})}
        </Text>
        {Boolean(firstDueAt) && (
          <Text variant="caption" color={colors.warning}>
            {t('host.queue.firstDue', {when: dueText(firstDueAt)})}
          </Text>
        )}
      </View>
      <Icon name="chevron-forward" size={18} color={colors.warning} />
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.ms,
    paddingVertical: space.ms,
    backgroundColor: colors.warningTint,
  },
  fill: {flex: 1},
});
