import {text} from './fields.js';
import {HOUR_MS, toMs} from './koreaTime.js';

export const messageText = text(1, 1000);

export const OPEN_AFTER_END_MS = 48 * HOUR_MS;

/** Faster than anyone types, even in one-syllable bursts. */
export const MESSAGE_BURST = {max: 20, windowMs: 10_000};

export const isReadOnly = ({endsAt, eventCancelled}, now) =>
  eventCancelled || toMs(now) >= toMs(endsAt) + OPEN_AFTER_END_MS;
