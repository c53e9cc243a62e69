import {useTranslation} from 'react-i18next';
import useOnline from '../../hooks/useOnline';
import Notice from './Notice';

/** Draws nothing while online. `text` says what cannot be done meanwhile. */
export default function OfflineBanner({text, style}) {
  const {t} = useTranslation();
  if (useOnline()) return null;
  return (
    <Notice
      tone="warning"
      icon="cloud-offline-outline"
      text={text ?? t('common.offline')}
      style={style}
    />
  );
}
