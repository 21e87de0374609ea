import { i18n } from '@/i18n/i18n'
import { defineFixtures, noop } from '@/lib/fixtures'

import { SignInView } from './SignInView'

const empty = {
  phoneText: '',
  hasSessionExpired: false,
  isSubmitting: false,
  onChangePhone: noop,
  onSubmit: noop,
}
const typed = { ...empty, phoneText: '138 0013 8000', homeAddress: '13800138000@dialpost.example' }

// A getter reads each message after the gallery has set the language.
export const fixtures = defineFixtures(SignInView, {
  empty,
  typed,
  slow: { ...typed, isSubmitting: true },
  invalid: {
    ...empty,
    phoneText: '138 0013',
    failure: {
      kind: 'input',
      get message(): string {
        return i18n.t('signIn:errors.invalidPhone')
      },
    },
  },
  unreachable: {
    ...typed,
    failure: {
      kind: 'retryable',
      get message(): string {
        return i18n.t('app:errors.unreachable')
      },
    },
  },
  refused: {
    ...typed,
    failure: {
      kind: 'refused',
      get message(): string {
        return i18n.t('signIn:errors.tooManyCodes')
      },
    },
  },
  expired: { ...empty, hasSessionExpired: true },
})
