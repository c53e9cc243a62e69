import {oneOf, text} from './fields.js';

export const REPORT_REASONS = ['abuse', 'sexual', 'spam', 'fraud', 'other'];
export const reportReason = oneOf(REPORT_REASONS);
export const reportTargetType = oneOf(['user', 'message', 'review', 'event']);
export const reportStatus = oneOf(['open', 'actioned', 'dismissed']);
export const reportDetail = text(0, 1000);

/** How many different people's open reports hide a target from everyone. */
export const REPORTS_TO_HIDE = 3;

/** What one person may file, so that a few accounts cannot hide the catalogue. */
export const MAX_REPORTS_A_DAY = 30;
export const MAX_OPEN_PUBLIC_REPORTS = 5;
export const PUBLIC_TARGETS = ['event', 'review'];

/** How many of a reported person's messages the report keeps. */
export const EVIDENCE_MESSAGES = 20;
