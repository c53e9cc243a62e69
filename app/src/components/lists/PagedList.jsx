import {useScrollToTop} from '@react-navigation/native';
import {FlashList} from '@shopify/flash-list';
import {useEffect, useImperativeHandle, useMemo, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import useBottomInset from '../../hooks/useBottomInset';
import usePalette from '../../hooks/usePalette';
import usePullToRefresh from '../../hooks/usePullToRefresh';
import useReadingPlace from '../../hooks/useReadingPlace';
import {itemsOf} from '../../store/paging';
import {space} from '../../theme';
import Button from '../controls/Button';
import EmptyState from '../feedback/EmptyState';
import LastUpdated from '../feedback/LastUpdated';
import PullToRefresh from './PullToRefresh';
import QueryView from '../feedback/QueryView';

const idOf = item => String(item.id);

/**
 * A FlashList over an infinite query's result. `rows` replaces the query's items (to add
 * headings, or filter); `empty` is EmptyState's props or an element; `onRefresh` reloads more.
 */
export default function PagedList({
  query,
  rows,
  renderItem,
  header,
  footer,
  empty,
  skeleton,
  onRefresh,
  gap = space.ms,
  padding = space.md,
  ref,
  ...listProps
}) {
  const {t} = useTranslation();
  const palette = usePalette();
  const list = useRef(null);
  useImperativeHandle(ref, () => list.current);
  useScrollToTop(list);
  const bottomInset = useBottomInset();
  const items = useMemo(() => itemsOf(query.currentData), [query.currentData]);
  const pull = usePullToRefresh(() =>
    Promise.all([query.refetch(), onRefresh?.()]),
  );
  const notePlace = useReadingPlace(query);
  const sides = {paddingHorizontal: padding};

  // A page asked for during a refresh would be dropped, so the wish waits for it.
  const [wantsMore, setWantsMore] = useState(false);
  const {hasNextPage, isFetching, isError, fetchNextPage} = query;
  useEffect(() => {
    if (!wantsMore || isFetching) return;
    setWantsMore(false);
    if (hasNextPage && !isError) fetchNextPage();
  }, [wantsMore, hasNextPage, isFetching, isError, fetchNextPage]);

  return (
    <FlashList
      ref={list}
      data={rows ?? items}
      keyExtractor={idOf}
      renderItem={info => (
        <View style={[sides, {paddingBottom: gap}]}>{renderItem(info)}</View>
      )}
      onEndReached={() =>
        setWantsMore(items.length > 0 && !query.isFetchingNextPage)
      }
      onEndReachedThreshold={1}
      onViewableItemsChanged={notePlace}
      maintainVisibleContentPosition={{disabled: true}}
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={
        <View style={!header && styles.top}>
          {header}
          <LastUpdated query={query} style={styles.note} />
        </View>
      }
      ListEmptyComponent={
        <View style={styles.inset}>
          <QueryView query={query} skeleton={skeleton}>
            {() => (empty?.title ? <EmptyState {...empty} /> : empty)}
          </QueryView>
        </View>
      }
      ListFooterComponent={
        <View style={[styles.inset, {paddingBottom: bottomInset}]}>
          {query.hasNextPage &&
            (query.isFetching ? (
              <ActivityIndicator
                aria-label={t('common.loading')}
                color={palette.brand}
                style={styles.more}
              />
            ) : (
              <Button
                variant="text"
                title={t('common.loadMore')}
                onPress={query.fetchNextPage}
              />
            ))}
          {footer}
        </View>
      }
      refreshControl={<PullToRefresh {...pull} />}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  top: {paddingTop: space.ms},
  note: {marginHorizontal: space.md, marginBottom: space.ms},
  inset: {paddingHorizontal: space.md},
  more: {height: 52},
});
