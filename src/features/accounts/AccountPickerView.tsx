import Inbox from 'lucide-react-native/icons/inbox'
import Plus from 'lucide-react-native/icons/plus'
import Settings2 from 'lucide-react-native/icons/settings-2'
import { Fragment, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { Account } from '@/api/generated'
import { Avatar } from '@/components/ui/avatar'
import { ListRow } from '@/components/ui/list-row'
import { Separator } from '@/components/ui/separator'
import { Sheet } from '@/components/ui/sheet'
import { useFormatters } from '@/lib/use-formatters'

import { AccountRow } from './AccountRow'

export interface AccountPickerViewProps {
  isOpen: boolean
  accounts: Account[]
  /** Undefined for "All inboxes". */
  selectedId: string | undefined
  onSelect: (account: Account) => void
  onSelectAll: () => void
  onReenter: (account: Account) => void
  onAdd: () => void
  onManage: () => void
  onClose: () => void
}

const SEPARATOR_INSET = 68

export function AccountPickerView(props: AccountPickerViewProps): ReactElement {
  const { accounts, selectedId } = props
  const { t } = useTranslation(['accounts', 'inbox'])
  const { formatCount } = useFormatters()
  const isAllSelected = selectedId === undefined
  const unreadCount = accounts.reduce((sum, account) => sum + account.unreadCount, 0)
  return (
    <Sheet isOpen={props.isOpen} onClose={props.onClose} title={t('title')}>
      {accounts.length > 1 && (
        <>
          <ListRow
            isSelected={isAllSelected}
            leading={<Avatar icon={Inbox} isEmphasized={isAllSelected} />}
            onPress={props.onSelectAll}
            subtitle={t('accountCount', { count: accounts.length })}
            title={t('inbox:allInboxes')}
            value={unreadCount > 0 && !isAllSelected ? formatCount(unreadCount) : undefined}
          />
          <Separator inset={SEPARATOR_INSET} />
        </>
      )}
      {accounts.map((account) => (
        <Fragment key={account.id}>
          <AccountRow
            account={account}
            isSelected={account.id === selectedId}
            onPress={props.onSelect}
            onReenter={props.onReenter}
          />
          <Separator inset={SEPARATOR_INSET} />
        </Fragment>
      ))}
      <ListRow leading={<Avatar icon={Plus} />} onPress={props.onAdd} title={t('add')} />
      <Separator inset={SEPARATOR_INSET} />
      <ListRow leading={<Avatar icon={Settings2} />} onPress={props.onManage} title={t('manage')} />
    </Sheet>
  )
}
