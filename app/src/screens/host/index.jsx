import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button, Page, PagedList, Segments} from '../../components';
import {go} from '../../navigation/go';
import {
  useHostDeskQuery,
  useHostEventsInfiniteQuery,
} from '../../store/hostApi';
import {space} from '../../theme';
import DeskEvent from './DeskEvent';
import LogoButton from './LogoButton';

const renderEvent = ({item}) => <DeskEvent event={item} />;
const startEvent = () => go('EventForm');

export default function Host() {
  const {t} = useTranslation();
  const [segment, setSegment] = useState('upcoming');
  const deskQuery = useHostDeskQuery();
  const desk = deskQuery.currentData;
  const events = useHostEventsInfiniteQuery(segment);
  const counts = {upcoming: desk?.upcomingCount, drafts: desk?.draftCount};

  return (
    <Page
      scroll={false}
      title={desk?.name ?? t('common.tabs.Host')}
      subtitle={
        desk?.pendingCount > 0 &&
        t('host.desk.waiting', {count: desk.pendingCount})
      }
      left={desk && <LogoButton desk={desk} />}
      headerContent={
        <View style={styles.actions}>
          <Button
            round
            icon="add"
            title={t('host.desk.newEvent')}
            onPress={startEvent}
            style={styles.action}
          />
          <Button
            round
            variant="secondary"
            icon="scan-outline"
            title={t('host.event.door')}
            onPress={() => go('Door')}
            style={styles.action}
          />
        </View>
      }>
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
  actions: {flexDirection: 'row', gap: space.sm},
  action: {flex: 1, paddingHorizontal: space.sm},
  segments: {marginHorizontal: space.md, marginTop: space.ms},
});
