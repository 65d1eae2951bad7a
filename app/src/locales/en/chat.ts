export const chat = {
  empty: { title: 'No messages yet', message: 'Say hello, or share a route for the next outing.' },
  beginning: 'This is the start of the chat',
  showOlder: 'Show earlier messages',
  unread: 'New messages',
  unreadCount_one: '{{count}} unread message',
  unreadCount_other: '{{count}} unread messages',
  toLatest: 'Go to the latest message',
  me: 'You',
  deletedUser: 'Deleted user',
  routeDeleted: 'This route was deleted',
  routeOf: 'Route · {{distance}}',
  status: {
    offline: 'Offline. Messages will send later.',
    reconnecting: 'Reconnecting…',
    sending: 'Sending…',
    waiting: 'Waiting to send',
    failed: 'Not sent. {{reason}}',
  },
  composer: {
    label: 'Message',
    send: 'Send',
    attach: 'Share a route',
    detach: 'Remove the route',
    left_one: '{{count}} character left',
    left_other: '{{count}} characters left',
    over_one: '{{count}} character over the limit of {{limit, number}}',
    over_other: '{{count, number}} characters over the limit of {{limit, number}}',
  },
  share: {
    extent: 'How much to share',
    endsHidden: 'Ends hidden',
    whole: 'Whole route',
    about: {
      endsHidden:
        'The group gets the blue line only. At least 200 m around the start and finish stays private.',
      noPreview:
        'The preview needs a connection. At least 200 m around the start and finish will stay private.',
      allHidden:
        'This route stays so near its start and finish that nothing would be left. It can only be shared whole.',
      whole: 'Everyone in this group, now or later, will see exactly where it starts and finishes.',
    },
    attach: 'Attach route',
  },
  menu: {
    label: 'Message options',
    openRoute: 'Open route',
    copy: 'Copy text',
    copied: 'Copied',
    report: 'Report message',
  },
  discard: { title: 'Delete this message?', message: 'It hasn’t been sent yet, and won’t be.' },
} as const;
