import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  countArrivals,
  hasDoorClosed,
  isExpected,
} from '../../../../rules/scan.js';
import {Page, PagedList, SearchCapsule, Segments} from '../../components';
import UnsentScans from '../../components/door/UnsentScans';
import useNow from '../../hooks/useNow';
import useObservable from '../../hooks/useObservable';
import useOnline from '../../hooks/useOnline';
import {useKnownGuests} from '../../store/door/knownCheckIns';
import {useGuestListQuery} from '../../store/doorApi';
import {space} from '../../theme';
import Attendance from './Attendance';
import {findGuests} from './findGuests';
import GuestRow from './GuestRow';
import SavedListAge from './SavedListAge';
import ScanLog from './ScanLog';
import useGuestActions from './useGuestActions';
import useScans from './useScans';
import VerdictPanel from './VerdictPanel';

const FILTERS = {
  all: () => true,
  waiting: guest => !guest.checkedInAt,
  arrived: guest => Boolean(guest.checkedInAt),
};
const NO_PAGES = {pages: []};

export default function Guests({route}) {
  const {t} = useTranslation();
  const {eventId} = route.params;
  const online = useOnline();
  const query = useGuestListQuery(eventId);
  const list = query.currentData;
  const known = useKnownGuests(eventId, list);
  const [search, setSearch] = useState('');
  const [tab, setTab] = useState('all');
  const door = useScans(eventId, list);
  const hasScans = useObservable(door.scans).length > 0;
  const {admit, undo} = useGuestActions(eventId, door);
  const nowMs = useNow();
  const ended = Boolean(list) && hasDoorClosed(list.event, nowMs);

  const guests = useMemo(() => known.filter(isExpected), [known]);
  const found = useMemo(() => findGuests(guests, search), [guests, search]);
  const labels = ended ? 'door.list.after' : 'door.list.during';
  const tabs = Object.keys(FILTERS).map(value => ({
    value,
    label: t(`${labels}.${value}`),
    count: list && found.filter(FILTERS[value]).length,
  }));

  function changeSearch(text) {
    setSearch(text);
    if (tab === 'log') setTab('all');
  }

  const header = (
    <View style={styles.header}>
      {list && !search && (
        <Attendance counts={countArrivals(guests)} ended={ended} />
      )}
      <SavedListAge query={query} />
      <UnsentScans />
      <Segments
        options={[...tabs, {value: 'log', label: t('door.log.title')}]}
        value={tab}
        onChange={setTab}
      />
    </View>
  );
  const emptyKey = search ? 'noMatch' : guests.length ? 'noneHere' : 'nobody';

  return (
    <Page
      back
      scroll={false}
      title={t('door.list.title')}
      subtitle={list?.event.title}
      headerContent={
        <SearchCapsule
          placeholder={t('door.list.search')}
          value={search}
          onChangeText={changeSearch}
          onClear={() => setSearch('')}
        />
      }
      footer={hasScans && <VerdictPanel door={door} list={list} />}>
      {tab === 'log' ? (
        <ScanLog eventId={eventId} header={header} />
      ) : (
        <PagedList
          // The list comes whole, and with no signal SavedListAge tells its age.
          query={{
            ...query,
            currentData: list && NO_PAGES,
            fulfilledTimeStamp: online && query.fulfilledTimeStamp,
          }}
          rows={found.filter(FILTERS[tab])}
          keyExtractor={guest => guest.applicationId}
          header={header}
          gap={space.sm}
          skeleton="row"
          empty={{
            icon: search ? 'search-outline' : 'people-outline',
            title: t(`door.list.${emptyKey}`),
            hint: t(`door.list.${emptyKey}Hint`),
          }}
          renderItem={({item}) => (
            <GuestRow
              guest={item}
              ended={ended}
              online={online}
              onAdmit={admit}
              onUndo={undo}
            />
          )}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  header: {padding: space.md, paddingBottom: space.ms, gap: space.ms},
});
