import {useTranslation} from 'react-i18next';
import {OfflineBanner} from '../../components';
import {toServerTime} from '../../services/serverClock';
import {formatMoment} from '../../utils/format';

/** With no signal: how old the saved list is, and what it cannot know. */
export default function SavedListAge({query}) {
  const {t} = useTranslation();
  const text = query.currentData
    ? t('door.savedListAge', {
        time: formatMoment(toServerTime(query.fulfilledTimeStamp)),
      })
    : t('door.details.no_saved_list');
  return <OfflineBanner text={text} />;
}
