import { useMutation } from '@tanstack/react-query'
import { type ReactElement, useEffect } from 'react'
import { useTranslation } from 'react-i18next'

import { getErrorMessage, showErrorToast } from '@/api/error-message'
import { revokeShareLink, type ShareLink } from '@/api/generated'
import { invalidateTopic } from '@/api/query-client'
import { confirmAction } from '@/components/ui/dialogs'
import { showToast } from '@/components/ui/toast-store'
import { useServices } from '@/device/services'

import { LinkSheetView } from './LinkSheetView'

interface LinkSheetContainerProps {
  /** The subject of the mail, or the name of the file. */
  title: string
  /** Called when the sheet opens, and again on a retry. */
  getLink: () => Promise<{ data: ShareLink }>
  onClose: () => void
}

/** Shows the link to a mail or a file, with the actions to share, copy and revoke it. */
export function LinkSheetContainer({
  title,
  getLink,
  onClose,
}: LinkSheetContainerProps): ReactElement {
  const { t } = useTranslation(['sharing', 'common'])
  const { clipboard, shareSheet } = useServices()
  const { mutate: loadLink, data: response, error } = useMutation({ mutationFn: () => getLink() })
  useEffect(() => loadLink(), [loadLink])

  function closeAndRun(action: () => Promise<void>): void {
    onClose()
    action().catch((cause: unknown) => showErrorToast(cause))
  }

  async function copyLink({ url }: ShareLink): Promise<void> {
    await clipboard.setText(url)
    showToast({ message: t('common:copied') })
  }

  // Revoking is never queued: the user must know whether the link still works.
  async function revokeLink({ id }: ShareLink): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('link.revokeTitle'),
      message: t('link.revokeMessage', { title }),
      confirmLabel: t('link.revoke'),
      isDestructive: true,
    })
    if (!isConfirmed) return
    await revokeShareLink({ path: { id } })
    void invalidateTopic('links')
    showToast({ message: t('link.revoked') })
  }

  return (
    <LinkSheetView
      errorMessage={error ? getErrorMessage(error) : undefined}
      link={response?.data}
      onClose={onClose}
      onCopy={(link) => closeAndRun(() => copyLink(link))}
      onRetry={() => loadLink()}
      onRevoke={(link) => closeAndRun(() => revokeLink(link))}
      onShare={({ url }) => closeAndRun(() => shareSheet.shareLink({ url, title }))}
      title={title}
    />
  )
}
