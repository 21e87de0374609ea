import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { Attachment, TriageAction } from '@/api/generated'
import { showToast } from '@/components/ui/toast-store'
import { useServices } from '@/device/services'
import { useReaderAiSlots } from '@/features/ai/use-ai-slots'
import { openComposer } from '@/features/composer/open-composer'
import { SaveAttachmentsButton } from '@/features/drive/SaveAttachmentsButton'
import { toAttachmentFile } from '@/features/mail/attachment-file'
import { runTriage } from '@/features/mail/triage'
import { ShareMailContainer } from '@/features/sharing/ShareMailContainer'
import { openFiles } from '@/features/viewer/open-file'

import { parseMailLink } from './reader-model'
import { ReaderView } from './ReaderView'
import { useOpenMail } from './use-open-mail'

const actionsThatKeepMailOpen: TriageAction[] = ['star', 'unstar', 'markRead']

interface ReaderContainerProps {
  mailId: string
  hasBackButton?: boolean
  onClose: () => void
  onOpenMail: (mailId: string) => void
}

export function ReaderContainer({
  mailId,
  hasBackButton,
  onClose,
  onOpenMail,
}: ReaderContainerProps): ReactElement {
  const { t } = useTranslation('reader')
  const { links } = useServices()
  const openMail = useOpenMail(mailId)
  const aiSlots = useReaderAiSlots(mailId)
  const { summary } = openMail

  function triageMail(action: TriageAction): void {
    const onConfirmed = actionsThatKeepMailOpen.includes(action) ? undefined : onClose
    if (summary) void runTriage({ mails: [summary], action, onConfirmed })
  }

  function openLink(href: string): void {
    const link = parseMailLink(href)
    if (link?.kind === 'compose') {
      openComposer({ ...link.fields, accountId: summary?.accountId })
    } else if (link) {
      links.openUrl(link.url).catch(() => showToast({ message: t('linkFailed') }))
    }
  }

  function openAttachment(attachment: Attachment): void {
    const attachments = openMail.mail?.attachments ?? []
    openFiles(attachments.map(toAttachmentFile), attachments.indexOf(attachment))
  }

  return (
    <ReaderView
      {...openMail}
      {...aiSlots}
      attachmentAction={<SaveAttachmentsButton mailId={mailId} />}
      onBack={hasBackButton ? onClose : undefined}
      onCompose={(mode) => openComposer({ mode, mailId })}
      onOpenAttachment={openAttachment}
      onOpenLink={openLink}
      onOpenMail={onOpenMail}
      onTriage={triageMail}
      shareAction={openMail.mail && <ShareMailContainer mail={openMail.mail} />}
    />
  )
}
