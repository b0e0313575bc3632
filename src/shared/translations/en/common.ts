export const common = {
  appName: 'Vanround',
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  discard: 'Discard',
  done: 'Done',
  loading: 'Loading…',
  next: 'Next',
  ok: 'OK',
  refresh: 'Refresh',
  tryAgain: 'Try again',
  openSettings: 'Open settings',
  language: 'Language',
  phoneLanguage: 'Same as the phone',
  callDispatch: 'Call dispatch',
  callFailed: 'This phone cannot call. Dial {{phoneNumber}} on another phone.',
  saveFailed:
    'Not saved. The phone’s storage may be full. Free some space and try again.',
  noteLength: '{{length, number}} of {{max, number}} characters',
  noteTooLong:
    'Too long: {{length, number}} of {{max, number}} characters. Please shorten it.',
  draft: { keep: 'Keep for later', stay: 'Stay here' },
  crash: {
    title: 'Something went wrong',
    message: 'Everything you saved is safe and will still be sent.',
    action: 'Back to Home',
  },
};
