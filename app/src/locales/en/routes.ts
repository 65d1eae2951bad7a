export const routes = {
  title: 'Routes',
  route: 'Route',
  name: 'Route name',
  start: 'Start on this route',
  offline: 'Your routes are on this phone. Changes sync when you’re back online.',
  empty: {
    title: 'No routes yet',
    message: 'Open a session and choose “Save as route”. Then follow it, and race your best time.',
    action: 'Open History',
  },
  save: {
    action: 'Save as route',
    description: 'Follow it another day, and race this time.',
    joined: 'Where the track breaks, the route goes straight across.',
    done: 'Route saved',
    savedAs: 'Saved as a route',
    followed: 'Started on this route',
  },
  chooser: { title: 'Choose a route', more: 'Show more' },
  picker: {
    none: 'Follow a route',
    optional: 'Optional',
    clear: 'Go without a route',
    withBest: '{{distance}} · best {{time}}',
  },
  detail: {
    gone: 'This route was deleted',
    summary: '{{distance}} · {{day}}',
    rename: 'Rename route',
    delete: {
      title: 'Delete this route?',
      message: 'Your sessions on it stay in History. It goes from any chat that you shared it in.',
      confirm: 'Delete route',
      done: 'Route deleted',
    },
  },
  times: {
    best: { run: 'Best run', walk: 'Best walk', ride: 'Best ride' },
    summary: '{{tempo}} · {{day}}',
    slower: '+{{time}}',
    none: {
      title: 'No time on it yet',
      message: 'Follow it from start to finish to set a time to beat.',
    },
    incomplete:
      'Some of your sessions on this route aren’t on this phone yet. Connect to time them.',
  },
  shared: {
    title: 'Shared route',
    gone: 'This route is no longer shared',
    hidden: {
      title: 'Its ends are hidden',
      message: 'The parts near its start and finish are left out, for privacy.',
      joined:
        'The parts near its start and finish are left out, for privacy. Your copy goes straight across the gaps.',
    },
    saveCopy: 'Save a copy',
    saved: 'In your routes',
  },
  live: {
    left: '{{distance}} left',
    notReached: 'Not on it yet',
    offRoute: 'Off route',
    finished: 'Route finished',
    level: 'Level with best',
    ahead: '{{time}} ahead',
    behind: '{{time}} behind',
    seconds: '{{seconds}}\u00a0s',
  },
  cues: {
    offRoute: 'You are off the route.',
    notReached: 'You are not on the route yet.',
    onRoute: 'You are on the route.',
    finished: 'Route finished.',
    newBest: 'Route finished. That is your best time.',
  },
} as const;
