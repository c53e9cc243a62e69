import {useEffect} from 'react';
import {useDispatch} from 'react-redux';
import {isManager} from '../../../rules/staff.js';
import useLiveEvent from '../hooks/useLiveEvent';
import useRefresh from '../hooks/useRefresh';
import {updateUser} from '../store/account';
import {useMeQuery} from '../store/api';
import {forgetEndpoints} from '../store/savedQueries';

const MANAGERS_ANSWERS = ['applicants', 'hostQueue', 'takings', 'statement'];

/** Keeps the signed-in user current, and takes a manager's data off the device of anyone else. */
export default function AccountWatcher() {
  const dispatch = useDispatch();
  const refresh = useRefresh();
  const {currentData} = useMeQuery();
  const user = currentData?.user;
  useEffect(() => {
    if (!user) return;
    updateUser(user);
    if (!isManager(user)) dispatch(forgetEndpoints(MANAGERS_ANSWERS));
  }, [dispatch, user]);
  useLiveEvent('account:changed', () => refresh('Me'));
  return null;
}
