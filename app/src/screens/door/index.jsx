import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {todaysEvent} from '../../../../rules/scan.js';
import {EmptyState, Page, QueryView, Row} from '../../components';
import UnsentScans from '../../components/door/UnsentScans';
import useNow from '../../hooks/useNow';
import {go} from '../../navigation/go';
import {useDoorEventsQuery} from '../../store/doorApi';
import {formatSchedule} from '../../utils/format';
import Scanning from './Scanning';

export default function Door({route, navigation}) {
  const {t} = useTranslation();
  const query = useDoorEventsQuery();
  const events = query.currentData?.items ?? [];
  const todaysId = todaysEvent(events, useNow())?.id;
  const eventId = route.params?.eventId ?? todaysId;
  const choose = id => navigation.setParams({eventId: id});

  // Pinned in the address, so that the door never moves to another event by itself.
  useEffect(() => {
    if (eventId) navigation.setParams({eventId});
  }, [eventId, navigation]);

  if (eventId)
    return (
      <Scanning
        key={eventId}
        eventId={eventId}
        events={events}
        onChoose={choose}
      />
    );
  return (
    <Page back title={t('door.title')}>
      <UnsentScans />
      <QueryView query={query} skeleton="row">
        {() => (
          <EmptyState
            icon="scan-outline"
            title={t('door.noEventToday')}
            hint={t(events.length ? 'door.chooseLater' : 'door.publishFirst')}
            action={
              events.length
                ? undefined
                : {title: t('door.toEvents'), onPress: () => go('Host')}
            }
          />
        )}
      </QueryView>
      {events.map(event => (
        <Row
          key={event.id}
          title={event.title}
          subtitle={formatSchedule(event.startsAt, event.endsAt)}
          onPress={() => choose(event.id)}
        />
      ))}
    </Page>
  );
}
