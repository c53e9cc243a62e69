import {useTranslation} from 'react-i18next';
import {go} from '../../navigation/go';
import {errorText, isMissing} from '../../utils/errors';
import EmptyState from './EmptyState';

export default function ErrorState({error, onRetry}) {
  const {t} = useTranslation();
  if (isMissing(error))
    return (
      <EmptyState
        icon="search-outline"
        title={t('common.missing.title')}
        hint={t('common.missing.hint')}
        action={{title: t('common.missing.action'), onPress: () => go('Home')}}
      />
    );
  const unreachable = error?.httpStatus === 0;
  return (
    <EmptyState
      icon={unreachable ? 'cloud-offline-outline' : 'alert-circle-outline'}
      title={t(unreachable ? 'common.noConnection' : 'common.loadFailed')}
      hint={errorText(error)}
      action={{title: t('common.retry'), onPress: onRetry}}
    />
  );
}
