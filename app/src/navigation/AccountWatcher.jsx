import {useEffect} from 'react';
import useLiveEvent from '../hooks/useLiveEvent';
import useRefresh from '../hooks/useRefresh';
import {updateUser} from '../store/account';
import {useMeQuery} from '../store/api';

/** Keeps the signed-in user current. */
export default function AccountWatcher() {
  const refresh = useRefresh();
  const {currentData} = useMeQuery();
  const user = currentData?.user;
  useEffect(() => {
    if (user) updateUser(user);
  }, [user]);
  useLiveEvent('account:changed', () => refresh('Me'));
  return null;
}
