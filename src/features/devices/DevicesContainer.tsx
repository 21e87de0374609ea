import { useMutation } from '@tanstack/react-query'
import { router } from 'expo-router'
import { type ReactElement, useEffect } from 'react'
import { useTranslation } from 'react-i18next'

import { showErrorToast } from '@/api/error-message'
import { revokeSession, type Session } from '@/api/generated'
import { invalidateTopic } from '@/api/query-client'
import { confirmAction } from '@/components/ui/dialogs'
import { showToast } from '@/components/ui/toast-store'
import { getListState } from '@/lib/list-state'

import { getDeviceName } from './device-model'
import { DevicesView } from './DevicesView'
import { useSessionsQuery, useSignInNoticeStore } from './sign-in-notices'

export function DevicesContainer(): ReactElement {
  const { t } = useTranslation('devices')
  const query = useSessionsQuery()
  const sessions = query.data?.items
  const revocation = useMutation({
    mutationFn: ({ id }: Session) => revokeSession({ path: { id } }),
    onSuccess: (_, session) =>
      showToast({ message: t('signOut.done', { name: getDeviceName(session) }) }),
    onError: (error) => showErrorToast(error),
    onSettled: () => void invalidateTopic('sessions'),
  })

  useEffect(() => {
    if (sessions) useSignInNoticeStore.setState({ reviewedIds: sessions.map(({ id }) => id) })
  }, [sessions])

  async function revokeAfterConfirmation(session: Session): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('signOut.title', { name: getDeviceName(session) }),
      message: t('signOut.message'),
      confirmLabel: t('signOut.action'),
      isDestructive: true,
    })
    if (isConfirmed) revocation.mutate(session)
  }

  return (
    <DevicesView
      onBack={router.back}
      onRevoke={(session) => void revokeAfterConfirmation(session)}
      revokingId={revocation.isPending ? revocation.variables.id : undefined}
      sessions={sessions ?? []}
      state={getListState(query)}
    />
  )
}
