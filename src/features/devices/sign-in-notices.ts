import { useQuery, type UseQueryResult } from '@tanstack/react-query'

import type { ListSessionsResponse } from '@/api/generated'
import { listSessionsOptions } from '@/api/generated/@tanstack/react-query.gen'
import { createUserStore } from '@/storage/user-store'

interface SignInNotices {
  /** The sessions that this device has announced in a toast. */
  announcedIds: string[]
  /** The sessions that the user has seen in the device list. */
  reviewedIds: string[]
}

export const useSignInNoticeStore = createUserStore<SignInNotices>('sign-in-notices', {
  announcedIds: [],
  reviewedIds: [],
})

/** The list is always stale, so each launch and reconnection finds the sign-ins that it missed. */
export function useSessionsQuery(): UseQueryResult<ListSessionsResponse, unknown> {
  return useQuery({ ...listSessionsOptions(), staleTime: 0 })
}
