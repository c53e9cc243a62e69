import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {APPROVED, IN_REVIEW} from '../../../../rules/application.js';
import {isManager} from '../../../../rules/staff.js';
import {
  ActionCapsule,
  Card,
  DetailPage,
  IconButton,
  LastUpdated,
  Notice,
  Page,
  QueryView,
  Row,
} from '../../components';
import {shareEvent} from '../../components/event/share';
import useNow from '../../hooks/useNow';
import useOnline from '../../hooks/useOnline';
import useUser from '../../hooks/useUser';
import {go} from '../../navigation/go';
import {useHostEventQuery} from '../../store/hostApi';
import {formatDayTime} from '../../utils/format';
import CancelSheet from './CancelSheet';
import eventState from './eventState';
import EventSummary from './EventSummary';
import RowGroup from './RowGroup';
import useCsvExport, {eventSheet} from './useCsvExport';
import useEventActions from './useEventActions';

function EventRows({rows}) {
  const {t} = useTranslation();
  return (
    <RowGroup>
      {rows.filter(Boolean).map(({name, ...rowProps}) => (
        <Row key={name} title={t(`host.event.${name}`)} {...rowProps} />
      ))}
    </RowGroup>
  );
}

function useCapsule(event, {isDraft, isOver}, manages, publish) {
  const {t} = useTranslation();
  if (isDraft)
    return (
      manages && {
        title: t('host.state.draft'),
        hint: t('host.event.draftHint'),
        action: {title: t('host.publish.action'), ...publish},
      }
    );
  if (isOver) return null;
  const pending = manages ? event.counts.toAnswer : 0;
  const [screen, words] = pending ? ['Applicants', 'review'] : ['Door', 'door'];
  return {
    title: pending
      ? t('host.desk.waiting', {count: pending})
      : t('host.event.approved', {count: event.approvedCount}),
    hint: pending
      ? t('host.event.answerBy', {when: formatDayTime(event.answerBy)})
      : t('host.event.applyUntil', {
          when: formatDayTime(event.applyUntil),
        }),
    action: {
      title: t(`host.event.${words}`),
      onPress: () => go(screen, {eventId: event.id}),
    },
  };
}

function EventDesk({event, query}) {
  const {t} = useTranslation();
  const state = eventState(event, useNow());
  const {isDraft, isOver, hasGuests} = state;
  const manages = isManager(useUser());
  const disabled = !useOnline();
  const actions = useEventActions(event);
  const sheets = {
    exportGuests: useCsvExport(eventSheet(event, 'guests')),
    exportApplicants: useCsvExport(eventSheet(event, 'applicants')),
  };
  const [cancelling, setCancelling] = useState(false);
  const capsule = useCapsule(event, state, manages, {
    disabled,
    busy: actions.busy,
    onPress: actions.publish,
  });
  const {pending, toAnswer, approved} = event.counts;
  const link = (name, icon, screen, more) => ({
    name,
    icon,
    onPress: () => go(screen, {eventId: event.id}),
    ...more,
  });
  const command = (name, icon, onPress, more) => ({
    name,
    icon,
    onPress,
    disabled,
    right: null,
    ...more,
  });
  const isLive = !isDraft && !isOver;
  const firstSegment = toAnswer === 0 && approved > 0 ? APPROVED : IN_REVIEW;

  return (
    <DetailPage
      scrolledTitle={event.title}
      onRefresh={query.refetch}
      right={
        manages &&
        !isOver && (
          <IconButton
            icon="create-outline"
            label={t('host.form.editTitle')}
            onPress={() => go('EventForm', {eventId: event.id})}
          />
        )
      }
      action={capsule && <ActionCapsule {...capsule} />}>
      <Card>
        <EventSummary event={event} heading />
      </Card>
      <LastUpdated query={query} />
      <Notice
        tone="danger"
        text={
          event.cancelReason
            ? t('host.event.cancelledBecause', {reason: event.cancelReason})
            : event.hidden && t('host.event.hidden')
        }
      />
      {!isDraft && (
        <EventRows
          rows={[
            manages &&
              link('applicants', 'people-outline', 'Applicants', {
                value: t('host.event.applicantCounts', {pending, approved}),
                onPress: () =>
                  go('Applicants', {eventId: event.id, status: firstSegment}),
              }),
            hasGuests && link('door', 'scan-outline', 'Door'),
            hasGuests &&
              link('guests', 'list-outline', 'Guests', {
                value: t('host.event.checkedIn', event.counts),
              }),
            manages && link('takings', 'wallet-outline', 'Takings'),
            hasGuests && {
              name: 'chat',
              icon: 'chatbubbles-outline',
              onPress: () => go('Room', {roomId: event.id}),
            },
            isLive &&
              !event.hidden &&
              command('share', 'share-outline', () => shareEvent(event), {
                disabled: false,
              }),
          ]}
        />
      )}
      {manages && (
        <EventRows
          rows={[
            !isOver && link('edit', 'create-outline', 'EventForm'),
            link('view', 'eye-outline', 'Event'),
            {
              name: 'copy',
              icon: 'copy-outline',
              onPress: () => go('EventForm', {copyOf: event.id}),
            },
            link('copyToMany', 'calendar-outline', 'CopyEvent'),
            ...Object.entries(hasGuests ? sheets : {}).map(([name, sheet]) =>
              command(name, 'download-outline', sheet.run, {
                disabled: disabled || sheet.busy,
              }),
            ),
            isLive &&
              (event.status === 'open'
                ? command('close', 'lock-closed-outline', actions.close)
                : command('reopen', 'lock-open-outline', actions.reopen)),
            isLive &&
              command(
                'cancel',
                'close-circle-outline',
                () => setCancelling(true),
                {danger: true},
              ),
            isDraft &&
              command('deleteDraft', 'trash-outline', actions.deleteDraft, {
                danger: true,
              }),
          ]}
        />
      )}
      <CancelSheet
        event={event}
        visible={cancelling}
        onClose={() => setCancelling(false)}
      />
    </DetailPage>
  );
}

export default function HostEvent({route}) {
  const query = useHostEventQuery(route.params.eventId);
  return query.currentData ? (
    <EventDesk event={query.currentData} query={query} />
  ) : (
    <Page back>
      <QueryView query={query} />
    </Page>
  );
}
