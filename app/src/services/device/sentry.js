import * as Sentry from '@sentry/react-native';

export default function withSentry(call) {
  call(Sentry);
}
