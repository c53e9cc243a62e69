import {soundsAbusive} from '../../../../rules/abuse.js';
import i18n from '../../locales';
import {confirm} from '../index';

/** Resolves whether to send `text`, asking first if it sounds abusive. The writer has the last word. */
export default async function mayPost(text) {
  return (
    !soundsAbusive(text) ||
    confirm({
      title: i18n.t('safety.nudge.title'),
      text: i18n.t('safety.nudge.text'),
      cancelTitle: i18n.t('safety.nudge.edit'),
      confirmTitle: i18n.t('safety.nudge.send'),
      destructive: true,
    })
  );
}
