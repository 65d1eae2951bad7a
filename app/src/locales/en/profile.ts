export const profile = {
  title: 'Profile',
  allTime: 'All time',
  synced: 'Everything is synced',
  unsynced_one: '{{count}} change waiting to sync',
  unsynced_other: '{{count}} changes waiting to sync',
  signOut: {
    action: 'Sign out',
    anyway: 'Sign out anyway',
    title: 'Sign out?',
    message: 'You’ll need a new code to sign in again.',
    unsynced_one:
      '{{count}} change hasn’t synced yet. It stays on this phone only, until you sign in here again.',
    unsynced_other:
      '{{count}} changes haven’t synced yet. They stay on this phone only, until you sign in here again.',
    recording: 'Your session isn’t saved. It stops recording, and waits here until you’re back.',
  },
} as const;
