import { router } from 'expo-router'
import MailOpen from 'lucide-react-native/icons/mail-open'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { SplitView, useIsWide } from '@/components/ui/split-view'
import { EmptyState } from '@/components/ui/states'
import { ReaderContainer } from '@/features/reader/ReaderContainer'

import { useAccountSelection } from './account-selection'
import { MailboxContainer } from './MailboxContainer'

/** The Mail tab. A mail opens beside the list in a wide window, and on the stack otherwise. */
export function InboxContainer(): ReactElement {
  const { t } = useTranslation('inbox')
  const isWide = useIsWide()
  const { account } = useAccountSelection()
  const [opened, setOpened] = useState<{ mailId: string; accountId: string | undefined }>()
  const openMailId = isWide && opened?.accountId === account?.id ? opened?.mailId : undefined
  const closeMail = (): void => setOpened(undefined)

  function openMail(mailId: string): void {
    if (isWide) setOpened({ mailId, accountId: account?.id })
    else router.navigate(`/mail/${mailId}`)
  }

  return (
    <SplitView
      detail={
        openMailId && (
          <ReaderContainer
            key={openMailId}
            mailId={openMailId}
            onClose={closeMail}
            onOpenMail={openMail}
          />
        )
      }
      list={
        <MailboxContainer
          key={account?.id}
          onCloseMail={closeMail}
          onOpenMail={openMail}
          openMailId={openMailId}
        />
      }
      placeholder={<EmptyState icon={MailOpen} title={t('noMailOpen')} />}
    />
  )
}
