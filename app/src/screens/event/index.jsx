import {useTranslation} from 'react-i18next';
import {awaitsAnswer, isActive} from '../../../../rules/application.js';
import {closedReason} from '../../../../rules/eligibility.js';
import {
  AfterFirstPaint,
  Card,
  DetailPage,
  EmptyState,
  LastUpdated,
  Notice,
  OfflineBanner,
  QueryView,
} from '../../components';
import useNow from '../../hooks/useNow';
import useOnline from '../../hooks/useOnline';
import {go} from '../../navigation/go';
import {ANSWER_ONLY} from '../../store/api';
import {useEventQuery} from '../../store/eventApi';
import {isMissing} from '../../utils/errors';
import EventAction from './EventAction';
import {endingOf} from '../../components/application/stage';
import EventBody from '../../components/event/EventBody';
import EventMenu from '../../components/event/EventMenu';
import SaveButton from '../../components/event/SaveButton';
import {useTappedRow} from '../../components/event/tappedRow';
import Poster, {posterHeight} from './Poster';

/** The tapped row stands in until the page's own answer is the newer of the two. */
function useShownEvent(eventId, {currentData, fulfilledTimeStamp}) {
  const row = useTappedRow(eventId);
  const online = useOnline();
  const rowIsNewer = online && row?.atMs > fulfilledTimeStamp;
  return row && (!currentData || rowIsNewer)
    ? {...currentData, ...row.event}
    : currentData;
}

function Notices({event, query}) {
  const {t} = useTranslation();
  const {status, cancelReason, myApplication} = event;
  return (
    <>
      <LastUpdated query={query} />
      {status === 'cancelled' && (
        <Notice
          tone="danger"
          text={[t('event.errors.event_cancelled'), cancelReason]
            .filter(Boolean)
            .join('\n')}
        />
      )}
      {myApplication &&
        !awaitsAnswer(myApplication) &&
        status !== 'cancelled' && (
          <Notice
            text={t(
              isActive(myApplication)
                ? 'event.mine.active'
                : `myEvents.ended.${endingOf(myApplication)}`,
            )}
            action={{
              title: t('event.mine.view'),
              onPress: () =>
                go('Application', {applicationId: myApplication.id}),
            }}
          />
        )}
    </>
  );
}

export default function EventPage({route: {params}}) {
  const {t} = useTranslation();
  const now = useNow();
  const query = useEventQuery(params.eventId, ANSWER_ONLY);
  const event = useShownEvent(params.eventId, query);

  if (isMissing(query.error))
    return (
      <DetailPage>
        <Card>
          <EmptyState
            icon="search-outline"
            title={t('event.missing.title')}
            hint={t('event.missing.hint')}
            action={{
              title: t('event.missing.action'),
              onPress: () => go('Explore'),
            }}
          />
        </Card>
      </DetailPage>
    );
  if (!event)
    return (
      <DetailPage>
        <Card>
          <QueryView query={query} />
        </Card>
      </DetailPage>
    );
  return (
    <DetailPage
      scrolledTitle={event.title}
      picture={<Poster event={event} />}
      pictureHeight={posterHeight(event)}
      right={
        <AfterFirstPaint>
          <SaveButton event={event} />
          <EventMenu event={event} />
        </AfterFirstPaint>
      }
      onRefresh={query.refetch}
      action={
        <>
          <OfflineBanner text={t('event.offline')} />
          <EventAction
            event={event}
            isOver={closedReason(event, now) === 'event_ended'}
          />
        </>
      }>
      <EventBody
        event={event}
        notices={<Notices event={event} query={query} />}
      />
    </DetailPage>
  );
}
