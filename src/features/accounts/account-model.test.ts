import { sampleAccount } from '@/features/mail/sample-mails'

import { findReportedAccount, listShortcutAccounts } from './account-model'
import { refusedAccount, sampleAccounts, unreachableAccount } from './sample-accounts'

it('keeps the selected account among the shortcuts', () => {
  const shortcuts = listShortcutAccounts(sampleAccounts, refusedAccount.id, 2)

  expect(shortcuts).toEqual([sampleAccount, refusedAccount])
})

it('reports a refused password while another account is selected', () => {
  expect(findReportedAccount(sampleAccounts, sampleAccount.id)).toBe(refusedAccount)
})

it('does not report an unreachable account whose mail is not in view', () => {
  expect(findReportedAccount([sampleAccount, unreachableAccount], sampleAccount.id)).toBeUndefined()
})
