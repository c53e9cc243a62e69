import {
  getBrightnessAsync,
  restoreSystemBrightnessAsync,
  setBrightnessAsync,
} from 'expo-brightness';
import {Platform} from 'react-native';

// In order, so that a quick close and reopen cannot take full brightness for the earlier one.
let lastChange = Promise.resolve();

// A dim ticket still scans, so a failure is not worth showing. Browsers always fail.
function change(work) {
  lastChange = lastChange.then(work).catch(() => {});
}

/** Raises the screen to full brightness until the returned function is called. */
export function raiseBrightness() {
  let earlier;
  change(async () => {
    earlier = await getBrightnessAsync();
    await setBrightnessAsync(1);
  });
  // Android only overrides the window's brightness; dropping that resumes auto-brightness.
  return () =>
    change(() =>
      Platform.OS === 'android'
        ? restoreSystemBrightnessAsync()
        : earlier !== undefined && setBrightnessAsync(earlier),
    );
}
