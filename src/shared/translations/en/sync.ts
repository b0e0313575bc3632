export const sync = {
  synced: 'Synced',
  connecting: 'Connecting…',
  offline: 'Offline',
  pending_one: '{{count, number}} pending',
  pending_other: '{{count, number}} pending',
  needsAttention_one: '{{count}} could not be sent. Tap to see why.',
  needsAttention_other: '{{count}} could not be sent. Tap to see why.',
  savedOnPhone: 'Saved on this phone',
  refreshFailed: 'Could not update. Check your signal and try again.',
  kind: {
    checkIn: 'Shift start',
    checkOut: 'Shift end',
    incident: 'Damage report',
    photo: 'Photo',
    jobChange: 'Job status',
    stopChange: 'Stop status',
    mileage: 'Mileage',
    tipAcknowledgement: 'Tip read',
    deletionRequest: 'Data deletion request',
  },
  photoKind: {
    shift_check_in: 'Check-in photo',
    incident: 'Damage photo',
    proof: 'Delivery photo',
  },
  conflict: {
    shiftKept: 'Your shift and its photos are kept for dispatch.',
    dispatchVersionApplies: 'The app now shows what dispatch has on record.',
  },
  uploads: {
    title: 'Uploads',
    lastSync: 'Last sync: {{time}}',
    sendNow: 'Send now',
    offline: 'No connection. Sending starts by itself when the signal is back.',
    emptyTitle: 'Everything is sent',
    emptyMessage: 'Nothing is waiting on this phone.',
    sending: 'Sending',
    addingLocation: 'Adding location',
    waitingForSignal: 'Waiting for signal',
    waitingToRetry: 'Will try again',
    waitingForItem: 'Goes after: {{name}}',
    waitingInLine: 'Waiting its turn',
    nextTry: 'Next try at {{time}}',
    lastError: 'Last try: {{reason}}',
    notSent: 'Not sent: {{reason}}',
    discardTitle: 'Discard this for good?',
    discardMessage:
      'Dispatch will never get it, or any photo that belongs to it. This cannot be undone.',
    discardConfirm: 'Discard for good',
  },
  firstSync: {
    loading: 'Loading your vans and jobs…',
    failedTitle: 'Your data could not be loaded',
    failedMessage:
      'The app needs a signal once after you sign in. Check your signal and try again.',
  },
  loadFailure: {
    sessions_unreadable: {
      title: 'Your login could not be read',
      message:
        'Nothing has been deleted. Try again, or sign in again if you have a signal.',
      action: 'Sign in again',
    },
    store_unreadable: {
      title: 'Your saved work could not be opened',
      message: 'Nothing has been deleted. Try again, or restart the phone.',
      action: 'Sign out',
    },
    store_corrupt: {
      title: 'Some saved data is damaged',
      message:
        'You can continue with the rest. The damaged part stays on this phone and is not sent, so please tell your dispatcher.',
      action: 'Continue with the rest',
    },
    store_newer: {
      title: 'Please update the app',
      message:
        'Your work was saved by a newer version of Vanround. It is safe, and opens after the update.',
      action: 'Sign out',
    },
  },
};
