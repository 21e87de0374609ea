import Copy from 'lucide-react-native/icons/copy'
import ListFilter from 'lucide-react-native/icons/list-filter'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { EmptyState, NoResultsState } from '@/components/ui/states'
import { folderIcons } from '@/features/mail/mail-icons'

import type { Mailbox } from './mailbox-model'
import type { Search } from './search-model'

interface InboxEmptyStateProps {
  role: Mailbox['role']
  search: Search | undefined
  /** Set for the home account, whose empty Inbox offers its address. */
  onCopyAddress: (() => void) | undefined
}

export function InboxEmptyState({
  role,
  search,
  onCopyAddress,
}: InboxEmptyStateProps): ReactElement {
  const { t } = useTranslation(['inbox', 'common'])
  if (search?.text.trim()) return <NoResultsState query={search.text.trim()} />
  if (search?.filters.length) {
    return (
      <EmptyState
        icon={ListFilter}
        message={t('empty.filtered')}
        title={t('common:states.noResultsTitle')}
      />
    )
  }
  const action =
    role === 'inbox' && onCopyAddress
      ? { icon: Copy, label: t('copyAddress'), onPress: onCopyAddress }
      : undefined
  return (
    <EmptyState
      action={action}
      color="accentMail"
      icon={folderIcons[role]}
      message={t(action ? 'empty.home' : `empty.${role}`)}
      title={t('empty.title')}
    />
  )
}
