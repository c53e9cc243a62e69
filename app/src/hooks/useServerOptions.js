import {serverOptions} from '../services/connection/serverOptions';
import useObservable from './useObservable';

export default function useServerOptions() {
  return useObservable(serverOptions);
}
