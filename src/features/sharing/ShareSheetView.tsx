import Image from 'lucide-react-native/icons/image'
import Link from 'lucide-react-native/icons/link'
import Paperclip from 'lucide-react-native/icons/paperclip'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { IconTile } from '@/components/ui/icon-tile'
import { ListRow } from '@/components/ui/list-row'
import { Sheet } from '@/components/ui/sheet'

export interface ShareSheetViewProps {
  attachmentCount: number
  onShareLink: () => void
  onShareScreenshot: () => void
  onShareAttachments: () => void
  onClose: () => void
}

export function ShareSheetView({ attachmentCount, ...props }: ShareSheetViewProps): ReactElement {
  const { t } = useTranslation('sharing')
  return (
    <Sheet isOpen onClose={props.onClose} title={t('title')}>
      <ListRow
        leading={<IconTile color="accentMail" icon={Link} />}
        onPress={props.onShareLink}
        subtitle={t('mailLinkHint')}
        title={t('mailLink')}
      />
      <ListRow
        leading={<IconTile color="accentMail" icon={Image} />}
        onPress={props.onShareScreenshot}
        subtitle={t('screenshot.hint')}
        title={t('screenshot.title')}
      />
      <ListRow
        disabled={attachmentCount === 0}
        leading={<IconTile color="accentMail" icon={Paperclip} />}
        onPress={props.onShareAttachments}
        subtitle={attachmentCount ? t('fileCount', { count: attachmentCount }) : t('noAttachments')}
        title={t('attachments')}
      />
    </Sheet>
  )
}
