import { router } from 'expo-router'
import type { ReactElement } from 'react'

import { discardItem, editItem, retryItem } from './outbox-actions'
import type { OutboxActions } from './OutboxRow'
import { OutboxView } from './OutboxView'
import { useOutbox } from './use-outbox'

const actions: OutboxActions = {
  onRetry: (item) => void retryItem(item),
  onEdit: (item) => void editItem(item),
  onDiscard: (item) => void discardItem(item),
}

export function OutboxContainer(): ReactElement {
  const { items, listState } = useOutbox()
  return (
    <OutboxView
      actions={actions}
      items={items}
      listState={listState}
      onBack={() => router.back()}
    />
  )
}
