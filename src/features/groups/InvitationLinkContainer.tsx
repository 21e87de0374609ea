import { useMutation, useQuery } from '@tanstack/react-query'
import { type ReactElement, useEffect } from 'react'

import { isTransientError } from '@/api/api-error'
import { type GroupPreview, joinGroup } from '@/api/generated'
import { previewGroupLinkOptions } from '@/api/generated/@tanstack/react-query.gen'
import { getListState } from '@/lib/list-state'

import { applyChange, openGroup } from './group-commands'
import { showDeferredInvitation, useInvitationLinkStore } from './invitation-link-store'
import { InvitationLinkView } from './InvitationLinkView'

function closeInvitation(): void {
  useInvitationLinkStore.setState({ code: null })
}

function Invitation({ code }: { code: string }): ReactElement {
  const preview = useQuery({
    ...previewGroupLinkOptions({ path: { code } }),
    staleTime: 0,
    meta: { persist: false },
  })
  const joining = useMutation({
    mutationFn: async (group: GroupPreview) => {
      if (!group.isMember && !(await applyChange(joinGroup({ path: { code } })))) return
      closeInvitation()
      openGroup(group.id)
    },
  })
  const isRefused = preview.isError && !isTransientError(preview.error)
  return (
    <InvitationLinkView
      group={isRefused ? undefined : preview.data}
      isJoining={joining.isPending}
      onClose={closeInvitation}
      onJoin={joining.mutate}
      onRetry={() => void preview.refetch()}
      status={isRefused ? 'ready' : getListState(preview).status}
    />
  )
}

/** Shows the invitation of an opened link above whichever screen the signed-in user is on. */
export function InvitationLinkContainer(): ReactElement | null {
  const code = useInvitationLinkStore((state) => state.code)
  useEffect(() => void showDeferredInvitation(), [])
  return code ? <Invitation code={code} key={code} /> : null
}
