import useStoredValue from '../../hooks/useStoredValue';

/** Explore's filters, which come back at the next launch. */
export default function useSavedFilters() {
  return useStoredValue('explore:filters', {});
}
