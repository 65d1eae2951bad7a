export const record = {
  picker: {
    title: 'Start a session',
    activity: 'Activity',
    last: { run: 'Your last run', walk: 'Your last walk', ride: 'Your last ride' },
    start: { run: 'Start run', walk: 'Start walk', ride: 'Start ride' },
    offline: 'Recording works without a connection. The session syncs when you’re back online.',
    failed: {
      title: 'Recording couldn’t start',
      message: 'Check that location is on and that your phone has free space, then try again.',
    },
  },
  access: {
    openSettings: 'Open Settings',
    checkAgain: 'Check again',
    unasked:
      'When you start, your phone will ask to share its location. Wayfellow needs it to draw your route and measure your distance.',
    denied: {
      title: 'Location access is off',
      message:
        'Wayfellow needs your location to draw your route and measure your distance. Allow it in Settings, then come back.',
    },
    approximate: {
      title: 'Precise location is off',
      message:
        'An approximate location can be several streets out, which is too rough to measure a route. Turn on precise location for Wayfellow in Settings.',
    },
    switchedOff: {
      title: 'Location is switched off',
      message:
        'No app on this phone can use GPS right now. Switch location on in your phone’s settings, then come back.',
    },
    whileInUse: {
      title: 'Recording pauses when the screen is off',
      message: 'To be sure of the whole route, allow location all the time, or keep the screen on.',
    },
  },
  background: {
    title: 'Record from your pocket',
    message:
      'Between Start and Finish, Wayfellow uses your location in the background to record your route with the screen off.',
    howTo: 'When your phone asks, allow it all the time.',
    allow: 'Allow background location',
    notNow: 'Not now',
  },
  notification: {
    title: { run: 'Recording your run', walk: 'Recording your walk', ride: 'Recording your ride' },
    body: 'Open Wayfellow to pause or finish.',
  },
  live: {
    recording: 'Recording',
    paused: 'Paused',
    pause: 'Pause',
    resume: 'Resume',
    finish: 'Finish',
    hold: 'Press and hold',
    signal: { searching: 'Finding GPS', weak: 'Weak GPS', good: 'Good GPS' },
    storageFull: {
      title: 'Your phone is out of space',
      message: 'Free some space before you close Wayfellow, or the newest part will be lost.',
    },
  },
  summary: {
    title: 'Summary',
    titleField: 'Title',
    saved: 'Session saved',
    timeLimit: {
      title: 'Stopped after {{hours}} hours',
      message: 'A session can’t be longer. Everything up to then is here.',
    },
    tooShort: {
      title: 'Too short to save',
      message: 'A session needs at least {{seconds}} seconds and {{distance}}.',
    },
    leave: {
      title: 'Leave without saving?',
      message: 'The session will wait for you on Home, but the title that you typed won’t.',
      confirm: 'Leave',
    },
    discard: {
      title: 'Discard this session?',
      message: 'Its route and figures will be gone for good.',
      confirm: 'Discard session',
    },
  },
} as const;
