import i18n from '../../locales';

export const senderName = message =>
  message.senderNickname ?? i18n.t('common.deletedUser');

export const shownText = message =>
  message.removed ? i18n.t('chat.removed') : message.text;
