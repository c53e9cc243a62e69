import {navigationRef} from './go';

const screenKey = () =>
  navigationRef.isReady() ? navigationRef.getCurrentRoute()?.key : undefined;

/** Calls back whenever another screen comes to the front. Returns the way to stop. */
export default function onScreenChange(callback) {
  let lastKey = screenKey();
  return navigationRef.addListener('state', () => {
    const earlierKey = lastKey;
    lastKey = screenKey();
    if (earlierKey && earlierKey !== lastKey) callback();
  });
}
