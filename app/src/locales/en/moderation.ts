export const moderation = {
  unnamed: 'Unnamed mover',
  report: {
    title: { message: 'Report message', user: 'Report {{name}}', group: 'Report {{name}}' },
    about: {
      message: 'Our team will read it. {{name}} won’t be told who reported it.',
      user: 'Our team will look into it. They won’t be told who reported them.',
      group: 'Our team will look into it. Its admins won’t be told who reported it.',
    },
    group: 'Report group',
    label: 'What’s wrong?',
    send: 'Send report',
    thanks: 'Thanks. We’ll look into it.',
    queued: 'Your report will be sent when you’re back online.',
  },
  block: {
    action: 'Block {{name}}',
    undo: 'Unblock {{name}}',
    question: 'Block {{name}}?',
    consequence:
      'You won’t see their messages in any group, and they won’t be told. You can unblock them from your profile.',
    confirm: 'Block',
    done: '{{name}} is blocked',
    undone: '{{name}} is unblocked',
  },
  blocked: {
    title: 'Blocked users',
    about: 'You don’t see these people’s messages. They can still see yours.',
    offline: 'Unblocking needs a connection.',
    unblock: 'Unblock',
    emptyTitle: 'Nobody is blocked',
    emptyMessage: 'To block someone, press and hold one of their messages.',
  },
} as const;
