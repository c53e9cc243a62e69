export default {
  title: 'Notifications',
  channel: 'Event news',
  unread: 'Unread',
  periods: {today: 'Today', week: 'Last 7 days', earlier: 'Earlier'},
  amount: 'Refund: {{amount}}',
  reason: 'Reason: {{reason}}',
  kinds: {
    approved: 'You are approved',
    rejected: 'Your application was not accepted',
    refund: 'Your refund has been sent',
    reminder: 'Your event starts soon',
    event_cancelled: 'The event was cancelled',
    event_changed: 'The time or place has changed',
    seat_open: 'A seat has opened',
    message: 'New messages',
    new_application: 'New application',
    report_resolved: 'Your report has been reviewed',
  },
  delete: {
    title_one: 'Delete this notification?',
    title_other: 'Delete {{count}} notifications?',
    text: 'This cannot be undone.',
  },
  empty: {
    title: 'No notifications',
    hint: 'Answers to your applications, refunds and new messages appear here.',
  },
};
