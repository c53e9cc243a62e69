import {useCallback, useEffect, useMemo} from 'react';
import {changed, linkedFilters} from './filters';
import useSavedFilters from './useSavedFilters';

/** The filters in force. Those in the route's params replace the saved ones, and leave the address. */
export default function useFilters({params}, navigation) {
  const [saved, save] = useSavedFilters();
  const linked = useMemo(() => linkedFilters(params), [params]);
  const filters = linked ?? saved;
  useEffect(() => {
    if (!linked) return;
    save(linked);
    navigation.replaceParams({});
  }, [linked, save, navigation]);
  const edit = useCallback(
    change => save(changed(filters, change)),
    [filters, save],
  );
  return [filters, edit];
}
