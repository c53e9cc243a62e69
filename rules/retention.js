// How long the server keeps what it purges.
export const PAYMENT_YEARS = 5;
export const NOTIFICATION_DAYS = 180;
export const STORED_REPLY_DAYS = 7;
export const MESSAGE_DAYS = 365;
export const DOOR_LOG_DAYS = 365;
export const RESOLVED_REPORT_DAYS = 3 * 365;
