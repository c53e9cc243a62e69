import {useTranslation} from 'react-i18next';
import {Page} from '../../components';

export default function Home() {
  const {t} = useTranslation();
  return <Page title={t('common.tabs.Home')} />;
}
