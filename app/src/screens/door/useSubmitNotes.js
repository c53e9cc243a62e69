import {MAX_SCANS_PER_SUBMIT} from '../../../../rules/scan.js';
import useStoredValue from '../../hooks/useStoredValue';
import useWrite from '../../hooks/useWrite';
import {guestListTag, scanLogTag} from '../../store/doorApi';
import {readNotes, useNotes, without} from './notes';

function batchesOf(notes) {
  const batches = [];
  for (const {eventId, ...scan} of notes) {
    const open = batches.find(
      batch =>
        batch.eventId === eventId && batch.scans.length < MAX_SCANS_PER_SUBMIT,
    );
    if (open) open.scans.push(scan);
    else batches.push({eventId, scans: [scan]});
  }
  return batches;
}

/** Sends this phone's notes when asked. Their `conflicts` stay until staff dismiss them. */
export default function useSubmitNotes() {
  const [notes, setNotes] = useNotes();
  const [conflicts, setConflicts] = useStoredValue('door:conflicts', []);
  const write = useWrite(({eventId, scans}) => ({
    url: `/host/events/${eventId}/scans`,
    data: {scans},
    invalidates: [guestListTag(eventId), scanLogTag(eventId)],
  }));

  /** Resolves {recorded, conflicted, error}. The notes of a batch that failed are kept. */
  async function submit() {
    const outcome = {recorded: 0, conflicted: 0};
    for (const batch of batchesOf(readNotes())) {
      const {ok, data, error} = await write.run(batch);
      if (!ok) {
        outcome.error = error;
        continue;
      }
      const sent = without(batch.scans.map(scan => scan.scanId));
      // Conflicts first, so that a crash in between repeats a scan and loses nothing.
      await setConflicts(earlier => [...sent(earlier), ...data.conflicts]);
      await setNotes(sent);
      outcome.recorded += data.recorded.length;
      outcome.conflicted += data.conflicts.length;
    }
    return outcome;
  }

  return {
    notes,
    conflicts,
    submit,
    busy: write.busy,
    dismiss: () => setConflicts([]),
  };
}
