import {toast} from '../index';
import config from '../../config';
import i18n from '../../locales';
import {shareLink} from '../../services/otherApps/share';

async function share(title, path) {
  try {
    const {copied} = await shareLink({
      title,
      url: `${config.apiUrl}/app/${path}`,
    });
    if (copied) toast(i18n.t('event.share.copied'), 'success');
  } catch {
    toast(i18n.t('event.share.failed'), 'danger');
  }
}

export const shareEvent = ({id, title}) => share(title, `events/${id}`);
export const shareBusiness = ({id, name}) => share(name, `businesses/${id}`);
