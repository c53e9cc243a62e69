import {oneOf, text} from './fields.js';

export const REPORT_REASONS = ['abuse', 'sexual', 'spam', 'fraud', 'other'];
export const reportReason = oneOf(REPORT_REASONS);
export const reportTargetType = oneOf(['user', 'message', 'review', 'event']);
export const reportStatus = oneOf(['open', 'actioned', 'dismissed']);
export const reportDetail = text(0, 1000);

/** How many different people's open reports hide a target from everyone. */
export const REPORTS_TO_HIDE = 3;
