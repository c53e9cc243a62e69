import {serverOptions} from '../services/serverOptions';
import useObservable from './useObservable';

export default function useServerOptions() {
  return useObservable(serverOptions);
}
