import { showToast } from '@/components/ui/toast-store'
import * as english from '@/i18n/en'
import { i18n } from '@/i18n/i18n'
import type { Resources } from '@/i18n/translation'

import { ApiError } from './api-error'

const namespaces = Object.keys(english)

/**
 * Returns the user's words for `error`: the string `errors.<code>` of `preferredNamespace`, or of
 * the first other namespace that defines it. The string may use the problem's fields.
 */
export function getErrorMessage(
  error: unknown,
  preferredNamespace: keyof Resources = 'app',
): string {
  const defaultValue = i18n.t('app:errors.unknown')
  if (!(error instanceof ApiError)) return defaultValue
  const keys = [preferredNamespace, 'app', ...namespaces].map(
    (namespace) => `${namespace}:errors.${error.code}`,
  )
  return i18n.t(keys, { defaultValue, replace: error.problem })
}

export function showErrorToast(error: unknown, preferredNamespace?: keyof Resources): void {
  showToast({ message: getErrorMessage(error, preferredNamespace) })
}
