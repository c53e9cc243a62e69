import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button, Card, Text} from '../../../components';
import {colors, radius, space} from '../../../theme';

/** `changes` are mergeEdits'; `onTake(change)` replaces the typed part with the colleague's. */
export default function ColleagueChanges({changes, onTake}) {
  const {t} = useTranslation();
  return (
    <Card role="alert" title={t('host.stale.title')}>
      <Text tone="muted">{t('host.stale.hint')}</Text>
      {changes.map(change => (
        <View key={change.name} style={styles.change}>
          <Text variant="caption" tone="muted">
            {t(`host.form.${change.name}`)}
          </Text>
          <Text variant="label">{change.now}</Text>
          <Text variant="caption" tone="muted" numberOfLines={2}>
            {t('host.stale.was', {words: change.was})}
          </Text>
          <Text variant="caption" tone={change.clashes ? 'warning' : 'success'}>
            {t(change.clashes ? 'host.stale.clashes' : 'host.stale.taken')}
          </Text>
          {change.clashes && (
            <Button
              small
              variant="outline"
              title={t('host.stale.take')}
              label={`${t(`host.form.${change.name}`)}: ${t('host.stale.take')}`}
              onPress={() => onTake(change)}
            />
          )}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  change: {
    padding: space.ms,
    gap: space.xs,
    borderRadius: radius.row,
    backgroundColor: colors.input,
  },
});
