import {text} from './fields.js';
import {HOUR_MS, toMs} from './koreaTime.js';

export const messageText = text(1, 1000);

export const OPEN_AFTER_END_MS = 48 * HOUR_MS;

export const isReadOnly = ({endsAt}, now) =>
  toMs(now) >= toMs(endsAt) + OPEN_AFTER_END_MS;
