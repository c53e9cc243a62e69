import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import useNow from '../../hooks/useNow';
import useOnline from '../../hooks/useOnline';
import useRefresh from '../../hooks/useRefresh';
import useStoredValue from '../../hooks/useStoredValue';
import {CONFLICTS_KEY, submitScans} from '../../store/door/submitScans';
import {useUnsentScans} from '../../store/door/unsentScans';
import {formatMoment} from '../../utils/format';
import {Button, Notice, toast, toastError} from '../index';
import ConflictSheet from './ConflictSheet';

function Deadline({scans}) {
  const {t} = useTranslation();
  const dueMs = Math.min(...scans.map(scan => scan.submitByMs));
  const words = useNow() > dueMs ? 'expired' : 'deadline';
  return (
    <Notice
      tone="warning"
      text={t(`door.unsent.${words}`, {time: formatMoment(dueMs)})}
    />
  );
}

/**
 * The "Submit N scans" button and its conflicts. Draws nothing when there are neither.
 * `explained` adds the deadline, for a screen away from the door.
 */
export default function UnsentScans({explained}) {
  const {t} = useTranslation();
  const online = useOnline();
  const refresh = useRefresh();
  const scans = useUnsentScans();
  const [conflicts, setConflicts] = useStoredValue(CONFLICTS_KEY, []);
  const [busy, setBusy] = useState(false);
  const [showsConflicts, setShowsConflicts] = useState(false);

  async function send() {
    setBusy(true);
    const {recorded, conflicted, error} = await submitScans();
    setBusy(false);
    refresh('Door');
    if (error) toastError(error);
    else if (recorded > 0)
      toast(t('door.unsent.recorded', {count: recorded}), 'success');
    setShowsConflicts(conflicted > 0);
  }

  return (
    <>
      {explained && scans.length > 0 && <Deadline scans={scans} />}
      {scans.length > 0 && (
        <Button
          small
          icon="cloud-upload-outline"
          title={t('door.unsent.submit', {count: scans.length})}
          disabled={!online}
          busy={busy}
          onPress={send}
        />
      )}
      {conflicts.length > 0 && (
        <Notice
          tone="danger"
          text={t('door.conflicts.count', {count: conflicts.length})}
          action={{
            title: t('door.reopen'),
            onPress: () => setShowsConflicts(true),
          }}
        />
      )}
      {showsConflicts && conflicts.length > 0 && (
        <ConflictSheet
          conflicts={conflicts}
          onDismiss={() => setConflicts([])}
          onClose={() => setShowsConflicts(false)}
        />
      )}
    </>
  );
}
