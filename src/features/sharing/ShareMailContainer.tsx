import Share from 'lucide-react-native/icons/share'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { type Attachment, type Mail, shareMail } from '@/api/generated'
import { showActionSheet } from '@/components/ui/dialogs'
import { getFileIcon } from '@/components/ui/file-icon'
import { IconButton } from '@/components/ui/icon-button'
import { useServices } from '@/device/services'
import { toAttachmentFile } from '@/features/mail/attachment-file'
import { getSubject } from '@/features/mail/mail-labels'
import { shareFile } from '@/features/viewer/file-export'
import { useFormatters } from '@/lib/use-formatters'

import { LinkSheetContainer } from './LinkSheetContainer'
import { ScreenshotContainer } from './ScreenshotContainer'
import { ShareSheetView } from './ShareSheetView'

/** The Reader's Share button, and the sheets that it leads to. */
export function ShareMailContainer({ mail }: { mail: Mail }): ReactElement {
  const { t } = useTranslation(['sharing', 'common'])
  const subject = getSubject(useTranslation('mail').t, mail)
  const services = useServices()
  const { formatSize } = useFormatters()
  const [sheet, setSheet] = useState<'menu' | 'link' | 'screenshot'>()
  const closeSheet = (): void => setSheet(undefined)

  function shareAttachment(attachment: Attachment): void {
    void shareFile(services, toAttachmentFile(attachment))
  }

  // The system share sheet takes one file at a time.
  function chooseAttachment(): void {
    closeSheet()
    if (mail.attachments.length === 1) return mail.attachments.forEach(shareAttachment)
    showActionSheet({
      title: t('chooseAttachment'),
      actions: mail.attachments.map((attachment) => ({
        icon: getFileIcon(attachment.mime, attachment.name),
        label: attachment.name,
        subtitle: formatSize(attachment.sizeBytes),
        onPress: () => shareAttachment(attachment),
      })),
    })
  }

  return (
    <>
      <IconButton
        icon={Share}
        label={t('common:share')}
        onPress={() => setSheet('menu')}
        variant="filled"
      />
      {sheet === 'menu' && (
        <ShareSheetView
          attachmentCount={mail.attachments.length}
          onClose={closeSheet}
          onShareAttachments={chooseAttachment}
          onShareLink={() => setSheet('link')}
          onShareScreenshot={() => setSheet('screenshot')}
        />
      )}
      {sheet === 'link' && (
        <LinkSheetContainer
          getLink={() => shareMail({ path: { id: mail.id } })}
          onClose={closeSheet}
          title={subject}
        />
      )}
      {sheet === 'screenshot' && (
        <ScreenshotContainer
          mail={mail}
          onClose={closeSheet}
          onShareLink={() => setSheet('link')}
        />
      )}
    </>
  )
}
