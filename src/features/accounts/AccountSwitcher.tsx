import Plus from 'lucide-react-native/icons/plus'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions, View } from 'react-native'

import type { Account } from '@/api/generated'
import { Avatar } from '@/components/ui/avatar'
import { PressableScale } from '@/components/ui/pressable-scale'
import { Text } from '@/components/ui/text'
import { minTouchSize, radius } from '@/theme/tokens'
import { createThemedStyles } from '@/theme/use-theme'

import { listShortcutAccounts } from './account-model'
import { AccountAvatar } from './AccountAvatar'

interface AccountSwitcherProps {
  accounts: Account[]
  selectedId: string | undefined
  onSelect: (account: Account) => void
  onAdd: () => void
}

const AVATAR_SIZE = 32
const MAX_BADGE_COUNT = 99

/** The avatars in the Inbox header. One tap switches the account. */
export function AccountSwitcher({
  accounts,
  selectedId,
  onSelect,
  onAdd,
}: AccountSwitcherProps): ReactElement {
  const { t } = useTranslation('accounts')
  const styles = useStyles()
  const shortcutCount = useWindowDimensions().width < 360 ? 2 : 3
  return (
    <>
      {listShortcutAccounts(accounts, selectedId, shortcutCount).map((account) => (
        <PressableScale
          aria-label={t('switchTo', { address: account.address, count: account.unreadCount })}
          aria-selected={account.id === selectedId}
          key={account.id}
          onPress={() => onSelect(account)}
          style={styles.button}
        >
          <AccountAvatar
            account={account}
            isSelected={account.id === selectedId}
            siblings={accounts}
            size={AVATAR_SIZE}
          />
          {account.id !== selectedId && <AccountBadge account={account} />}
        </PressableScale>
      ))}
      {accounts.length === 1 && (
        <PressableScale aria-label={t('add')} onPress={onAdd} style={styles.button}>
          <Avatar icon={Plus} size={AVATAR_SIZE} />
        </PressableScale>
      )}
    </>
  )
}

function AccountBadge({ account }: { account: Account }): ReactElement | null {
  const styles = useStyles()
  const { status, unreadCount } = account
  if (status !== 'authFailed' && unreadCount === 0) return null
  const countText = unreadCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : unreadCount
  return (
    <View aria-hidden style={[styles.badge, status === 'authFailed' && styles.failedBadge]}>
      <Text allowFontScaling={false} color="onPrimary" style={styles.badgeText} weight="semibold">
        {status === 'authFailed' ? '!' : countText}
      </Text>
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    alignItems: 'center',
    height: minTouchSize,
    justifyContent: 'center',
    width: minTouchSize,
  },
  badge: {
    alignItems: 'center',
    backgroundColor: colors.accentMail,
    borderColor: colors.chrome,
    borderRadius: radius.full,
    borderWidth: 2,
    minWidth: 19,
    paddingHorizontal: 3,
    position: 'absolute',
    right: -1,
    top: 0,
  },
  failedBadge: { backgroundColor: colors.danger },
  badgeText: { fontSize: 10, lineHeight: 15 },
}))
