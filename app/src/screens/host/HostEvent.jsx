import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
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
import useNow from '../../hooks/useNow';
import useOnline from '../../hooks/useOnline';
import {go} from '../../navigation/go';
import {useHostEventQuery} from '../../store/hostApi';
import {space} from '../../theme';
import {formatDayTime} from '../../utils/format';
import CancelSheet from './CancelSheet';
import eventState from './eventState';
import EventSummary from './EventSummary';
import useCsvExport from './useCsvExport';
import useEventActions from './useEventActions';

function RowGroup({rows}) {
  const {t} = useTranslation();
  return (
    <Card style={styles.group}>
      {rows.filter(Boolean).map(({name, ...rowProps}) => (
        <Row key={name} title={t(`host.event.${name}`)} {...rowProps} />
      ))}
    </Card>
  );
}

function useCapsule(event, {isDraft, isOver}, publish) {
  const {t} = useTranslation();
  if (isDraft)
    return {
      title: t('host.state.draft'),
      hint: t('host.event.draftHint'),
      action: {title: t('host.publish.action'), ...publish},
    };
  if (isOver) return null;
  const {pending} = event.counts;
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
  const {isDraft, isOver} = state;
  const disabled = !useOnline();
  const actions = useEventActions(event);
  const guestList = useCsvExport(event, 'guests');
  const [cancelling, setCancelling] = useState(false);
  const capsule = useCapsule(event, state, {
    disabled,
    busy: actions.busy,
    onPress: actions.publish,
  });
  const {pending, approved, checkedIn} = event.counts;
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
  const wasHeld = !isDraft && state.name !== 'cancelled';

  return (
    <DetailPage
      onRefresh={query.refetch}
      right={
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
        <RowGroup
          rows={[
            link('applicants', 'people-outline', 'Applicants', {
              value: t('host.event.applicantCounts', {pending, approved}),
            }),
            wasHeld && link('door', 'scan-outline', 'Door'),
            wasHeld &&
              link('guests', 'list-outline', 'Guests', {
                value: t('host.event.checkedIn', {checkedIn, approved}),
              }),
            link('takings', 'wallet-outline', 'Takings'),
            wasHeld && {
              name: 'chat',
              icon: 'chatbubbles-outline',
              onPress: () => go('Room', {roomId: event.id}),
            },
          ]}
        />
      )}
      <RowGroup
        rows={[
          !isOver && link('edit', 'create-outline', 'EventForm'),
          link('view', 'eye-outline', 'Event'),
          {
            name: 'copy',
            icon: 'copy-outline',
            onPress: () => go('EventForm', {copyOf: event.id}),
          },
          wasHeld &&
            command('exportGuests', 'download-outline', guestList.run, {
              disabled: disabled || guestList.busy,
            }),
          isLive &&
            (event.status === 'open'
              ? command('close', 'lock-closed-outline', actions.close)
              : command('reopen', 'lock-open-outline', actions.reopen)),
          isLive &&
            command(
              'cancel',
              'close-circle-outline',
              () => setCancelling(true),
              {
                danger: true,
              },
            ),
          isDraft &&
            command('deleteDraft', 'trash-outline', actions.deleteDraft, {
              danger: true,
            }),
        ]}
      />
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

const styles = StyleSheet.create({
  group: {paddingHorizontal: 0, paddingVertical: space.sm, gap: 0},
});
