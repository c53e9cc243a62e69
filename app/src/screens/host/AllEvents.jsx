import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Page, PagedList, Segments} from '../../components';
import {go} from '../../navigation/go';
import {
  useHostDeskQuery,
  useHostEventsInfiniteQuery,
} from '../../store/hostApi';
import {space} from '../../theme';
import DeskEvent from './DeskEvent';

const renderEvent = ({item}) => <DeskEvent event={item} />;
const startEvent = () => go('EventForm');

export default function AllEvents() {
  const {t} = useTranslation();
  const [segment, setSegment] = useState('upcoming');
  const deskQuery = useHostDeskQuery();
  const desk = deskQuery.currentData;
  const events = useHostEventsInfiniteQuery(segment);
  const counts = {upcoming: desk?.upcomingCount, drafts: desk?.draftCount};

  return (
    <Page back scroll={false} title={t('host.desk.allEvents')}>
      <Segments
        value={segment}
        onChange={setSegment}
        options={['upcoming', 'drafts', 'past'].map(value => ({
          value,
          label: t(`host.desk.${value}.name`),
          count: counts[value] || undefined,
        }))}
        style={styles.segments}
      />
      <PagedList
        key={segment}
        query={events}
        onRefresh={deskQuery.refetch}
        renderItem={renderEvent}
        empty={{
          icon: 'calendar-outline',
          title: t(`host.desk.${segment}.empty`),
          hint: t(`host.desk.${segment}.hint`),
          action: segment === 'upcoming' && {
            title: t('host.desk.createEvent'),
            onPress: startEvent,
          },
        }}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  segments: {marginHorizontal: space.md, marginTop: space.ms},
});
