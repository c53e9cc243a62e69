import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {countArrivals} from '../../../../rules/scan.js';
import {
  Button,
  chooseAction,
  ErrorState,
  Page,
  Surface,
} from '../../components';
import UnsentScans from '../../components/door/UnsentScans';
import useBottomInset from '../../hooks/useBottomInset';
import {go} from '../../navigation/go';
import {useKnownGuests} from '../../store/door/knownCheckIns';
import {useGuestListQuery} from '../../store/doorApi';
import {colors, space} from '../../theme';
import {isOutcomeUnknown} from '../../utils/errors';
import {formatSchedule} from '../../utils/format';
import {describeByGender} from './arrivals';
import CodeSheet from './CodeSheet';
import DoorStatus from './DoorStatus';
import SavedListAge from './SavedListAge';
import useScans from './useScans';
import VerdictPanel from './VerdictPanel';
import Viewfinder from './Viewfinder';
import JustApplied from './walkIns/JustApplied';
import useWalkIns from './walkIns/useWalkIns';
import WalkInSheet from './walkIns/WalkInSheet';

const Way = props => <Button small round style={styles.way} {...props} />;

/** The door of one event. `events` are the others that staff may switch to. */
export default function Scanning({eventId, events, onChoose}) {
  const {t} = useTranslation();
  const paddingBottom = useBottomInset();
  const query = useGuestListQuery(eventId);
  const list = query.currentData;
  const guests = useKnownGuests(eventId, list);
  const door = useScans(eventId, list);
  const [camera, setCamera] = useState({});
  const walkIns = useWalkIns(eventId, door);
  const [sheet, setSheet] = useState(null);
  const closeSheet = () => setSheet(null);

  if (query.error && !isOutcomeUnknown(query.error))
    return (
      <Page back title={t('door.title')}>
        <ErrorState error={query.error} onRetry={query.refetch} />
      </Page>
    );

  async function switchEvent() {
    const chosenId = await chooseAction({
      title: t('door.switchEvent'),
      options: events.map(({id, title, startsAt, endsAt}) => ({
        value: id,
        label: title,
        hint: formatSchedule(startsAt, endsAt),
        icon: id === eventId ? 'radio-button-on' : 'radio-button-off',
      })),
    });
    if (chosenId) onChoose(chosenId);
  }

  const counts = list && countArrivals(guests);
  return (
    <View style={styles.screen}>
      <Viewfinder
        camera={camera}
        onCamera={setCamera}
        title={counts ? t('door.arrivedOf', counts.all) : t('door.title')}
        subtitle={counts && describeByGender(counts)}
        onQr={qr => door.begin({qr})}>
        {list && (
          <Button
            small
            variant="text"
            icon="chevron-down"
            title={list.event.title}
            label={`${t('door.switchEvent')}: ${list.event.title}`}
            onPress={switchEvent}
          />
        )}
      </Viewfinder>
      <Surface navy style={[styles.panel, {paddingBottom}]}>
        <ScrollView tabIndex={0} contentContainerStyle={styles.verdicts}>
          <VerdictPanel
            door={door}
            list={list}
            idle={
              <DoorStatus event={list?.event} hasCamera={!camera.problem} />
            }
          />
          <JustApplied walkIns={walkIns} />
          <SavedListAge query={query} />
        </ScrollView>
        <UnsentScans />
        <View style={styles.ways}>
          <Way
            icon="keypad-outline"
            title={t('door.ways.code')}
            label={t('door.code.open')}
            onPress={() => setSheet('code')}
          />
          <Way
            icon="people-outline"
            title={t('door.ways.list')}
            label={t('door.findOnList')}
            onPress={() => go('Guests', {eventId})}
          />
          <Way
            icon="qr-code-outline"
            title={[t('door.walkIn.title'), walkIns.length]
              .filter(Boolean)
              .join(' ')}
            onPress={() => setSheet('walkIns')}
          />
        </View>
      </Surface>
      {sheet === 'code' && (
        <CodeSheet guests={guests} onProof={door.begin} onClose={closeSheet} />
      )}
      {sheet === 'walkIns' && (
        <WalkInSheet eventId={eventId} walkIns={walkIns} onClose={closeSheet} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, backgroundColor: colors.brandDeep},
  panel: {
    flexShrink: 1,
    gap: space.sm,
    padding: space.md,
    paddingTop: space.ms,
  },
  verdicts: {gap: space.sm},
  ways: {flexDirection: 'row', flexWrap: 'wrap', gap: space.sm},
  way: {flexGrow: 1, paddingHorizontal: space.sm},
});
