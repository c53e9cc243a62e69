import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useEffect, useState} from 'react';
import {BackHandler, Platform} from 'react-native';

const NONE = new Set();

/**
 * Ticks over the `items` of an infinite `query`. Select-all means the whole list, so it loads
 * the remaining pages first; what arrives afterwards is not ticked unseen.
 */
export default function useEditMode(query, items) {
  const [ticks, setTicks] = useState(null);
  const [loadingAll, setLoadingAll] = useState(false);
  const {hasNextPage, isFetching, isError, fetchNextPage} = query;
  const editing = ticks !== null;

  useEffect(() => {
    if (!loadingAll || (hasNextPage && isFetching)) return;
    if (hasNextPage && !isError) {
      fetchNextPage();
    } else {
      setTicks(new Set(items.map(item => item.id)));
      setLoadingAll(false);
    }
  }, [loadingAll, hasNextPage, isFetching, isError, fetchNextPage, items]);

  const stop = useCallback(() => {
    setTicks(null);
    setLoadingAll(false);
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

  const ticked = items.filter(item => ticks?.has(item.id));
  const allTicked = ticked.length > 0 && ticked.length === items.length;
  return {
    editing,
    canEdit: items.length > 0,
    loadingAll,
    ticked,
    allState: allTicked || (ticked.length > 0 && 'mixed'),
    isTicked: id => Boolean(ticks?.has(id)),
    start: () => setTicks(NONE),
    stop,
    tickAll: wanted => (wanted ? setLoadingAll(true) : setTicks(NONE)),
    toggle: id =>
      setTicks(earlier => {
        const next = new Set(earlier);
        if (!next.delete(id)) next.add(id);
        return next;
      }),
  };
}
