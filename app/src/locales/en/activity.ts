export const activity = {
  type: { run: 'Run', walk: 'Walk', ride: 'Ride' },
  untitled: {
    run: {
      morning: 'Morning run',
      afternoon: 'Afternoon run',
      evening: 'Evening run',
      night: 'Night run',
    },
    walk: {
      morning: 'Morning walk',
      afternoon: 'Afternoon walk',
      evening: 'Evening walk',
      night: 'Night walk',
    },
    ride: {
      morning: 'Morning ride',
      afternoon: 'Afternoon ride',
      evening: 'Evening ride',
      night: 'Night ride',
    },
  },
  figure: {
    distance: 'Distance',
    duration: 'Duration',
    movingTime: 'Moving time',
    current: { pace: 'Current pace', speed: 'Current speed' },
    average: { pace: 'Average pace', speed: 'Average speed' },
    averageInShort: { pace: 'Avg pace', speed: 'Avg speed' },
    calories: 'Calories (estimate)',
    estimate: 'Estimate',
    climb: 'Climb',
  },
  unranked: {
    title: 'Not ranked',
    tag: 'Too fast to rank',
    tooFastOnFoot:
      'A kilometre of this was faster than anyone can run. It stays in History, but counts for no leaderboard, challenge, event or record.',
    tooFastRide:
      'This was faster on average than anyone can ride. It stays in History, but counts for no leaderboard, challenge, event or record.',
  },
  sync: { waiting: 'Awaiting sync', failed: 'Sync failed' },
} as const;
