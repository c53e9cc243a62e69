import {useState} from 'react';
import {toastError} from '../components/feedback/toast';
import useOnline from './useOnline';
import useWrite from './useWrite';

const OFFLINE = {ok: false, error: {code: 'network'}};

/**
 * A flag that the server keeps, as [isOn, flip]. It shows a flip at once, and goes back if
 * `describe(isOn)`'s write fails. `flip` resolves to whether it succeeded.
 */
export default function useServerSwitch(stored, describe) {
  const online = useOnline();
  const write = useWrite(describe);
  const [wanted, setWanted] = useState(null);
  async function flip() {
    if (wanted !== null) return false;
    setWanted(!stored);
    const {ok, error} = online ? await write.run(!stored) : OFFLINE;
    setWanted(null);
    if (error) toastError(error, 'event');
    return ok;
  }
  return [wanted ?? Boolean(stored), flip];
}
