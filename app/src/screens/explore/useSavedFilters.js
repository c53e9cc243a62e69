import {useMemo} from 'react';
import {koreaDay} from '../../../../rules/koreaTime.js';
import useNow from '../../hooks/useNow';
import useStoredValue from '../../hooks/useStoredValue';
import {stillValid} from './filters';

/** Explore's filters, which come back at the next launch. */
export default function useSavedFilters() {
  const [saved, save] = useStoredValue('explore:filters', {});
  const today = koreaDay(useNow());
  return [useMemo(() => stillValid(saved, today), [saved, today]), save];
}
