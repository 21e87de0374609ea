import { randomUUID } from 'expo-crypto'
import { router } from 'expo-router'
import { type ReactElement, useState } from 'react'

import { addAccount } from '@/api/generated'
import { selectAccount } from '@/features/inbox/account-selection'

import { parseAddress, suggestValues, toAccountConnection } from './connection-model'
import { ConnectionFormView } from './ConnectionFormView'
import { useConnectionTest } from './use-connection-test'
import { useDiscardGuard } from './use-discard-guard'

const emptyValues = suggestValues('', undefined)

export function AddAccountContainer(): ReactElement {
  const [id] = useState(() => randomUUID())
  const guard = useDiscardGuard()
  const test = useConnectionTest(
    (values, signal) => {
      const address = parseAddress(values.address) ?? values.address
      return addAccount({ body: { id, address, connection: toAccountConnection(values) }, signal })
    },
    (account) => {
      selectAccount(account.id)
      guard.leave(() => router.dismissTo('/'))
    },
  )
  return (
    <ConnectionFormView
      {...test}
      initialValues={emptyValues}
      mode="add"
      onBack={router.back}
      onDirtyChange={guard.setIsDirty}
    />
  )
}
