import { useQuery } from '@tanstack/react-query'

import type { User } from '@/api/generated'
import { getMeOptions } from '@/api/generated/@tanstack/react-query.gen'

/** Returns the signed-in user, who is cached from sign-in on and follows live updates. */
export function useCurrentUser(): User | undefined {
  return useQuery(getMeOptions()).data
}

export function useIsAiBetaMember(): boolean {
  return useCurrentUser()?.aiBeta === 'active'
}
