import {useTranslation} from 'react-i18next';
import useOnline from '../../hooks/useOnline';
import {toServerTime} from '../../services/connection/serverClock';
import {formatDayTime} from '../../utils/format';
import Notice from './Notice';

/** Says how old a query's data is, when offline or after a failed refresh. */
export default function LastUpdated({query, style}) {
  const {t} = useTranslation();
  const online = useOnline();
  if (
    !query.currentData ||
    !query.fulfilledTimeStamp ||
    (online && !query.isError)
  )
    return null;
  const when = formatDayTime(toServerTime(query.fulfilledTimeStamp));
  return (
    <Notice
      tone="warning"
      icon="cloud-offline-outline"
      text={t(online ? 'common.lastUpdated' : 'common.offlineLastUpdated', {
        when,
      })}
      action={
        online ? {title: t('common.retry'), onPress: query.refetch} : undefined
      }
      style={style}
    />
  );
}
