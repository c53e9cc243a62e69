import {online} from '../services/network';
import useObservable from './useObservable';

export default function useOnline() {
  return useObservable(online);
}
