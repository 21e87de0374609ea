import { useMutation } from '@tanstack/react-query'
import { router } from 'expo-router'
import CloudUpload from 'lucide-react-native/icons/cloud-upload'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { saveAttachmentsMutation } from '@/api/generated/@tanstack/react-query.gen'
import { Button } from '@/components/ui/button'
import { showToast } from '@/components/ui/toast-store'

import { showDriveError } from './drive-commands'

/** The server links the stored attachments into the drive, so nothing is uploaded. */
export function SaveAttachmentsButton({ mailId }: { mailId: string }): ReactElement {
  const { t } = useTranslation('drive')
  const saving = useMutation({
    ...saveAttachmentsMutation(),
    onError: showDriveError,
    onSuccess: ({ items }) =>
      showToast({
        message: t('attachments.saved', { count: items.length }),
        action: {
          label: t('attachments.view'),
          onPress: () => router.push(`/drive-folders/${items[0]?.parentId ?? ''}`),
        },
      }),
  })
  return (
    <Button
      color="accentDrive"
      icon={CloudUpload}
      isLoading={saving.isPending}
      label={t('attachments.save')}
      onPress={() => saving.mutate({ path: { id: mailId }, body: {} })}
      size="small"
      variant="plain"
    />
  )
}
