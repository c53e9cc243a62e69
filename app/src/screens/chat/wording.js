import i18n from '../../locales';
import {shownName} from '../../utils/people';

export const senderName = message => shownName(message.senderNickname);

export const shownText = message =>
  message.removed ? i18n.t('chat.removed') : message.text;
