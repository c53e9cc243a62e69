import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Notice, toast, toastError} from '../../components';
import useOnline from '../../hooks/useOnline';
import ConflictSheet from './ConflictSheet';
import useSubmitNotes from './useSubmitNotes';

/** The "Submit N scans" button and its conflicts. Draws nothing when there are neither. */
export default function UnsentScans() {
  const {t} = useTranslation();
  const online = useOnline();
  const {notes, conflicts, submit, busy, dismiss} = useSubmitNotes();
  const [showsConflicts, setShowsConflicts] = useState(false);

  async function send() {
    const {recorded, conflicted, error} = await submit();
    if (error) toastError(error);
    else if (recorded > 0)
      toast(t('door.notes.recorded', {count: recorded}), 'success');
    setShowsConflicts(conflicted > 0);
  }

  return (
    <>
      {notes.length > 0 && (
        <Button
          small
          icon="cloud-upload-outline"
          title={t('door.notes.submit', {count: notes.length})}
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
          onDismiss={dismiss}
          onClose={() => setShowsConflicts(false)}
        />
      )}
    </>
  );
}
