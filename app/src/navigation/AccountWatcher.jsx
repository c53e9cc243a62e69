import {useEffect} from 'react';
import {useDispatch} from 'react-redux';
import useLiveEvent from '../hooks/useLiveEvent';
import {updateUser} from '../store/account';
import {api, useMeQuery} from '../store/api';

/** Keeps the signed-in user current. */
export default function AccountWatcher() {
  const dispatch = useDispatch();
  const {currentData} = useMeQuery();
  const user = currentData?.user;
  useEffect(() => {
    if (user) updateUser(user);
  }, [user]);
  useLiveEvent('account:changed', () =>
    dispatch(api.util.invalidateTags(['Me'])),
  );
  return null;
}
