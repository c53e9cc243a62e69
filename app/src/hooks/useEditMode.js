import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useEffect, useState} from 'react';
import {BackHandler, Platform} from 'react-native';
import {toast} from '../components/feedback/toast';
import i18n from '../locales';

/**
 * Ticks over the `items` of an infinite `query`. They outlive a change of its filter, so
 * `ticked` may hold rows that are out of view: `hiddenCount` of them. Select-all means the whole
 * list or nothing, so it loads the remaining pages first; what arrives later is not ticked unseen.
 */
export default function useEditMode(query, items) {
  // By id, each row and the filter that it was ticked under.
  const [ticks, setTicks] = useState(null);
  const [loadingAllOf, setLoadingAllOf] = useState(null);
  const {hasNextPage, isFetching, isError, fetchNextPage} = query;
  const filter = JSON.stringify([query.originalArgs]);
  const editing = ticks !== null;
  const loadingAll = loadingAllOf === filter;
  if (loadingAllOf && !loadingAll) setLoadingAllOf(null);

  useEffect(() => {
    if (!loadingAll || (hasNextPage && isFetching)) return;
    if (hasNextPage && !isError) {
      fetchNextPage();
      return;
    }
    setLoadingAllOf(null);
    const all = items.map(item => [item.id, {item, filter}]);
    if (hasNextPage) toast(i18n.t('errors.list_incomplete'), 'danger');
    else setTicks(earlier => new Map([...earlier, ...all]));
  }, [
    loadingAll,
    hasNextPage,
    isFetching,
    isError,
    fetchNextPage,
    items,
    filter,
  ]);

  const stop = useCallback(() => {
    setTicks(null);
    setLoadingAllOf(null);
  }, []);

  useFocusEffect(
    useCallback(() => {
      if (!editing || Platform.OS !== 'android') return;
      const back = BackHandler.addEventListener('hardwareBackPress', () => {
        stop();
        return true;
      });
      return () => back.remove();
    }, [editing, stop]),
  );

  const inView = items.filter(item => ticks?.has(item.id));
  const listedIds = new Set(items.map(item => item.id));
  // Only the whole list, under the row's own filter, can show that a row has left.
  const hasLeft = tick =>
    tick.filter === filter && !hasNextPage && !(isFetching && !items.length);
  const hidden = [...(ticks?.values() ?? [])]
    .filter(tick => !listedIds.has(tick.item.id) && !hasLeft(tick))
    .map(tick => tick.item);
  const allTicked =
    inView.length > 0 && inView.length === items.length && !hasNextPage;
  return {
    editing,
    canEdit: items.length > 0,
    loadingAll,
    ticked: [...hidden, ...inView],
    hiddenCount: hidden.length,
    allState: allTicked || (inView.length > 0 && 'mixed'),
    isTicked: id => Boolean(ticks?.has(id)),
    start: () => setTicks(new Map()),
    stop,
    tickAll(wanted) {
      if (!wanted) return setTicks(new Map());
      // At once, which also clears the failure of an earlier try.
      if (hasNextPage) fetchNextPage();
      setLoadingAllOf(filter);
    },
    toggle: id =>
      setTicks(earlier => {
        const next = new Map(earlier);
        if (!next.delete(id))
          next.set(id, {item: items.find(item => item.id === id), filter});
        return next;
      }),
  };
}
