import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { Account } from '@/api/generated'
import { Button } from '@/components/ui/button'
import { ListRow, type RowContentProps } from '@/components/ui/list-row'
import { useFormatters } from '@/lib/use-formatters'

import { getAccountName } from './account-model'
import { AccountAvatar } from './AccountAvatar'

interface AccountRowProps extends Pick<RowContentProps, 'hasChevron' | 'isSelected'> {
  account: Account
  onPress: (account: Account) => void
  onReenter: (account: Account) => void
}

export function AccountRow({
  account,
  hasChevron,
  isSelected,
  onPress,
  onReenter,
}: AccountRowProps): ReactElement {
  const { t } = useTranslation('accounts')
  const { formatCount } = useFormatters()
  const needsPassword = account.status === 'authFailed'
  const showsUnreadCount = account.unreadCount > 0 && !isSelected && !needsPassword
  const statusProps: Partial<RowContentProps> =
    account.status === 'ok'
      ? { title: getAccountName(t, account), subtitle: account.address, subtitleLineCount: 1 }
      : {
          subtitle: t(`status.${account.status}`),
          subtitleColor: needsPassword ? 'danger' : 'accentNotes',
        }
  return (
    <ListRow
      hasChevron={hasChevron && !needsPassword}
      isSelected={isSelected}
      leading={<AccountAvatar account={account} isSelected={isSelected} />}
      onPress={() => onPress(account)}
      title={account.address}
      titleLineCount={1}
      trailing={
        needsPassword && (
          <Button
            label={t('reenter')}
            onPress={() => onReenter(account)}
            size="small"
            variant="secondary"
          />
        )
      }
      value={showsUnreadCount ? formatCount(account.unreadCount) : undefined}
      {...statusProps}
    />
  )
}
