export const account = {
  title: 'Account',
  settings: 'Settings',
  tips: {
    title: 'Tips',
    source: 'From your dispatcher',
    unreadCount_one: '{{count}} unread',
    unreadCount_other: '{{count}} unread',
    unread: 'Unread',
    showAll: 'Show all tips',
    emptyTitle: 'No tips yet',
    emptyMessage: 'Tips from your dispatcher appear here.',
    detailTitle: 'Tip',
    acknowledge: 'Got it',
    acknowledged: 'You confirmed this tip on {{time}}',
    goneTitle: 'This tip is no longer available',
    goneMessage: 'Your other tips are under Account.',
  },
  notifications: {
    title: 'Notifications',
    subtitle: 'Jobs, shifts and tips',
    blocked: 'Off in the phone’s settings',
    blockedMessage:
      'Notifications are off for Vanround in the phone’s settings. You get none until you allow them there.',
    unavailable: 'Not set up by your fleet',
    unavailableMessage:
      'This app gets no notifications. While it is open, it checks for new jobs and tips every minute.',
    offline: 'No connection. Changes apply when the signal is back.',
    type: {
      job: { title: 'Jobs', description: 'New, changed or cancelled' },
      shift: { title: 'Shifts', description: 'Changes by dispatch' },
      tip: { title: 'Tips', description: 'New scorecard tips' },
    },
  },
  deletion: {
    request: 'Request data deletion',
    confirmTitle: 'Ask to delete your data?',
    confirmMessage:
      '{{fleet}} gets your request and handles it. Once your data is deleted, you can no longer sign in.',
    confirm: 'Send request',
    sentTitle: 'Deletion requested',
    sentMessage: 'Your fleet has your request of {{date}} and will handle it.',
    savedTitle: 'Deletion request saved',
    savedMessage: 'It goes to your fleet as soon as there is a signal.',
  },
  signOut: {
    title: 'Sign out of this phone?',
    message: 'You need a signal to sign in again.',
    unsent_one:
      '{{count, number}} item is not sent yet. It stays on this phone, hidden from other drivers, and is sent under your name when there is a signal.',
    unsent_other:
      '{{count, number}} items are not sent yet. They stay on this phone, hidden from other drivers, and are sent under your name when there is a signal.',
    parked:
      'Some items could not be sent and will not go by themselves. Check Uploads first.',
    unsubmittedReport:
      'Your damage report is not submitted. It stays on this phone, and dispatch does not get it.',
    allSent: 'Everything you submitted has been sent.',
  },
};
