import { useQueries, useQuery, type UseQueryResult } from '@tanstack/react-query'

import type { Folder, FolderList } from '@/api/generated'
import { listAccountsOptions, listFoldersOptions } from '@/api/generated/@tanstack/react-query.gen'

function combineFolders(results: UseQueryResult<FolderList, unknown>[]): Folder[] {
  return results.flatMap(({ data }) => data?.items ?? [])
}

/** Returns the folders of every account, as far as they are loaded. */
export function useFolders(): Folder[] {
  const accounts = useQuery(listAccountsOptions()).data?.items ?? []
  return useQueries({
    queries: accounts.map(({ id }) => listFoldersOptions({ path: { id } })),
    combine: combineFolders,
  })
}
