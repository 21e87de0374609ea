import { useQuery } from '@tanstack/react-query'
import { useEffect } from 'react'

import { listAccountsOptions } from '@/api/generated/@tanstack/react-query.gen'
import { queryClient } from '@/api/query-client'
import { pruneMailCache } from '@/features/mail/mail-cache'

/** Deletes this device's copy of an account's mail once the account is removed on any device. */
export function AccountCacheWorker(): null {
  // The selected IDs keep their identity until an account is added or removed.
  const { data: accountIds } = useQuery({
    ...listAccountsOptions(),
    select: ({ items }) => items.map(({ id }) => id),
  })

  useEffect(() => {
    if (accountIds) pruneMailCache(queryClient, accountIds)
  }, [accountIds])
  return null
}
