import {useCallback, useEffect, useMemo} from 'react';
import {koreaDay} from '../../../../rules/koreaTime.js';
import useNow from '../../hooks/useNow';
import {changed, linkedFilters, stillValid} from './filters';
import useSavedFilters from './useSavedFilters';

/** The filters in force. Those in the route's params replace the saved ones, and leave the address. */
export default function useFilters({params}, navigation) {
  const [saved, save] = useSavedFilters();
  const today = koreaDay(useNow());
  const linked = useMemo(() => linkedFilters(params), [params]);
  const filters = useMemo(
    () => linked ?? stillValid(saved, today),
    [linked, saved, today],
  );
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
