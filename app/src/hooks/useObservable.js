import {useSyncExternalStore} from 'react';

export default function useObservable({subscribe, get}) {
  return useSyncExternalStore(subscribe, get);
}
