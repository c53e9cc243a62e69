import {useCallback} from 'react';
import {useDispatch} from 'react-redux';
import {api} from '../store/api';

/** `refresh(...tags)` has the queries that carry those tags read again. */
export default function useRefresh() {
  const dispatch = useDispatch();
  return useCallback(
    (...tags) => dispatch(api.util.invalidateTags(tags)),
    [dispatch],
  );
}
