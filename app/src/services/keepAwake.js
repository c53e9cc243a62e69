import {activateKeepAwakeAsync, deactivateKeepAwake} from 'expo-keep-awake';

let holders = 0;

/** Stops the screen from locking until the returned function is called. A browser may refuse. */
export function keepAwake() {
  holders += 1;
  const tag = `screen-${holders}`;
  const held = activateKeepAwakeAsync(tag).catch(() => {});
  return () => {
    held.then(() => deactivateKeepAwake(tag)).catch(() => {});
  };
}
