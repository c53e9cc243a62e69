import {useState} from 'react';

/** The spinner follows the pull alone, so that background refreshes stay silent. */
export default function usePullToRefresh(reload) {
  const [refreshing, setRefreshing] = useState(false);
  const onRefresh = async () => {
    setRefreshing(true);
    try {
      await reload();
    } finally {
      setRefreshing(false);
    }
  };
  return {refreshing, onRefresh};
}
