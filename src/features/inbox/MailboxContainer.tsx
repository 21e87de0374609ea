import { router } from 'expo-router'
import type { ReactElement } from 'react'

import type { MailSummary, TriageAction } from '@/api/generated'
import { useAccountSlots } from '@/features/accounts/use-account-slots'
import { runEmptyFolder, runTriage } from '@/features/mail/triage'
import { isFlagAction } from '@/features/mail/triage-model'
import { useCopyAddress } from '@/features/mail/use-copy-address'
import { queueDraftSaves } from '@/features/outbox/draft-rows'
import { OutboxBannerContainer } from '@/features/outbox/OutboxBannerContainer'
import { useSelection } from '@/lib/use-selection'

import { useAccountSelection } from './account-selection'
import { InboxView } from './InboxView'
import { useMailboxContent } from './use-mailbox-content'

interface MailboxContainerProps {
  openMailId: string | undefined
  onOpenMail: (mailId: string) => void
  onCloseMail: () => void
}

/** The list side of the Mail tab. It is mounted anew for each account. */
export function MailboxContainer({
  openMailId,
  onOpenMail,
  onCloseMail,
}: MailboxContainerProps): ReactElement {
  const copyAddress = useCopyAddress()
  const { account } = useAccountSelection()
  const { accountLabel, accountSwitcher, accountBanner, checkProviders } = useAccountSlots()
  const content = useMailboxContent(checkProviders)
  const selection = useSelection(content.list.mails, content.list.key)
  // A handler that depended on `selection` would change with each mail, and so render every row.
  const { clear: clearSelection } = selection

  function openMail({ id, draft, folder }: MailSummary): void {
    if (draft && folder === 'drafts') router.push({ pathname: '/compose', params: { draftId: id } })
    else onOpenMail(id)
  }

  function triageMails(mails: MailSummary[], action: TriageAction): void {
    const onConfirmed = (): void => {
      clearSelection()
      queueDraftSaves(mails, { leavesFolder: !isFlagAction(action) })
      if (!isFlagAction(action) && mails.some(({ id }) => id === openMailId)) onCloseMail()
    }
    void runTriage({ mails, action, onConfirmed })
  }

  return (
    <InboxView
      {...content}
      accountLabel={accountLabel}
      accountSwitcher={accountSwitcher}
      banner={
        <>
          {accountBanner}
          <OutboxBannerContainer />
        </>
      }
      onCopyAddress={account?.kind === 'home' ? () => void copyAddress(account.address) : undefined}
      onEmptyFolder={(folder) => void runEmptyFolder(folder)}
      onOpenMail={openMail}
      onTriage={triageMails}
      onWrite={() =>
        router.push({ pathname: '/compose', params: account && { accountId: account.id } })
      }
      openMailId={openMailId}
      selection={selection}
    />
  )
}
