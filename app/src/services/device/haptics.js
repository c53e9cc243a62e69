import {trigger} from 'react-native-haptic-feedback';

const KINDS = {
  tap: 'impactLight',
  success: 'notificationSuccess',
  warning: 'notificationWarning',
  error: 'notificationError',
};

/** `insistent` is felt even on an Android phone that is silenced, or has touch feedback off. */
export const haptic = (kind, {insistent = false} = {}) =>
  trigger(KINDS[kind], {
    enableVibrateFallback: true,
    ignoreAndroidSystemSettings: insistent,
  });
