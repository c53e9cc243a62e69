import {createObservable} from '../../utils/observable';
import {keepDeviceCopy, readDeviceValue} from '../storage/deviceStore';

// Smaller differences are the network's delay, not a wrong clock.
const NOISE_MS = 1500;

export const clockOffsetMs = createObservable(0);

export const toServerTime = deviceTimeMs => deviceTimeMs + clockOffsetMs.get();

/** The server's time in ms, from the last offset seen, so that it holds offline. */
export const serverNow = () => toServerTime(Date.now());

export function noteServerTime(header) {
  const offsetMs = Number(header) - Date.now();
  if (!header || !(Math.abs(offsetMs - clockOffsetMs.get()) > NOISE_MS)) return;
  clockOffsetMs.set(offsetMs);
  keepDeviceCopy('clockOffsetMs', offsetMs);
}

export async function restoreServerClock() {
  clockOffsetMs.set((await readDeviceValue('clockOffsetMs')) ?? 0);
}
