import { useState } from 'react'

import type { MailSource } from '@/features/mail/mail-list-query'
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
  useScreenBackHandler(search !== undefined, () => setSearch(undefined))

  const hasCriteria =
    search !== undefined && (search.text.trim() !== '' || search.filters.length > 0)
  return {
    search,
    searchSource: hasCriteria
      ? { kind: 'search', parameters: toSearchParameters(search, accountId) }
      : undefined,
    setSearch,
  }
}
