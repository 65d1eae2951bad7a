export const home = {
  start: 'Start a session',
  offline: 'Recording still works. Sessions sync when you’re back online.',
  running: {
    recording: 'Recording now',
    paused: 'Session paused',
    finished: 'Finished, not saved yet',
  },
  week: {
    title: 'Your week',
    sinceMonday: 'Since Monday',
    last: 'Last week you covered {{distance}}',
  },
  recent: {
    title: 'Recent sessions',
    none: 'No sessions yet – tap Start',
    noneMessage: 'Runs, walks and rides show here.',
  },
} as const;
