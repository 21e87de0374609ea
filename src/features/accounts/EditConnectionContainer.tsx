import { useQuery } from '@tanstack/react-query'
import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { updateAccountConnection } from '@/api/generated'
import {
  getAccountServersOptions,
  listAccountsOptions,
} from '@/api/generated/@tanstack/react-query.gen'
import { useDiscardGuard } from '@/components/common/use-discard-guard'
import { Screen } from '@/components/ui/screen'
import { showToast } from '@/components/ui/toast-store'
import { getListState } from '@/lib/list-state'

import { toAccountConnection, toConnectionValues } from './connection-model'
import { ConnectionFormView } from './ConnectionFormView'
import { LoadStateCard } from './LoadStateCard'
import { useConnectionTest } from './use-connection-test'

export function EditConnectionContainer({ accountId }: { accountId: string }): ReactElement {
  const { t } = useTranslation('accounts')
  const path = { id: accountId }
  const accounts = useQuery(listAccountsOptions())
  const account = accounts.data?.items.find(({ id }) => id === accountId)
  // The form reads its initial values once, so they must not come from a stale cache.
  const servers = useQuery({
    ...getAccountServersOptions({ path }),
    gcTime: 0,
    meta: { persist: false },
  })
  const guard = useDiscardGuard()
  const test = useConnectionTest(
    (values, signal) =>
      updateAccountConnection({ path, body: toAccountConnection(values), signal }),
    () => {
      showToast({ message: t('reconnected') })
      guard.leave(router.back)
    },
  )

  if (!account || !servers.data) {
    return (
      <Screen onBack={router.back} title={t('editConnection')}>
        <LoadStateCard state={getListState(account ? servers : accounts)} />
      </Screen>
    )
  }
  return (
    <ConnectionFormView
      {...test}
      initialValues={toConnectionValues(account.address, servers.data)}
      mode="edit"
      onBack={router.back}
      onDirtyChange={guard.setIsDirty}
    />
  )
}
