import { useQuery } from '@tanstack/react-query'
import { router } from 'expo-router'
import type { ReactElement } from 'react'

import { listAccountsOptions } from '@/api/generated/@tanstack/react-query.gen'
import { getListState } from '@/lib/list-state'

import { openAddAccount, openConnection } from './account-actions'
import { AccountsView } from './AccountsView'

export function AccountsContainer(): ReactElement {
  const query = useQuery(listAccountsOptions())
  return (
    <AccountsView
      accounts={query.data?.items ?? []}
      onAdd={openAddAccount}
      onBack={router.back}
      onOpen={({ id }) => router.push(`/accounts/${id}`)}
      onReenter={openConnection}
      state={getListState(query)}
    />
  )
}
