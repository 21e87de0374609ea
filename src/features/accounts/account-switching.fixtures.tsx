import type { ReactElement } from 'react'

import type { Account } from '@/api/generated'
import { inboxProps } from '@/features/inbox/inbox.fixtures'
import { InboxView } from '@/features/inbox/InboxView'
import { sampleAccount } from '@/features/mail/sample-mails'
import { defineFixtures, noop } from '@/lib/fixtures'

import { AccountLabel } from './AccountLabel'
import { AccountPickerView } from './AccountPickerView'
import { AccountStatusBanner } from './AccountStatusBanner'
import { AccountSwitcher } from './AccountSwitcher'
import { refusedAccount, sampleAccounts, unreachableAccount, workAccount } from './sample-accounts'

interface SwitchingInboxProps {
  accounts: Account[]
  account: Account
  isPickerOpen?: boolean
}

function SwitchingInbox({ accounts, account, isPickerOpen }: SwitchingInboxProps): ReactElement {
  const selection = { accounts, selectedId: account.id, onSelect: noop, onAdd: noop }
  return (
    <>
      <InboxView
        {...inboxProps}
        accountLabel={<AccountLabel address={account.address} onPress={noop} />}
        accountSwitcher={<AccountSwitcher {...selection} />}
        banner={<AccountStatusBanner account={account} onReenter={noop} onRetry={noop} />}
      />
      <AccountPickerView
        {...selection}
        isOpen={!!isPickerOpen}
        onClose={noop}
        onManage={noop}
        onReenter={noop}
        onSelectAll={noop}
      />
    </>
  )
}

const importingAccount = {
  ...workAccount,
  importProgress: { importedCount: 3200, totalCount: 10_480 },
}

export const fixtures = defineFixtures(
  SwitchingInbox,
  {
    oneAccount: { accounts: [sampleAccount], account: sampleAccount },
    picker: { accounts: sampleAccounts, account: sampleAccount, isPickerOpen: true },
    importing: { accounts: sampleAccounts, account: importingAccount },
    passwordRefused: { accounts: sampleAccounts, account: refusedAccount },
    unreachable: { accounts: [...sampleAccounts, unreachableAccount], account: unreachableAccount },
  },
  { tab: 'mail' },
)
