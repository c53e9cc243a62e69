import {useEffect, useEffectEvent} from 'react';
import {onLive} from '../services/connection/live';

/** Hears a server event while mounted. 'connect' fires after every handshake. */
export default function useLiveEvent(name, callback) {
  const hear = useEffectEvent(callback);
  useEffect(() => onLive(name, payload => hear(payload)), [name]);
}
