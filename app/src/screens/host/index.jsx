import {useTranslation} from 'react-i18next';
import {Page} from '../../components';

export default function Host() {
  const {t} = useTranslation();
  return <Page title={t('common.tabs.Host')} />;
}
