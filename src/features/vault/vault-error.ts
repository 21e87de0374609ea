import { getErrorMessage } from '@/api/error-message'
import { i18n } from '@/i18n/i18n'

type VaultErrorCode =
  | 'fileDamaged'
  | 'newerFormat'
  | 'copyMismatch'
  | 'interrupted'
  | 'sourceDeleted'
  | 'vaultGone'
  | 'pinChangeUnconfirmed'

/** A failure that the device detects. `code` selects the user's words. */
export class VaultError extends Error {
  constructor(
    readonly code: VaultErrorCode,
    detail: string,
  ) {
    super(`${code}: ${detail}`)
    this.name = 'VaultError'
  }
}

export function getVaultErrorMessage(error: unknown): string {
  return error instanceof VaultError
    ? i18n.t(`vault:errors.${error.code}`)
    : getErrorMessage(error, 'vault')
}
