import Smartphone from 'lucide-react-native/icons/smartphone'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { Account } from '@/api/generated'
import { Avatar } from '@/components/ui/avatar'

import { getAccountName } from './account-model'

interface AccountAvatarProps {
  account: Account
  /** The accounts shown beside it without their addresses. */
  siblings?: Account[]
  isSelected?: boolean
  size?: number
}

export function AccountAvatar({
  account,
  siblings = [],
  isSelected,
  size,
}: AccountAvatarProps): ReactElement {
  const { t } = useTranslation('accounts')
  const name = getAccountName(t, account)
  const isAmbiguous = siblings.some(
    (sibling) => sibling.id !== account.id && getAccountName(t, sibling) === name,
  )
  return (
    <Avatar
      icon={account.kind === 'home' ? Smartphone : undefined}
      isEmphasized={isSelected}
      monogram={isAmbiguous ? name.charAt(0) + account.address.charAt(0) : undefined}
      name={name}
      size={size}
    />
  )
}
