import type { TFunction } from 'i18next'

import type { Account } from '@/api/generated'
import { getDomain } from '@/lib/mail-address'

import { findPresetByDomain } from './provider-presets'

/** Names an account after its provider, or else its domain: "Harbour" for harbour.example. */
export function getAccountName(t: TFunction<'accounts'>, account: Account): string {
  if (account.kind === 'home') return t('homeName')
  const domain = getDomain(account.address)
  const preset = findPresetByDomain(domain)
  if (preset) return t(`providers.${preset.id}.name`)
  const label = domain.replace(/^e?mail\.(?=.+\.)/, '').split('.')[0] ?? domain
  return label.charAt(0).toUpperCase() + label.slice(1)
}

/** Returns up to `count` accounts for the header, in their usual order, including the selected one. */
export function listShortcutAccounts(
  accounts: Account[],
  selectedId: string | undefined,
  count: number,
): Account[] {
  const lateSelection = accounts.slice(count).filter(({ id }) => id === selectedId)
  return [...accounts.slice(0, count - lateSelection.length), ...lateSelection]
}

/**
 * Returns the account whose state the Inbox reports. A refused password needs the user, so it is
 * reported whichever account is selected; the other states only for mail that is in view.
 */
export function findReportedAccount(
  accounts: Account[],
  selectedId: string | undefined,
): Account | undefined {
  const visible = accounts.filter(({ id }) => selectedId === undefined || id === selectedId)
  return (
    [...visible, ...accounts].find(({ status }) => status === 'authFailed') ??
    visible.find(({ status }) => status === 'unreachable') ??
    visible.find(({ importProgress }) => importProgress)
  )
}
