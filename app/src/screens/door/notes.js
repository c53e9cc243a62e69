// A note is a guest admitted with no signal: {scanId, eventId, applicationId, method, scannedAt}.
import useStoredValue from '../../hooks/useStoredValue';
import {readValue} from '../../services/storage/userStore';

const NOTES_KEY = 'door:notes';

export const readNotes = () => readValue(NOTES_KEY) ?? [];

export const useNotes = () => useStoredValue(NOTES_KEY, []);

export const without = scanIds => notes =>
  notes.filter(note => !scanIds.includes(note.scanId));

/** The guests as this phone knows them: one with a note has arrived, and carries that `note`. */
export function withNotes(guests, notes) {
  const noteOf = new Map(notes.map(note => [note.applicationId, note]));
  return guests.map(guest => {
    const note = !guest.checkedInAt && noteOf.get(guest.applicationId);
    return note ? {...guest, checkedInAt: note.scannedAt, note} : guest;
  });
}
