import { useMutation } from '@tanstack/react-query'
import { router } from 'expo-router'
import type { ReactElement } from 'react'

import { confirmAction } from '@/components/ui/dialogs'
import { showToast } from '@/components/ui/toast-store'
import { type DeviceServices, useServices } from '@/device/services'
import { i18n } from '@/i18n/i18n'

import { restartJob } from './backup-runner'
import { planRestore } from './contact-job'
import { offerSettings } from './request-access'
import { SnapshotsView } from './SnapshotsView'
import { useTimeline } from './use-timeline'

const t = i18n.getFixedT(null, 'backup')

async function restoreSnapshot(
  { addressBook, links }: DeviceServices,
  fileId: string,
): Promise<void> {
  const access = (await addressBook.requestAccess()) ?? (await addressBook.getAccess())
  if (access !== 'granted') {
    return offerSettings(links, t('snapshots.accessTitle'), t('snapshots.accessMessage'))
  }
  const missingContacts = await planRestore(addressBook, fileId)
  const count = missingContacts.length
  if (count === 0) return showToast({ message: t('snapshots.nothingMissing') })
  const isConfirmed = await confirmAction({
    title: t('snapshots.confirmTitle', { count }),
    message: t('snapshots.explanation'),
    confirmLabel: t('snapshots.restore'),
  })
  if (!isConfirmed) return
  for (const contact of missingContacts) await addressBook.addContact(contact)
  showToast({ message: t('snapshots.restored', { count }) })
  restartJob('contacts')
}

export function SnapshotsContainer(): ReactElement {
  const services = useServices()
  const timeline = useTimeline('backup_contact')
  const restore = useMutation({
    mutationFn: (fileId: string) => restoreSnapshot(services, fileId),
    onError: () => showToast({ message: t('snapshots.failed') }),
  })
  return (
    <SnapshotsView
      {...timeline}
      onBack={() => router.back()}
      onRestore={({ id }) => restore.mutate(id)}
      restoringId={restore.isPending ? restore.variables : undefined}
    />
  )
}
