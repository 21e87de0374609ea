import Smartphone from 'lucide-react-native/icons/smartphone'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { Account } from '@/api/generated'
import { Avatar } from '@/components/ui/avatar'

import { getAccountName } from './account-model'

interface AccountAvatarProps {
  account: Account
  isSelected?: boolean
  size?: number
}

export function AccountAvatar({ account, isSelected, size }: AccountAvatarProps): ReactElement {
  const { t } = useTranslation('accounts')
  return (
    <Avatar
      icon={account.kind === 'home' ? Smartphone : undefined}
      isEmphasized={isSelected}
      name={getAccountName(t, account)}
      size={size}
    />
  )
}
