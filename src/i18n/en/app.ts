export const app = {
  errors: {
    unknown: 'Something went wrong. Please try again.',
    unreachable: 'Can’t reach Dialpost. Check your connection.',
    timeout: 'Dialpost is taking too long to answer.',
    notFound: 'This is no longer available.',
    tooManyRequests: 'That was too many requests. Wait a moment and try again.',
  },
  changeRefused: 'Your change wasn’t saved. {{reason}}',
  recovery: {
    title: 'This screen stopped working',
    message: 'Your mail, files and notes are safe.',
    action: 'Reopen Dialpost',
  },
  notFound: {
    title: 'This link leads nowhere',
    message: 'It may be incomplete, or need a newer version of Dialpost.',
    action: 'Go to Inbox',
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message: 'Your mail, files and notes stay in your account, and are removed from this device.',
    unsentTitle: 'Sign out and lose unsent work?',
    unsentMessage_one: '1 item exists only on this device. Signing out deletes it for good.',
    unsentMessage_other:
      '{{count}} items exist only on this device. Signing out deletes them for good.',
  },
} as const
