import { useState } from 'react'

import type { MailSource } from '@/features/mail/mail-list-query'
import { useDebouncedValue } from '@/lib/use-debounced-value'
import { useScreenBackHandler } from '@/lib/use-screen-back-handler'

import { type Search, toSearchParameters } from './search-model'

interface MailSearch {
  search: Search | undefined
  /** Undefined until the search has text or a filter. */
  searchSource: MailSource | undefined
  setSearch: (search: Search | undefined) => void
}

/** `accountId` limits the search to one account; undefined searches all. */
export function useMailSearch(accountId: string | undefined): MailSearch {
  const [search, setSearch] = useState<Search>()
  const text = useDebouncedValue(search?.text.trim() ?? '')
  useScreenBackHandler(search !== undefined, () => setSearch(undefined))

  const hasCriteria = search !== undefined && (text !== '' || search.filters.length > 0)
  return {
    search,
    searchSource: hasCriteria
      ? { kind: 'search', parameters: toSearchParameters({ ...search, text }, accountId) }
      : undefined,
    setSearch,
  }
}
