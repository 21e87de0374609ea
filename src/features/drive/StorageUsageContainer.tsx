import { useQuery } from '@tanstack/react-query'
import type { ReactElement } from 'react'

import { getStorageUsageOptions } from '@/api/generated/@tanstack/react-query.gen'

import { StorageUsageView } from './StorageUsageView'

/** The storage bar with its legend. The caller puts it in a padded card. */
export function StorageUsageContainer(): ReactElement {
  // New mail also uses storage, and publishes none of this query's topics.
  const { data } = useQuery({ ...getStorageUsageOptions(), staleTime: 0 })
  return <StorageUsageView usage={data} />
}
