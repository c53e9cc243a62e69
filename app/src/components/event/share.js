import {toast} from '../index';
import config from '../../config';
import i18n from '../../locales';
import {shareLink} from '../../services/otherApps/share';

async function share(title, url) {
  try {
    const {copied} = await shareLink({
      title,
      url,
    });
    if (copied) toast(i18n.t('event.share.copied'), 'success');
  } catch {
    toast(i18n.t('event.share.failed'), 'danger');
  }
}

// A copy that the first release saved has no `shareUrl`.
export const eventPageUrl = ({id, shareUrl}) =>
  shareUrl ?? `${config.apiUrl}/e/${id}`;
export const shareEvent = event => share(event.title, eventPageUrl(event));
export const shareBusiness = ({id, name, shareUrl}) =>
  share(name, shareUrl ?? `${config.apiUrl}/b/${id}`);
