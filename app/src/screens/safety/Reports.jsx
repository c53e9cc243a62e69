import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Card, Page, PagedList, StatusPill, Text} from '../../components';
import {useReportsInfiniteQuery} from '../../store/safetyApi';
import {radius, space} from '../../theme';
import {formatDate} from '../../utils/format';

const TONES = {open: 'warning', actioned: 'success', dismissed: 'neutral'};

export default function Reports() {
  const {t} = useTranslation();
  const query = useReportsInfiniteQuery();

  const renderItem = ({item}) => (
    <Card style={styles.card}>
      <View style={styles.top}>
        <Text variant="label">
          {t(`safety.target.${item.targetType}`)} ·{' '}
          {t(`safety.reason.${item.reason}`)}
        </Text>
        <StatusPill
          tone={TONES[item.status]}
          label={t(`safety.status.${item.status}`)}
        />
      </View>
      <Text numberOfLines={2}>
        {item.targetName ?? t('common.deletedUser')}
      </Text>
      {Boolean(item.detail) && (
        <Text tone="muted" numberOfLines={3}>
          {item.detail}
        </Text>
      )}
      <Text variant="caption" tone="muted">
        {formatDate(item.createdAt)}
      </Text>
    </Card>
  );

  return (
    <Page back scroll={false} title={t('safety.reports.title')}>
      <PagedList
        query={query}
        skeleton="row"
        renderItem={renderItem}
        empty={{
          icon: 'flag-outline',
          title: t('safety.reports.empty'),
          hint: t('safety.reports.emptyHint'),
        }}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  card: {gap: space.xs, borderRadius: radius.row},
  top: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
  },
});
