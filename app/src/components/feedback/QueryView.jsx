import ErrorState from './ErrorState';
import Skeleton from './Skeleton';

/** Calls `children` with a query's data, saved or fresh; otherwise shows its error or a skeleton. */
export default function QueryView({query, skeleton, children}) {
  if (query.currentData !== undefined) return children(query.currentData);
  if (query.isError && !query.isFetching)
    return <ErrorState error={query.error} onRetry={query.refetch} />;
  return <Skeleton shape={skeleton} />;
}
