import {confirm, toast, toastError} from '../index';
import i18n from '../../locales';
import store from '../../store';
import {sendWrite} from '../../store/api';
import {blockWrite} from '../../store/safetyApi';
import {shownName} from '../../utils/people';

/** Asks, then blocks the person {id, nickname}. Resolves whether it did. */
export default async function block({id, nickname}) {
  const name = shownName(nickname);
  const agreed = await confirm({
    icon: 'ban-outline',
    title: i18n.t('safety.block.title', {name}),
    text: i18n.t('safety.block.text'),
    confirmTitle: i18n.t('safety.block.action'),
    destructive: true,
  });
  if (!agreed) return false;
  const {ok, error} = await store.dispatch(sendWrite(blockWrite('PUT', id)));
  if (ok) toast(i18n.t('safety.block.done', {name}), 'success');
  toastError(error, 'safety');
  return ok;
}
