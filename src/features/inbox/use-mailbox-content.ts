import { useIsFocused } from 'expo-router'
import { useTranslation } from 'react-i18next'

import type { Folder } from '@/api/generated'
import { getFolderName } from '@/features/mail/mail-labels'
import { useRowsWithLocalDrafts } from '@/features/outbox/draft-rows'

import { useAccountSelection } from './account-selection'
import type { InboxToolbarProps } from './InboxToolbar'
import type { InboxViewProps } from './InboxView'
import { getAccountTag, replaceRows } from './mailbox-model'
import { useMailList } from './use-mail-list'
import { useMailPrefetch } from './use-mail-prefetch'
import { useMailSearch } from './use-mail-search'
import { useMailboxes } from './use-mailboxes'

type MailboxContent = InboxToolbarProps & Pick<InboxViewProps, 'list' | 'getMailTag'>

/** Returns the rows of the selected mailbox or the search, and the controls that choose them. */
export function useMailboxContent(folders: Folder[], checkProviders: () => void): MailboxContent {
  const { t } = useTranslation('mail')
  const { accounts, account } = useAccountSelection()
  const { mailboxes, mailbox, loadState, selectMailbox } = useMailboxes()
  const { search, searchSource, setSearch } = useMailSearch(account?.id)
  const listedMailbox = searchSource ? undefined : mailbox
  const source = searchSource ?? mailbox?.source
  const serverList = useMailList(source)
  const rows = useRowsWithLocalDrafts(serverList.mails, listedMailbox?.folder, folders)
  const list = replaceRows(serverList, rows)
  useMailPrefetch(listedMailbox?.role === 'inbox' ? rows : [], folders)

  // A covered list may measure zero height, which would make it page through the whole folder.
  const isFocused = useIsFocused()
  const onEndReached = isFocused ? list.state.onEndReached : undefined

  async function refreshMails(): Promise<void> {
    checkProviders()
    await list.state.onRefresh?.()
  }

  return {
    mailboxes,
    mailbox,
    search,
    onSelectMailbox: selectMailbox,
    onChangeSearch: setSearch,
    list: source
      ? { ...list, state: { ...list.state, onEndReached, onRefresh: refreshMails } }
      : { mails: [], state: loadState },
    getMailTag: (mail) => {
      if (source?.kind === 'allInboxes') return getAccountTag(mail.accountId, accounts)
      const folder = folders.find(({ id }) => id === mail.folderId)
      const isTagged = folder && folder.role !== 'inbox' && source?.kind !== 'folder'
      return isTagged ? getFolderName(t, folder) : undefined
    },
  }
}
