import {trigger} from 'react-native-haptic-feedback';

const KINDS = {
  tap: 'impactLight',
  success: 'notificationSuccess',
  warning: 'notificationWarning',
  error: 'notificationError',
};

export const haptic = kind =>
  trigger(KINDS[kind], {enableVibrateFallback: true});
