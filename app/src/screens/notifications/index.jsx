import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useDispatch} from 'react-redux';
import {DAY_MS, koreaDay, toMs} from '../../../../rules/koreaTime.js';
import {notificationIds} from '../../../../rules/notifications.js';
import {PagedList, Text, toastError} from '../../components';
import EditablePage from '../../components/lists/EditablePage';
import useEditMode from '../../hooks/useEditMode';
import useNow from '../../hooks/useNow';
import useOnline from '../../hooks/useOnline';
import {go} from '../../navigation/go';
import {isKnownKind} from '../../services/notifications/wording';
import {
  deleteNotifications,
  useNotificationsInfiniteQuery,
} from '../../store/notificationsApi';
import {itemsOf} from '../../store/paging';
import {space} from '../../theme';
import MarkAllRead from './MarkAllRead';
import NoticeRow from './NoticeRow';

function periodOf({createdAt}, now) {
  if (koreaDay(createdAt) === koreaDay(now)) return 'today';
  return now - toMs(createdAt) < 7 * DAY_MS ? 'week' : 'earlier';
}

const withHeadings = (items, now) =>
  items.flatMap((item, index) => {
    const period = periodOf(item, now);
    const continues = index > 0 && periodOf(items[index - 1], now) === period;
    return continues ? [item] : [{id: period, period}, item];
  });

export default function Notifications() {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const online = useOnline();
  const now = useNow();
  const query = useNotificationsInfiniteQuery();
  const items = useMemo(
    () => itemsOf(query.currentData).filter(isKnownKind),
    [query.currentData],
  );
  const edit = useEditMode(query, items);

  async function remove(chosen) {
    const ids = chosen.map(({id}) => id);
    while (ids.length > 0) {
      const batch = ids.splice(0, notificationIds.maxItems);
      const {ok, error} = await dispatch(deleteNotifications(batch));
      toastError(error);
      if (!ok) return false;
    }
    return true;
  }

  const renderItem = ({item, index}) =>
    item.period ? (
      <View style={styles.bar}>
        <Text variant="label" tone="muted" heading style={styles.heading}>
          {t(`notifications.periods.${item.period}`)}
        </Text>
        {index === 0 && !edit.editing && <MarkAllRead />}
      </View>
    ) : (
      <NoticeRow notification={item} edit={edit} />
    );

  return (
    <EditablePage
      back
      title={t('notifications.title')}
      edit={edit}
      question={count => ({
        title: t('notifications.delete.title', {count}),
        text: t('notifications.delete.text'),
      })}
      deleteDisabled={!online}
      onDelete={remove}>
      <PagedList
        query={query}
        rows={withHeadings(items, now)}
        renderItem={renderItem}
        getItemType={item => (item.period ? 'heading' : 'notice')}
        gap={0}
        padding={0}
        skeleton="row"
        empty={{
          icon: 'notifications-outline',
          title: t('notifications.empty.title'),
          hint: t('notifications.empty.hint'),
          action: {title: t('common.findEvents'), onPress: () => go('Explore')},
        }}
      />
    </EditablePage>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  heading: {paddingHorizontal: space.md, paddingVertical: space.ms},
});
