import {MAX_SCANS_PER_SUBMIT} from '../../../../rules/scan.js';
import {request} from '../../services/signIn/session';
import {updateValue} from '../../services/storage/userStore';
import {deviceId} from './deviceId';
import {confirmCheckIns} from './knownCheckIns';
import {dropAnswered, markAsSent, readUnsentScans} from './unsentScans';

/** The scans that the server would not record. They stay until staff dismiss them. */
export const CONFLICTS_KEY = 'door:conflicts';

// Undos go first, since each frees a ticket that a scan of a later batch may use.
function batchesOf(scans) {
  const batches = [];
  for (const scan of scans.sort((a, b) => !a.undoneAt - !b.undoneAt)) {
    const open = batches.find(
      batch =>
        batch[0].eventId === scan.eventId &&
        batch.length < MAX_SCANS_PER_SUBMIT,
    );
    if (open) open.push(scan);
    else batches.push([scan]);
  }
  return batches;
}

async function send(eventId, batch) {
  const scans = batch.map(
    ({eventId: _, eventTitle, submitByMs, neverSent, ...scan}) => scan,
  );
  try {
    return await request({
      method: 'POST',
      url: `/host/events/${eventId}/scans`,
      data: {scans, deviceId: deviceId()},
    });
  } catch (error) {
    if (error.code !== 'not_found') throw error;
    // The person has moved to another business, so no retry could succeed.
    const conflicts = scans.map(scan => ({...scan, code: 'former_business'}));
    return {recorded: [], checkIns: [], conflicts};
  }
}

async function submitBatch(batch) {
  const [{eventId}] = batch;
  const answer = await send(eventId, batch);
  const sentIds = new Set(batch.map(scan => scan.scanId));
  // The scans go last, so that a crash in between repeats one and loses nothing.
  // Memory takes all three even if the disk is full.
  await Promise.allSettled([
    confirmCheckIns(eventId, answer.checkIns),
    updateValue(CONFLICTS_KEY, (earlier = []) => [
      ...earlier.filter(conflict => !sentIds.has(conflict.scanId)),
      ...answer.conflicts,
    ]),
    dropAnswered(batch),
  ]);
  return answer;
}

/** Resolves {recorded, conflicted, error}. The scans of a batch that failed are kept. */
export async function submitScans() {
  const outcome = {recorded: 0, conflicted: 0};
  const scans = readUnsentScans();
  await Promise.allSettled([markAsSent(scans)]);
  for (const batch of batchesOf(scans)) {
    try {
      const {recorded, conflicts} = await submitBatch(batch);
      outcome.recorded += recorded.length;
      outcome.conflicted += conflicts.length;
    } catch (error) {
      outcome.error = error;
    }
  }
  return outcome;
}
