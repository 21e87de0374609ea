import { router } from 'expo-router'
import { useQuery } from '@tanstack/react-query'
import AtSign from 'lucide-react-native/icons/at-sign'
import Signature from 'lucide-react-native/icons/signature'
import { type ReactElement, useEffect, useState } from 'react'

import type { Account, Composition } from '@/api/generated'
import { getMailOptions } from '@/api/generated/@tanstack/react-query.gen'
import { showActionSheet } from '@/components/ui/dialogs'
import { useComposerAiSlots } from '@/features/ai/use-ai-slots'
import { DriveFilePicker } from '@/features/drive/DriveFilePicker'
import { i18n } from '@/i18n/i18n'

import { ComposerView } from './ComposerView'
import { hideSavedToast, showSavedToast } from './saved-toast'
import { attachFiles, useAttachmentControls } from './use-attachment-controls'
import { type Draft, useDraft } from './use-draft'
import { useRecipientControls } from './use-recipient-controls'
import { useSendActions } from './use-send-actions'

interface ComposerContainerProps {
  draftId: string
  initial: Composition
  accounts: Account[]
}

function showSenderSheet({ sender, changeSender }: Draft, accounts: Account[]): void {
  const accountActions = accounts.map((account) => ({
    label: account.address,
    subtitle: account.displayName,
    icon: AtSign,
    isSelected: account === sender,
    onPress: () => changeSender(account),
  }))
  const identityAction = sender && {
    label: i18n.t('composer:editIdentity'),
    icon: Signature,
    onPress: () => router.push(`/accounts/${sender.id}`),
  }
  showActionSheet({
    title: i18n.t('composer:from'),
    actions: identityAction ? [...accountActions, identityAction] : accountActions,
  })
}

function closeComposer(draft: Draft): void {
  const isEdited = draft.saveChanges()
  router.back()
  if (isEdited) showSavedToast(draft)
}

export function ComposerContainer({
  draftId,
  initial,
  accounts,
}: ComposerContainerProps): ReactElement {
  const draft = useDraft(draftId, initial, accounts)
  const [isDrivePickerOpen, setIsDrivePickerOpen] = useState(false)
  const recipients = useRecipientControls(draft)
  const attachments = useAttachmentControls(draft, () => setIsDrivePickerOpen(true))
  const sendActions = useSendActions(draft)
  const aiSlots = useComposerAiSlots(draft.insertText)
  useEffect(hideSavedToast, [])
  const originalId = initial.original?.mailId ?? ''
  const { data: original } = useQuery({
    ...getMailOptions({ path: { id: originalId } }),
    enabled: originalId !== '',
  })

  return (
    <>
      <ComposerView
        {...sendActions}
        {...aiSlots}
        attachments={attachments}
        bodyRevision={draft.bodyRevision}
        composition={draft.composition}
        onChange={(changes) =>
          draft.updateComposition((composition) => ({ ...composition, ...changes }))
        }
        onClose={() => closeComposer(draft)}
        originalSnippet={original?.snippet}
        recipients={recipients}
        saveState={draft.saveState}
        sender={{
          address: draft.sender?.address ?? '',
          hasAlternatives: accounts.length > 1,
          onPress: () => showSenderSheet(draft, accounts),
        }}
      />
      <DriveFilePicker
        onClose={() => setIsDrivePickerOpen(false)}
        onPick={(files) =>
          attachFiles(
            draft,
            files.map((file) => ({ ...file, origin: 'drive' })),
          )
        }
        isOpen={isDrivePickerOpen}
      />
    </>
  )
}
