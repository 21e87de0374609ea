import { ApiError, isTransientError } from '@/api/api-error'
import { getErrorMessage } from '@/api/error-message'
import { i18n } from '@/i18n/i18n'
import { formatPhoneNumber, parsePhoneNumber } from '@/lib/phone-number'

export const CODE_LENGTH = 6

/**
 * `input` belongs beside the field, `retryable` offers the same request again, `locked` disables
 * the code field, and `refused` only explains.
 */
export interface SignInFailure {
  kind: 'input' | 'retryable' | 'locked' | 'refused'
  message: string
}

const failureKindsByCode: Record<string, SignInFailure['kind']> = {
  invalidPhone: 'input',
  invalidCode: 'input',
  codeExpired: 'input',
  codeLocked: 'locked',
  signInLocked: 'locked',
  resendTooSoon: 'refused',
  tooManyCodes: 'refused',
}

export function describeFailure(error: unknown): SignInFailure {
  const message = getErrorMessage(error, 'signIn')
  if (!(error instanceof ApiError)) return { kind: 'retryable', message }
  if (error.code === 'wrongCode') {
    const count = error.attemptsLeft ?? 0
    return { kind: 'input', message: i18n.t('signIn:wrongCode', { count }) }
  }
  const kind = failureKindsByCode[error.code] ?? (isTransientError(error) ? 'retryable' : 'refused')
  return { kind, message }
}

/** Groups the digits of a complete number. Other text stays as typed, so that the caret stays too. */
export function formatPhoneInput(text: string): string {
  const phone = parsePhoneNumber(text)
  return phone ? formatPhoneNumber(phone) : text
}

/** Returns the code in typed digits, or in a pasted text message that has other numbers too. */
export function extractCode(text: string): string {
  const digitRuns: string[] = text.normalize('NFKC').match(/\d+/g) ?? []
  const completeCode = digitRuns.find((digits) => digits.length === CODE_LENGTH)
  return completeCode ?? digitRuns.join('').slice(0, CODE_LENGTH)
}
