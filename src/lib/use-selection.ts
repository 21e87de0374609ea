import { useState } from 'react'

import { useScreenBackHandler } from './use-screen-back-handler'

export interface Selection<Item> {
  items: Item[]
  ids: ReadonlySet<string>
  toggle: (item: Item) => void
  selectAll: () => void
  clear: () => void
}

/**
 * Multi-selection over a paged list. An item stays selected after its page leaves `loadedItems`,
 * and a change of `listKey` clears the selection.
 */
export function useSelection<Item extends { id: string }>(
  loadedItems: readonly Item[],
  listKey?: string,
): Selection<Item> {
  const [selectedItems, setSelectedItems] = useState<Item[]>([])
  const ids = new Set(selectedItems.map(({ id }) => id))
  const clear = (): void => setSelectedItems([])
  useScreenBackHandler(ids.size > 0, clear)

  const [selectionKey, setSelectionKey] = useState(listKey)
  if (selectionKey !== listKey) {
    setSelectionKey(listKey)
    clear()
  }

  return {
    items: selectedItems.map((item) => loadedItems.find(({ id }) => id === item.id) ?? item),
    ids,
    toggle: (item) =>
      setSelectedItems((current) =>
        current.some(({ id }) => id === item.id)
          ? current.filter(({ id }) => id !== item.id)
          : [...current, item],
      ),
    selectAll: () =>
      setSelectedItems([...selectedItems, ...loadedItems.filter(({ id }) => !ids.has(id))]),
    clear,
  }
}
