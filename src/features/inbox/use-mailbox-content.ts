import { useIsFocused } from 'expo-router'
import { useTranslation } from 'react-i18next'

import { getFolderName } from '@/features/mail/mail-labels'
import { useFolders } from '@/features/mail/use-folders'
import { useRowsWithLocalDrafts } from '@/features/outbox/draft-rows'
import { markReadyIfRowsExist } from '@/lib/list-state'

import { useAccountSelection } from './account-selection'
import type { InboxToolbarProps } from './InboxToolbar'
import type { InboxViewProps } from './InboxView'
import { getAccountTag } from './mailbox-model'
import { useMailList } from './use-mail-list'
import { useMailSearch } from './use-mail-search'
import { useMailboxes } from './use-mailboxes'

type MailboxContent = InboxToolbarProps & Pick<InboxViewProps, 'list' | 'getMailTag'>

/** Returns the rows of the selected mailbox or the search, and the controls that choose them. */
export function useMailboxContent(checkProviders: () => void): MailboxContent {
  const { t } = useTranslation('mail')
  const { accounts, account } = useAccountSelection()
  const folders = useFolders()
  const { mailboxes, mailbox, loadState, selectMailbox } = useMailboxes()
  const { search, searchSource, setSearch } = useMailSearch(account?.id)
  const listedMailbox = searchSource ? undefined : mailbox
  const source = searchSource ?? mailbox?.source
  const list = useMailList(source)
  const mails = useRowsWithLocalDrafts(list.mails, listedMailbox?.folder, folders)
  const state = markReadyIfRowsExist(list.state, mails.length)

  // A covered list may measure zero height, which would make it page through the whole folder.
  const isFocused = useIsFocused()
  const onEndReached = isFocused ? state.onEndReached : undefined

  async function refreshMails(): Promise<void> {
    checkProviders()
    await state.onRefresh?.()
  }

  return {
    mailboxes,
    mailbox,
    search,
    onSelectMailbox: selectMailbox,
    onChangeSearch: setSearch,
    list: source
      ? { ...list, mails, state: { ...state, onEndReached, onRefresh: refreshMails } }
      : { mails: [], state: loadState },
    getMailTag: (mail) => {
      if (source?.kind === 'allInboxes') return getAccountTag(mail.accountId, accounts)
      const folder = folders.find(({ id }) => id === mail.folderId)
      const isTagged = folder && folder.role !== 'inbox' && source?.kind !== 'folder'
      return isTagged ? getFolderName(t, folder) : undefined
    },
  }
}
