import {useTranslation} from 'react-i18next';
import {errorText} from '../utils/errors';
import EmptyState from './EmptyState';

export default function ErrorState({error, onRetry, style}) {
  const {t} = useTranslation();
  const unreachable = error?.httpStatus === 0;
  return (
    <EmptyState
      icon={unreachable ? 'cloud-offline-outline' : 'alert-circle-outline'}
      title={t(unreachable ? 'common.noConnection' : 'common.loadFailed')}
      hint={errorText(error)}
      action={onRetry && {title: t('common.retry'), onPress: onRetry}}
      style={style}
    />
  );
}
