import { useQuery } from '@tanstack/react-query'
import { router } from 'expo-router'
import type { ReactElement } from 'react'

import { getErrorCode } from '@/api/api-error'
import type { GroupDetails } from '@/api/generated'
import { getGroupOptions } from '@/api/generated/@tanstack/react-query.gen'
import { getListState } from '@/lib/list-state'

import { returnToGroupList } from './group-commands'
import { GroupUnavailableView } from './GroupUnavailableView'

interface GroupLoaderProps {
  groupId: string
  children: (details: GroupDetails) => ReactElement
}

/** Renders `children` only while the user is a member, whatever the cache still holds. */
export function GroupLoader({ groupId, children }: GroupLoaderProps): ReactElement {
  const query = useQuery(getGroupOptions({ path: { id: groupId } }))
  const isMissing = getErrorCode(query.error) === 'notFound'
  if (query.data && !isMissing) return children(query.data)
  return (
    <GroupUnavailableView
      onBack={() => router.back()}
      onShowGroups={returnToGroupList}
      state={isMissing ? { status: 'ready' } : getListState(query)}
    />
  )
}
