import { useMutation } from '@tanstack/react-query'
import { type ReactElement, useEffect } from 'react'
import { useTranslation } from 'react-i18next'

import { getErrorMessage } from '@/api/error-message'
import { type DriveFile, revokeFileShare } from '@/api/generated'
import { shareFileMutation } from '@/api/generated/@tanstack/react-query.gen'
import { showToast } from '@/components/ui/toast-store'
import { useServices } from '@/device/services'

import { showDriveError } from './drive-commands'
import { FileLinkView } from './FileLinkView'

interface FileLinkProps {
  file: DriveFile
  onClose: () => void
}

/** Creates or renews the link to `file` when it opens. */
export function FileLinkContainer({ file: { id, name }, onClose }: FileLinkProps): ReactElement {
  const { t } = useTranslation(['drive', 'common'])
  const { clipboard, shareSheet } = useServices()
  const { mutate: createLink, data: link, error } = useMutation(shareFileMutation())
  useEffect(() => createLink({ path: { id } }), [createLink, id])

  function finishWith(action: Promise<unknown>, message?: string): void {
    onClose()
    action.then(() => message && showToast({ message }), showDriveError)
  }
  return (
    <FileLinkView
      errorMessage={error ? getErrorMessage(error, 'drive') : undefined}
      fileName={name}
      link={link}
      onClose={onClose}
      onCopy={(url) => finishWith(clipboard.setText(url), t('common:copied'))}
      onRetry={() => createLink({ path: { id } })}
      onRevoke={() => finishWith(revokeFileShare({ path: { id } }), t('link.revoked'))}
      onShare={(url) => finishWith(shareSheet.shareLink({ url, title: name }))}
    />
  )
}
