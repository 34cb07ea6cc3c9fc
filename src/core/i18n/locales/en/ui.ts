export const ui = {
  loading: 'Loading',
  loadFailed: 'This didn’t load',
  openSettings: 'Open Settings',
  optional: 'optional',
  date: 'Date',
  time: 'Time',
  chooseDate: 'Choose a date',
  useDate: 'Use this date',
  clearField: 'Clear {{label}}',
  discardChanges: {
    title: 'Discard your changes?',
    message: 'What you entered won’t be saved.',
    keepEditing: 'Keep editing',
  },
  tabs: { dogs: 'Dogs', calendar: 'Calendar', nearbyHelp: 'Nearby Help', settings: 'Settings' },
  crash: {
    title: 'Something went wrong',
    message: 'Everything you saved is still here.',
    goHome: 'Back to your dogs',
  },
  notFound: { title: 'This link leads nowhere', message: 'It may be incomplete or out of date.' },
} as const;
