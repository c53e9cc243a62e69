import {Linking} from 'react-native';
import config from '../../config';
import i18n from '../../locales';

/** Opens one of the server's own pages, such as /terms, outside the app. */
export const openPublicPage = path =>
  Linking.openURL(`${config.apiUrl}${path}?lang=${i18n.language}`);
