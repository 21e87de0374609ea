import { router } from 'expo-router'
import { useQuery } from '@tanstack/react-query'
import { type ReactElement } from 'react'

import type { Account, Composition } from '@/api/generated'
import { getMailOptions } from '@/api/generated/@tanstack/react-query.gen'
import { confirmAction, showActionSheet } from '@/components/ui/dialogs'
import { showToast } from '@/components/ui/toast-store'
import { discardDraft } from '@/features/outbox/local-drafts'
import { i18n } from '@/i18n/i18n'

import { replaceSignature } from './body-html'
import { getHomeDomain } from './composer-model'
import { ComposerView } from './ComposerView'
import { useAttachmentControls } from './use-attachment-controls'
import { type Draft, useDraft } from './use-draft'
import { useRecipientControls } from './use-recipient-controls'
import { useSendActions } from './use-send-actions'

interface ComposerContainerProps {
  draftId: string
  initial: Composition
  accounts: Account[]
}

function changeSender(draft: Draft, oldSignature: string, account: Account): void {
  draft.updateContent(({ composition, bodyRevision }) => ({
    composition: {
      ...composition,
      accountId: account.id,
      bodyHtml: replaceSignature(composition.bodyHtml, oldSignature, account.signature),
    },
    bodyRevision: bodyRevision + 1,
  }))
}

async function confirmDiscard(draft: Draft): Promise<void> {
  const isConfirmed = await confirmAction({
    title: i18n.t('composer:discardTitle'),
    message: i18n.t('outbox:discardDialog.unsent'),
    confirmLabel: i18n.t('outbox:discard'),
    isDestructive: true,
  })
  if (isConfirmed) await discardDraft(draft.id, draft.getSnapshot())
}

function closeComposer(draft: Draft): void {
  const isEdited = draft.saveChanges()
  router.back()
  if (!isEdited) return
  showToast({
    message: i18n.t('composer:saved'),
    action: { label: i18n.t('outbox:discard'), onPress: () => void confirmDiscard(draft) },
  })
}

export function ComposerContainer({
  draftId,
  initial,
  accounts,
}: ComposerContainerProps): ReactElement {
  const draft = useDraft(draftId, initial, getHomeDomain(accounts))
  const recipients = useRecipientControls(draft)
  const attachments = useAttachmentControls(draft)
  const sendActions = useSendActions(draft)
  const originalId = initial.original?.mailId ?? ''
  const { data: original } = useQuery({
    ...getMailOptions({ path: { id: originalId } }),
    enabled: originalId !== '',
  })
  const sender = accounts.find(({ id }) => id === draft.composition.accountId)

  function showSenderSheet(): void {
    showActionSheet({
      title: i18n.t('composer:from'),
      actions: accounts.map((account) => ({
        label: account.address,
        subtitle: account.displayName,
        isSelected: account === sender,
        onPress: () => changeSender(draft, sender?.signature ?? '', account),
      })),
    })
  }

  return (
    <>
      <ComposerView
        {...sendActions}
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
          address: sender?.address ?? '',
          hasAlternatives: accounts.length > 1,
          onPress: showSenderSheet,
        }}
      />
    </>
  )
}
