import {AccessibilityInfo} from 'react-native';
import Toast from 'react-native-toast-message';
import {errorText} from '../../utils/errors';

const SHOWN_MS = 3500;

let latest = null;

/** Shows what remains of the latest toast, in a host that has just taken over from another. */
export function resumeToast() {
  const leftMs = latest ? latest.untilMs - Date.now() : 0;
  if (leftMs > 0) Toast.show({...latest.params, visibilityTime: leftMs});
}

export function forgetToast() {
  latest = null;
}

/** `tone` is info, success, warning or danger. */
export function toast(text, tone = 'info') {
  latest = {
    params: {type: 'note', text1: text, props: {tone}},
    untilMs: Date.now() + SHOWN_MS,
  };
  resumeToast();
  AccessibilityInfo.announceForAccessibility(text);
}

/** Words a failed call. An ignored double tap has no error, and shows nothing. */
export function toastError(error, feature) {
  if (error) toast(errorText(error, feature), 'danger');
}
