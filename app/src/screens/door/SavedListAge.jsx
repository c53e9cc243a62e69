import {useTranslation} from 'react-i18next';
import {Notice, OfflineBanner} from '../../components';
import useObservable from '../../hooks/useObservable';
import {toServerTime} from '../../services/connection/serverClock';
import {cacheKeyOf} from '../../store/api';
import {unsavedKeys} from '../../store/savedRows';
import {formatMoment} from '../../utils/format';

/** With no signal: how old the saved list is, and what it cannot know. Warns if it is not saved. */
export default function SavedListAge({query}) {
  const {t} = useTranslation();
  const isUnsaved = useObservable(unsavedKeys).includes(
    cacheKeyOf(query.endpointName, query.originalArgs),
  );
  // The device's clock may have been reset since. Only a list saved by 0.1.0 has no `readAt`.
  const text = query.currentData
    ? t('door.savedListAge', {
        time: formatMoment(
          query.currentData.readAt ?? toServerTime(query.fulfilledTimeStamp),
        ),
      })
    : t('door.details.no_saved_list');
  return (
    <>
      {isUnsaved && <Notice tone="warning" text={t('door.listNotSaved')} />}
      <OfflineBanner text={text} />
    </>
  );
}
