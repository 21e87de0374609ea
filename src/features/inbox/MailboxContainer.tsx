import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { MailSummary, TriageAction } from '@/api/generated'
import { showToast } from '@/components/ui/toast-store'
import { useServices } from '@/device/services'
import { useAccountSlots } from '@/features/accounts/use-account-slots'
import { getFolderName } from '@/features/mail/mail-labels'
import { runEmptyFolder, runTriage } from '@/features/mail/triage'
import { isFlagAction } from '@/features/mail/triage-model'
import { useFolders } from '@/features/mail/use-folders'
import { queueDraftSaves, useRowsWithLocalDrafts } from '@/features/outbox/draft-rows'
import { OutboxBannerContainer } from '@/features/outbox/OutboxBannerContainer'
import { useSelection } from '@/lib/use-selection'

import { useAccountSelection } from './account-selection'
import { InboxView } from './InboxView'
import { replaceRows } from './mailbox-model'
import { useMailList } from './use-mail-list'
import { useMailPrefetch } from './use-mail-prefetch'
import { useMailSearch } from './use-mail-search'
import { useMailboxes } from './use-mailboxes'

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
  const { t } = useTranslation('inbox')
  const { t: translateMail } = useTranslation('mail')
  const { clipboard } = useServices()
  const { accounts, account } = useAccountSelection()
  const { accountLabel, accountSwitcher, accountBanner, checkProviders } = useAccountSlots()
  const folders = useFolders()
  const { mailboxes, mailbox, loadState, selectMailbox } = useMailboxes()
  const { search, searchSource, setSearch } = useMailSearch(account?.id)
  const source = searchSource ?? mailbox?.source
  const serverList = useMailList(source)
  const rows = useRowsWithLocalDrafts(
    serverList.mails,
    searchSource ? undefined : mailbox?.folder,
    folders,
  )
  const list = replaceRows(serverList, rows)
  const selection = useSelection(list.mails, list.key)
  useMailPrefetch(mailbox?.role === 'inbox' && !searchSource ? list.mails : [], folders)

  function getMailTag(mail: MailSummary): string | undefined {
    if (source?.kind === 'allInboxes') {
      return accounts.find(({ id }) => id === mail.accountId)?.address.split('@')[1]
    }
    const folder = folders.find(({ id }) => id === mail.folderId)
    const isTagged = folder && folder.role !== 'inbox' && source?.kind !== 'folder'
    return isTagged ? getFolderName(translateMail, folder) : undefined
  }

  function openMail({ id, draft, folder }: MailSummary): void {
    if (draft && folder === 'drafts') router.push({ pathname: '/compose', params: { draftId: id } })
    else onOpenMail(id)
  }

  function triageMails(mails: MailSummary[], action: TriageAction): void {
    const onConfirmed = (): void => {
      selection.clear()
      queueDraftSaves(mails, { leavesFolder: !isFlagAction(action) })
      if (!isFlagAction(action) && mails.some(({ id }) => id === openMailId)) onCloseMail()
    }
    void runTriage({ mails, action, folders, onConfirmed })
  }

  async function refreshMails(): Promise<void> {
    checkProviders()
    await list.state.onRefresh?.()
  }

  async function copyAddress(address: string): Promise<void> {
    await clipboard.setText(address)
    showToast({ message: t('addressCopied') })
  }

  return (
    <InboxView
      accountLabel={accountLabel}
      accountSwitcher={accountSwitcher}
      banner={
        <>
          {accountBanner}
          <OutboxBannerContainer />
        </>
      }
      getMailTag={getMailTag}
      list={
        source
          ? { ...list, state: { ...list.state, onRefresh: refreshMails } }
          : { mails: [], state: loadState }
      }
      mailbox={mailbox}
      mailboxes={mailboxes}
      onChangeSearch={setSearch}
      onCopyAddress={account?.kind === 'home' ? () => void copyAddress(account.address) : undefined}
      onEmptyFolder={(folder) => void runEmptyFolder(folder)}
      onOpenMail={openMail}
      onSelectMailbox={selectMailbox}
      onTriage={triageMails}
      onWrite={() =>
        router.push({ pathname: '/compose', params: account && { accountId: account.id } })
      }
      openMailId={openMailId}
      search={search}
      selection={selection}
    />
  )
}
