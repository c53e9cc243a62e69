import {AccessibilityInfo} from 'react-native';
import Toast from 'react-native-toast-message';
import {errorText} from '../utils/errors';

/** `tone` is info, success, warning or danger. */
export function toast(text, tone = 'info') {
  Toast.show({type: 'note', text1: text, props: {tone}});
  AccessibilityInfo.announceForAccessibility(text);
}

/** Words a failed call. An ignored double tap has no error, and shows nothing. */
export function toastError(error, feature) {
  if (error) toast(errorText(error, feature), 'danger');
}
