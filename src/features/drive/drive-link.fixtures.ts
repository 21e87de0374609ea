import { defineFixtures, getPastTime, noop } from '@/lib/fixtures'

import { FileLinkView } from './FileLinkView'

const props = {
  fileName: 'Launch plan.pdf',
  onShare: noop,
  onCopy: noop,
  onRevoke: noop,
  onRetry: noop,
  onClose: noop,
}

export const fixtures = defineFixtures(FileLinkView, {
  ready: {
    ...props,
    link: {
      url: 'https://dialpost.example/s/Qm7xk2VbN4tLr9WcHy3ZpA',
      expiresAt: getPastTime({ days: -7 }),
    },
  },
  loading: props,
  error: { ...props, errorMessage: 'Can’t reach Dialpost. Check your connection.' },
})
