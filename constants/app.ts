export const APP = {
  name: 'Wingclock',
  tabs: 'Main',
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  done: 'Done',
  dismiss: 'Dismiss',
  retry: 'Try again',
  loading: 'Loading',
  toCalculator: 'Go to Calculator',
  unnamedOperator: 'your operator',
  setBy: (operator: string) => `Set by ${operator}`,
};

export const LAUNCH_FAILURES = {
  'in-use': {
    title: 'Already open in another tab',
    body: 'Your clock and history are safe there. Use that tab, or close it and try again.',
  },
  'newer-database': {
    title: 'This version is too old',
    body: 'Your records were saved by a newer Wingclock. Update the app to open them. Nothing has been changed.',
  },
  'cannot-open': {
    title: 'Storage could not be opened',
    body: 'Nothing has been deleted. Free some space, leave private browsing if you are in it, and try again.',
  },
  'no-data': {
    title: 'The holdover tables could not be loaded',
    body: 'Free some space on this device and try again. Until then, use your operator’s tables.',
  },
};

export const NOTICES = {
  saveFailed:
    'That change could not be saved, so what you see is what was stored before. Free some space and try again.',
  seedFailed: (season: string) =>
    `The new data could not be loaded. The previous figures (${season}) are still in use. Free some space and reopen the app.`,
  updateReady: 'An update is ready.',
  update: 'Reload',
};

export const NOT_FOUND = {
  title: 'Not found',
  body: 'This link leads to nothing in Wingclock.',
};

export const CRASH = {
  title: 'This screen could not be shown',
  body: 'A running clock and your history are stored, and come back when you try again.',
};
