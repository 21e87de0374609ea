import { router } from 'expo-router'
import { type ReactNode, useState } from 'react'

import { type Account, syncAccount } from '@/api/generated'
import { ALL_INBOXES, selectAccount, useAccountSelection } from '@/features/inbox/account-selection'

import { openAddAccount, openConnection, retryAccount } from './account-actions'
import { findReportedAccount } from './account-model'
import { AccountLabel } from './AccountLabel'
import { AccountPickerView } from './AccountPickerView'
import { AccountStatusBanner } from './AccountStatusBanner'
import { AccountSwitcher } from './AccountSwitcher'

interface AccountSlots {
  accountLabel: ReactNode
  accountSwitcher: ReactNode
  accountBanner: ReactNode
  /** Asks the providers of the accounts in view for new mail, which then arrives as a live event. */
  checkProviders: () => void
}

/** Returns the parts of the Inbox that belong to accounts. */
export function useAccountSlots(): AccountSlots {
  const { accounts, account } = useAccountSelection()
  const [isPickerOpen, setIsPickerOpen] = useState(false)
  const reportedAccount = findReportedAccount(accounts, account?.id)
  const select = ({ id }: Account): void => selectAccount(id)

  function closePickerThen<Arguments extends unknown[]>(
    action: (...values: Arguments) => void,
  ): (...values: Arguments) => void {
    return (...values) => {
      setIsPickerOpen(false)
      action(...values)
    }
  }

  return {
    accountLabel: accounts.length > 0 && (
      <>
        <AccountLabel address={account?.address} onPress={() => setIsPickerOpen(true)} />
        <AccountPickerView
          accounts={accounts}
          isOpen={isPickerOpen}
          onAdd={closePickerThen(openAddAccount)}
          onClose={() => setIsPickerOpen(false)}
          onManage={closePickerThen(() => router.push('/accounts'))}
          onReenter={closePickerThen(openConnection)}
          onSelect={closePickerThen(select)}
          onSelectAll={closePickerThen(() => selectAccount(ALL_INBOXES))}
          selectedId={account?.id}
        />
      </>
    ),
    accountSwitcher: (
      <AccountSwitcher
        accounts={accounts}
        onAdd={openAddAccount}
        onSelect={select}
        selectedId={account?.id}
      />
    ),
    accountBanner: reportedAccount && (
      <AccountStatusBanner
        account={reportedAccount}
        onReenter={openConnection}
        onRetry={(failed) => void retryAccount(failed)}
      />
    ),
    checkProviders: () => {
      const imapAccounts = (account ? [account] : accounts).filter(({ kind }) => kind === 'imap')
      // The list's own refetch reports a failure to reach the server.
      void Promise.allSettled(imapAccounts.map(({ id }) => syncAccount({ path: { id } })))
    },
  }
}
