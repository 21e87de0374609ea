import { randomUUID } from 'expo-crypto'
import HardDrive from 'lucide-react-native/icons/hard-drive'
import { useShallow } from 'zustand/react/shallow'

import type { OutgoingAttachment } from '@/api/generated'
import { showActionSheet } from '@/components/ui/dialogs'
import { showToast } from '@/components/ui/toast-store'
import { useServices } from '@/device/services'
import {
  enqueueUpload,
  type QueuedUpload,
  removeUpload,
  resumeUpload,
  useUploadStore,
} from '@/features/uploads/upload-queue'
import { getUploadErrorMessage } from '@/features/uploads/upload-messages'
import { getPickActions, type PickSource, usePickFiles } from '@/features/uploads/use-pick-files'
import { i18n } from '@/i18n/i18n'

import type { AttachmentItem } from './AttachmentRow'
import { addAttachments, MAX_ATTACHMENT_COUNT } from './composer-model'
import type { AttachmentControls } from './ComposerView'
import type { Draft } from './use-draft'

function toItem(attachment: OutgoingAttachment, upload: QueuedUpload | undefined): AttachmentItem {
  if (!upload || upload.state === 'done') return attachment
  if (upload.state !== 'failed') return { ...attachment, uploadedBytes: upload.uploadedBytes }
  return { ...attachment, uploadError: getUploadErrorMessage(upload.errorCode) }
}

/** Adds `files` to the draft, unless that would exceed the number of attachments. */
export function attachFiles(draft: Draft, files: Omit<OutgoingAttachment, 'isLink'>[]): void {
  if (draft.getSnapshot().attachments.length + files.length > MAX_ATTACHMENT_COUNT) {
    showToast({
      message: i18n.t('composer:attach.tooMany', { limit: String(MAX_ATTACHMENT_COUNT) }),
    })
    return
  }
  draft.updateComposition((composition) => addAttachments(composition, files))
}

function removeAttachment(draft: Draft, attachmentId: string): void {
  draft.updateComposition((composition) => ({
    ...composition,
    attachments: composition.attachments.filter(({ id }) => id !== attachmentId),
  }))
  void removeUpload(attachmentId)
}

export function useAttachmentControls(
  draft: Draft,
  onPickFromDrive: () => void,
): AttachmentControls {
  const { files } = useServices()
  const pickFiles = usePickFiles()
  const { attachments } = draft.composition
  const uploads = useUploadStore(useShallow((records) => attachments.map(({ id }) => records[id])))

  async function attachFromDevice(source: PickSource): Promise<void> {
    const picked = (await pickFiles(source)).map((file) => ({
      ...file,
      id: randomUUID(),
      origin: 'upload' as const,
    }))
    attachFiles(draft, picked)
    const added = draft.getSnapshot().attachments
    await Promise.all(
      picked.map(async ({ id, path, name, mime }) => {
        const attachment = added.find((candidate) => candidate.id === id)
        if (!attachment) return
        const target = attachment.isLink
          ? ({ source: 'attachment' } as const)
          : ({ area: 'temporary' } as const)
        await enqueueUpload(files, {
          id,
          owner: 'composer',
          path,
          ownsFile: true,
          name,
          mime,
          target,
        }).catch(() => {
          removeAttachment(draft, id)
          showToast({ message: i18n.t('composer:attach.unreadable', { name }) })
        })
      }),
    )
    draft.saveChanges()
  }

  return {
    items: attachments.map((attachment, index) => toItem(attachment, uploads[index])),
    onAdd: () =>
      showActionSheet({
        title: i18n.t('composer:attach.title'),
        actions: [
          ...getPickActions((source) => void attachFromDevice(source)),
          { label: i18n.t('composer:attach.drive'), icon: HardDrive, onPress: onPickFromDrive },
        ],
      }),
    onTakePhoto: () => void attachFromDevice('camera'),
    onRetry: (attachmentId) => void resumeUpload(attachmentId),
    onRemove: (attachmentId) => removeAttachment(draft, attachmentId),
  }
}
