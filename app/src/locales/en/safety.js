export default {
  target: {
    user: '{{name}}',
    message: 'Message by {{name}}',
    review: 'Review by {{name}}',
    event: '{{name}}',
  },
  reason: {
    abuse: 'Abuse or harassment',
    sexual: 'Sexual content',
    spam: 'Spam',
    fraud: 'Fraud',
    other: 'Other',
  },
  status: {
    open: 'Under review',
    actioned: 'Action taken',
    dismissed: 'No violation',
  },
  report: {
    action: 'Report',
    actionName: 'Report {{name}}',
    title: {
      user: 'Report user',
      message: 'Report message',
      review: 'Report review',
      event: 'Report event',
    },
    reason: 'Reason',
    detail: 'Details (optional)',
    note: 'They are not told who reported them. Follow the outcome in Me > My reports.',
    send: 'Send report',
    done: 'Report sent',
  },
  block: {
    action: 'Block',
    title: 'Block {{name}}?',
    text: 'You will no longer see their messages or reviews, or get notifications from them. They are not told. A host’s messages in their own event’s chat stay visible.\n\nIf they apply to an event that you are approved for, its managers see that a guest has blocked them, but not who.',
    actionName: 'Block {{name}}',
    done: '{{name}} is blocked',
  },
  blocks: {
    title: 'Blocked users',
    release: 'Unblock',
    releaseName: 'Unblock {{name}}',
    released: '{{name}} is unblocked',
    empty: 'Nobody is blocked',
    emptyHint: 'You can block someone from a message or a chat’s member list.',
  },
  reports: {
    title: 'My reports',
    empty: 'No reports',
    emptyHint: 'When you report something, you can follow it here.',
  },
  nudge: {
    title: 'Send this as it is?',
    text: 'Some of these words may hurt. Abuse can be reported, and can get an account suspended.',
    edit: 'Edit',
    send: 'Send anyway',
  },
  errors: {
    too_many_reports:
      'You can make {{limit}} reports in 24 hours. If it is urgent, use Me > Contact us.',
    too_many_open_reports:
      'You have {{limit}} reports on events and reviews under review. You can report again once one is decided.',
    own_target: 'You cannot report or block yourself or what you wrote.',
  },
};
