import {Platform} from 'react-native';

const isWeb = Platform.OS === 'web';

export default {
  // The browser build is served by the API itself.
  apiUrl: isWeb
    ? globalThis.location.origin
    : (process.env.EXPO_PUBLIC_API_URL || 'http://localhost:3000').replace(
        /\/+$/,
        '',
      ),
  googleWebClientId: process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
  googleIosClientId: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
  sentryDsn: process.env.EXPO_PUBLIC_SENTRY_DSN,
  linkScheme: 'offlineparty://',
  // A release phone build never offers the stand-in, whatever the server says.
  demoAllowed: isWeb || __DEV__,
};
