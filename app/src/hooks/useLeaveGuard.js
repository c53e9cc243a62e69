import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useEffect, useRef} from 'react';
import {confirm} from '../components/modals/ask';
import i18n from '../locales';
import {askBeforeUnload} from '../services/browser/browserPage';

export const confirmDiscard = () =>
  confirm({
    title: i18n.t('common.discard.title'),
    text: i18n.t('common.discard.text'),
    confirmTitle: i18n.t('common.discard.leave'),
    cancelTitle: i18n.t('common.discard.stay'),
    destructive: true,
  });

/** Asks before a screen with typed text is left. Call the returned function once it is saved. */
export default function useLeaveGuard(dirty) {
  const navigation = useNavigation();
  const saved = useRef(false);
  usePreventRemove(dirty, async ({data}) => {
    if (saved.current || (await confirmDiscard()))
      navigation.dispatch(data.action);
  });
  useEffect(() => {
    if (dirty) saved.current = false;
    return dirty ? askBeforeUnload(() => !saved.current) : undefined;
  }, [dirty]);
  return () => {
    saved.current = true;
  };
}
