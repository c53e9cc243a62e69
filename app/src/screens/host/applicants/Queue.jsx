import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Icon, Page, PagedList, Text, Touchable} from '../../../components';
import useIsWide from '../../../hooks/useIsWide';
import {go} from '../../../navigation/go';
import {useHostQueueInfiniteQuery} from '../../../store/hostApi';
import {itemsOf} from '../../../store/paging';
import {colors, size, space} from '../../../theme';
import {formatSchedule} from '../../../utils/format';
import SeatBalance from '../SeatBalance';
import ApplicantCard from './ApplicantCard';
import ApplicantLine, {ApplicantColumns} from './ApplicantLine';
import {dueText} from './applicantWords';
import useApplicantActions from './useApplicantActions';

function EventHeading({event, dueAt, isWide}) {
  const {t} = useTranslation();
  return (
    <>
      <Touchable
        onPress={() => go('Applicants', {eventId: event.id})}
        style={[styles.heading, isWide && styles.wideHeading]}>
        <View style={styles.words}>
          <View style={styles.line}>
            <Text variant="section" style={styles.words}>
              {event.title}
            </Text>
            <Icon name="chevron-forward" size={16} color={colors.muted} />
          </View>
          <Text variant="caption" tone="muted">
            {formatSchedule(event.startsAt, event.endsAt)}
          </Text>
          <Text variant="caption" tone="warning" bold>
            {t('host.queue.due', {when: dueText(dueAt)})}
          </Text>
        </View>
        <View style={isWide && styles.seats}>
          <SeatBalance event={event} />
        </View>
      </Touchable>
      {isWide && <ApplicantColumns />}
    </>
  );
}

/** The applicants in their order, with a heading wherever the event changes. */
function withHeadings(applicants, pages = []) {
  const events = pages.flatMap(page => page.events);
  return applicants.flatMap((applicant, at) => {
    const {id, eventId, dueAt} = applicant;
    if (applicants[at - 1]?.eventId === eventId) return [applicant];
    const event = events.find(each => each.id === eventId);
    return [{id: `before ${id}`, event, dueAt}, applicant];
  });
}

export default function Queue() {
  const {t} = useTranslation();
  const isWide = useIsWide();
  const query = useHostQueueInfiniteQuery();
  const data = query.currentData;
  const rows = useMemo(() => withHeadings(itemsOf(data), data?.pages), [data]);
  const actions = useApplicantActions(rows);
  const Applicant = isWide ? ApplicantLine : ApplicantCard;

  return (
    <Page
      back
      scroll={false}
      title={t('host.queue.title')}
      subtitle={t('host.queue.order')}>
      <PagedList
        query={query}
        rows={rows}
        skeleton="row"
        gap={isWide ? 0 : undefined}
        getItemType={row => (row.event ? 'heading' : 'applicant')}
        renderItem={({item}) =>
          item.event ? (
            <EventHeading {...item} isWide={isWide} />
          ) : (
            <Applicant applicant={item} actions={actions} />
          )
        }
        empty={{
          icon: 'checkmark-done-outline',
          title: t('host.applicants.toAnswer.empty'),
          hint: t('host.applicants.toAnswer.hint'),
        }}
      />
      {actions.sheets}
    </Page>
  );
}

const styles = StyleSheet.create({
  heading: {gap: space.sm, paddingTop: space.sm, paddingHorizontal: space.xs},
  wideHeading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingTop: space.md,
    paddingBottom: space.sm,
  },
  line: {flexDirection: 'row', alignItems: 'center', gap: space.xs},
  words: {flexShrink: 1},
  seats: {width: size.column},
});
