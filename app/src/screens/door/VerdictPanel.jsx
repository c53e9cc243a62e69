import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button, Notice} from '../../components';
import {feeToCollect, lookOf, titleOf} from '../../components/door/verdicts';
import {space} from '../../theme';
import {formatTime} from '../../utils/format';
import {numberedName} from '../../utils/people';
import {isUnanswered} from './recentScans';
import VerdictCard from './VerdictCard';

// An old green must not be taken for the next guest's.
const VERDICT_SHOWN_MS = 15_000;

/** The newest scan's verdict, large, over the one before it and any that still need an answer. */
export default function VerdictPanel({door, list, idle = null}) {
  const {t} = useTranslation();
  // Not useObservable, which would draw "checking" before the request has left.
  const [scans, setScans] = useState(door.scans.get);
  useEffect(() => {
    setScans(door.scans.get());
    return door.scans.subscribe(setScans);
  }, [door.scans]);
  const [faded, setFaded] = useState(null);
  const [newest] = scans;
  useEffect(() => {
    if (!newest || isUnanswered(newest.verdict)) return undefined;
    const timer = setTimeout(() => setFaded(newest), VERDICT_SHOWN_MS);
    return () => clearTimeout(timer);
  }, [newest]);

  const current = newest === faded ? undefined : newest;
  const code = current?.verdict.code;
  // Counting visits would slow every scan, so they come with the list.
  const listed = list?.guests.find(
    guest => guest.applicationId === current?.verdict.guest?.applicationId,
  );
  const earlier = scans
    .filter(scan => scan !== current)
    .filter((scan, index) => index === 0 || isUnanswered(scan.verdict));

  return (
    <>
      {current ? (
        <VerdictCard
          verdict={current.verdict}
          visitCount={listed?.visitCount}
        />
      ) : (
        idle
      )}
      {(code === 'slow' || code === 'no_reply') && (
        <View style={styles.choices}>
          {code === 'no_reply' && (
            <Button
              variant="outline"
              title={t('common.retry')}
              onPress={() => door.retry(current)}
              style={styles.choice}
            />
          )}
          {list && (
            <Button
              title={t('door.useSavedList')}
              onPress={() => door.checkSavedList(current)}
              style={styles.choice}
            />
          )}
        </View>
      )}
      {earlier.map(scan => {
        const {verdict} = scan;
        const {tone, icon} = lookOf(verdict);
        const who = verdict.guest && numberedName(verdict.guest);
        return (
          <Notice
            key={scan.scanId}
            tone={tone}
            icon={icon}
            text={[
              formatTime(scan.scannedAt),
              titleOf(verdict),
              who,
              feeToCollect(verdict),
            ]
              .filter(Boolean)
              .join(' · ')}
            action={
              isUnanswered(verdict)
                ? {
                    title: t('door.reopen'),
                    onPress: () => door.scans.bringToFront(scan, verdict),
                  }
                : undefined
            }
          />
        );
      })}
    </>
  );
}

const styles = StyleSheet.create({
  choices: {flexDirection: 'row', gap: space.sm},
  choice: {flex: 1},
});
