import { randomUUID } from 'expo-crypto'
import { router } from 'expo-router'
import { type ReactElement, useRef } from 'react'

import { addAccount } from '@/api/generated'
import { useDiscardGuard } from '@/components/common/use-discard-guard'
import { selectAccount } from '@/features/inbox/account-selection'

import { parseAddress, suggestValues, toAccountConnection } from './connection-model'
import { ConnectionFormView } from './ConnectionFormView'
import { useConnectionTest } from './use-connection-test'

const emptyValues = suggestValues('', undefined)

export function AddAccountContainer(): ReactElement {
  // A repeated request keeps its ID, in case the first one was saved and its answer was lost.
  const idsByAddress = useRef<Record<string, string>>({})
  const guard = useDiscardGuard()
  const test = useConnectionTest(
    (values, signal) => {
      const address = parseAddress(values.address) ?? values.address
      const id = idsByAddress.current[address] ?? randomUUID()
      idsByAddress.current[address] = id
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
