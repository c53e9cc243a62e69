import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton, Page, PagedList, Segments} from '../../components';
import {go} from '../../navigation/go';
import {
  SEGMENTS,
  useMyApplicationsInfiniteQuery,
} from '../../store/applicationsApi';
import ApplicationTile from './ApplicationTile';

const EMPTY_ICONS = {
  upcoming: 'ticket-outline',
  past: 'albums-outline',
  cancelled: 'arrow-undo-outline',
};

const renderItem = ({item}) => <ApplicationTile application={item} />;

export default function MyEvents() {
  const {t} = useTranslation();
  const [segment, setSegment] = useState('upcoming');
  // All three are read at once, so that each is saved for offline use and opens at a tap.
  const queries = {
    upcoming: useMyApplicationsInfiniteQuery('upcoming'),
    past: useMyApplicationsInfiniteQuery('past'),
    cancelled: useMyApplicationsInfiniteQuery('cancelled'),
  };
  return (
    <Page
      title={t('common.tabs.MyEvents')}
      scroll={false}
      right={
        <IconButton
          icon="receipt-outline"
          label={t('me.payments.title')}
          onPress={() => go('Payments')}
        />
      }
      headerContent={
        <Segments
          value={segment}
          onChange={setSegment}
          options={SEGMENTS.map(value => ({
            value,
            label: t(`myEvents.segments.${value}`),
          }))}
        />
      }>
      <PagedList
        key={segment}
        query={queries[segment]}
        renderItem={renderItem}
        empty={{
          icon: EMPTY_ICONS[segment],
          title: t(`myEvents.empty.${segment}.title`),
          hint: t(`myEvents.empty.${segment}.hint`),
          action: {title: t('common.findEvents'), onPress: () => go('Explore')},
        }}
      />
    </Page>
  );
}
