import {useState} from 'react';
import {toastError} from '../components/feedback/toast';
import useWrite from './useWrite';

/**
 * A flag that the server keeps, as [isOn, flip]. It shows a flip at once, and goes back if
 * `describe(isOn)`'s write fails. `flip` resolves to whether it succeeded.
 */
export default function useServerSwitch(stored, describe) {
  const write = useWrite(describe);
  const [wanted, setWanted] = useState(null);
  async function flip() {
    if (wanted !== null) return false;
    setWanted(!stored);
    const {ok, error} = await write.run(!stored);
    setWanted(null);
    if (error) toastError(error, 'event');
    return ok;
  }
  return [wanted ?? Boolean(stored), flip];
}
