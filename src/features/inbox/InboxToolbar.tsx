import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { Chip, ChipRow } from '@/components/ui/chip'
import { SearchField } from '@/components/ui/search-field'

import { getMailboxName, type Mailbox } from './mailbox-model'
import { MAX_QUERY_LENGTH, type Search, type SearchFilter, searchFilters } from './search-model'

export interface InboxToolbarProps {
  mailboxes: Mailbox[]
  mailbox: Mailbox | undefined
  /** Undefined while the user is not searching. */
  search: Search | undefined
  onSelectMailbox: (mailboxId: string) => void
  onChangeSearch: (search: Search | undefined) => void
}

/** The search field, above the folder chips or, during a search, the filter chips. */
export function InboxToolbar({
  mailboxes,
  mailbox,
  search,
  onSelectMailbox,
  onChangeSearch,
}: InboxToolbarProps): ReactElement {
  const { t } = useTranslation('inbox')
  const { t: translateMail } = useTranslation('mail')
  const { text = '', filters = [] } = search ?? {}

  function toggleFilter(filter: SearchFilter): void {
    const otherFilters = filters.filter((other) => other !== filter)
    onChangeSearch({
      text,
      filters: filters.includes(filter) ? otherFilters : [...filters, filter],
    })
  }

  return (
    <>
      <SearchField
        maxLength={MAX_QUERY_LENGTH}
        onCancel={search && (() => onChangeSearch(undefined))}
        onChangeText={(nextText) => onChangeSearch({ text: nextText, filters })}
        onFocus={() => onChangeSearch({ text, filters })}
        placeholder={t('searchPlaceholder')}
        value={text}
      />
      <ChipRow
        key={search ? 'filters' : 'folders'}
        selectedIndex={search ? undefined : mailboxes.findIndex(({ id }) => id === mailbox?.id)}
      >
        {search
          ? searchFilters.map((filter) => (
              <Chip
                isSelected={filters.includes(filter)}
                key={filter}
                label={t(`filters.${filter}`)}
                onPress={() => toggleFilter(filter)}
              />
            ))
          : mailboxes.map((candidate) => {
              const { id, unreadCount: count } = candidate
              const folder = getMailboxName(translateMail, candidate)
              return (
                <Chip
                  accessibilityLabel={count > 0 ? t('unreadFolder', { folder, count }) : folder}
                  count={count}
                  isSelected={id === mailbox?.id}
                  key={id}
                  label={folder}
                  onPress={() => onSelectMailbox(id)}
                />
              )
            })}
      </ChipRow>
    </>
  )
}
