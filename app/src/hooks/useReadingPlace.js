import {useCallback, useEffect, useLayoutEffect, useRef, useState} from 'react';
import {notePlace} from '../store/paging';

/**
 * A list's `onViewableItemsChanged`. It tells refreshes which page is being read, and refreshes
 * when the reader reaches a page that the last refresh left out.
 */
export default function useReadingPlace(query) {
  const {endpointName, originalArgs, isFetching, isError, refetch} = query;
  const pages = query.currentData?.pages;
  const [pageIndex, setPageIndex] = useState(0);
  const latestPages = useRef(pages);
  const checkedIndex = useRef(0);
  useLayoutEffect(() => {
    latestPages.current = pages;
  });

  useEffect(
    () => notePlace({endpointName, originalArgs}, pageIndex),
    [endpointName, originalArgs, pageIndex],
  );
  useEffect(() => {
    if (isFetching || isError || checkedIndex.current === pageIndex) return;
    checkedIndex.current = pageIndex;
    const inView = pages?.slice(pageIndex, pageIndex + 2);
    if (inView?.some(page => page.isStale)) refetch();
  }, [pageIndex, pages, isFetching, isError, refetch]);

  return useCallback(({viewableItems}) => {
    const ids = new Set(viewableItems.map(({item}) => item?.id));
    const index = latestPages.current?.findIndex(page =>
      page.items.some(({id}) => ids.has(id)),
    );
    if (index >= 0) setPageIndex(index);
  }, []);
}
