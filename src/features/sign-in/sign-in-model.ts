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

function findDigitRuns(text: string): string[] {
  return text.normalize('NFKC').match(/\d+/g) ?? []
}

/**
 * Returns the code in the field's new `text`. A complete code that was pasted or autofilled replaces
 * `previousCode`, also when it is inside a text message with other numbers.
 */
export function extractCode(text: string, previousCode: string): string {
  const insertedText = text.startsWith(previousCode) ? text.slice(previousCode.length) : text
  const completeCode = findDigitRuns(insertedText).find(({ length }) => length === CODE_LENGTH)
  return completeCode ?? findDigitRuns(text).join('').slice(0, CODE_LENGTH)
}
