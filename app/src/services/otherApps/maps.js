import {Linking, Platform} from 'react-native';

const system = Platform.OS === 'web' ? navigator.userAgent : Platform.OS;
const [, searchUrl] =
  [
    [/android/i, 'geo:0,0?q='],
    [/^ios$|iPhone|iPad|Macintosh/, 'maps://?q='],
  ].find(([name]) => name.test(system)) ?? [];

/** Windows and Linux have no map app of their own. */
export const hasMapApp = Boolean(searchUrl);

/** Only the first line is searched for, since directions follow it. */
export const showOnMap = address =>
  Linking.openURL(
    searchUrl + encodeURIComponent(address.split(/[\r\n]/)[0]),
    '_self',
  );
