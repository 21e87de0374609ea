import { i18n } from '@/i18n/i18n'
import { defineFixtures, noop } from '@/lib/fixtures'

import { CodeView } from './CodeView'

const props = {
  phone: '+8613800138000',
  code: '',
  resendWaitSeconds: 42,
  onChangeCode: noop,
  onResend: noop,
  onRetry: noop,
  onBack: noop,
}

// A getter reads each message after the gallery has set the language.
export const fixtures = defineFixtures(CodeView, {
  typing: { ...props, code: '482' },
  verifying: { ...props, code: '482913', pendingRequest: 'verify' },
  wrong: {
    ...props,
    failure: {
      kind: 'input',
      get message(): string {
        return i18n.t('signIn:wrongCode', { count: 3 })
      },
    },
  },
  locked: {
    ...props,
    failure: {
      kind: 'locked',
      get message(): string {
        return i18n.t('signIn:errors.codeLocked')
      },
    },
  },
  expired: {
    ...props,
    resendWaitSeconds: 0,
    failure: {
      kind: 'input',
      get message(): string {
        return i18n.t('signIn:errors.codeExpired')
      },
    },
  },
  timeout: {
    ...props,
    code: '482913',
    failure: {
      kind: 'retryable',
      get message(): string {
        return i18n.t('app:errors.timeout')
      },
    },
  },
})
