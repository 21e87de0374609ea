import { useMutation } from '@tanstack/react-query'
import { router } from 'expo-router'
import type { ReactElement } from 'react'

import { createFetch } from '@/api/client'
import { getErrorMessage } from '@/api/error-message'
import { deleteMe } from '@/api/generated'
import { showToast } from '@/components/ui/toast-store'
import { type DeviceServices, useServices } from '@/device/services'
import { i18n } from '@/i18n/i18n'
import { endSession } from '@/session/session-lifecycle'
import { useCurrentUser } from '@/session/use-current-user'

import { DeleteAccountView } from './DeleteAccountView'

/** The server deletes every row of the account before it answers. */
const DELETION_TIMEOUT_MS = 120_000

/** Runs to its end even if the screen unmounts, so that no local data outlives the account. */
async function deleteAccount(services: DeviceServices, phone: string): Promise<void> {
  await deleteMe({ body: { phone }, fetch: createFetch(DELETION_TIMEOUT_MS) })
  await endSession(services)
  showToast({ message: i18n.t('accountData:deletion.done') })
}

export function DeleteAccountContainer(): ReactElement | null {
  const services = useServices()
  const user = useCurrentUser()
  const deletion = useMutation({ mutationFn: (phone: string) => deleteAccount(services, phone) })
  if (!user) return null
  return (
    <DeleteAccountView
      errorMessage={deletion.error ? getErrorMessage(deletion.error) : undefined}
      isDeleting={deletion.isPending}
      onBack={router.back}
      onDelete={deletion.mutate}
      onOpenExport={() => router.push('/export')}
      user={user}
    />
  )
}
