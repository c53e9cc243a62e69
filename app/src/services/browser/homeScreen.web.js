import {inAppBrowserOf} from '../../../../rules/inAppBrowsers.js';
import {createObservable} from '../../utils/observable';

// Only iOS has `standalone`, and there the person must use the share menu.
const isByHand =
  navigator.standalone === false &&
  navigator.maxTouchPoints > 0 &&
  !inAppBrowserOf(navigator.userAgent);

/** {ask} where the browser can add the app, {} where its user must, and otherwise null. */
export const wayToHomeScreen = createObservable(isByHand ? {} : null);

window.addEventListener('beforeinstallprompt', event => {
  event.preventDefault();
  wayToHomeScreen.set({
    ask() {
      wayToHomeScreen.set(null);
      event.prompt();
    },
  });
});
