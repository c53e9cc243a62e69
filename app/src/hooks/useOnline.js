import {online} from '../services/connection/network';
import useObservable from './useObservable';

export default function useOnline() {
  return useObservable(online);
}
