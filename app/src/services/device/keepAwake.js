import {activateKeepAwakeAsync, deactivateKeepAwake} from 'expo-keep-awake';

let holdCount = 0;

/** Stops the screen from locking until the returned function is called. A browser may refuse. */
export function keepAwake() {
  holdCount += 1;
  const tag = `screen-${holdCount}`;
  const held = activateKeepAwakeAsync(tag).catch(() => {});
  return () => {
    held.then(() => deactivateKeepAwake(tag)).catch(() => {});
  };
}
