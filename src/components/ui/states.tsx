import type { LucideIcon } from 'lucide-react-native'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import CloudOff from 'lucide-react-native/icons/cloud-off'
import SearchX from 'lucide-react-native/icons/search-x'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { type ColorName, spacing } from '@/theme/tokens'

import type { Action } from './action'
import { Button } from './button'
import { IconTile } from './icon-tile'
import { Text } from './text'

interface EmptyStateProps {
  icon: LucideIcon
  color?: ColorName
  title: string
  message?: string
  action?: Action
}

export function EmptyState({ icon, color, title, message, action }: EmptyStateProps): ReactElement {
  return (
    <View style={styles.state}>
      <IconTile color={color} icon={icon} size={44} />
      <View style={styles.texts}>
        <Text align="center" role="heading" variant="headline">
          {title}
        </Text>
        {!!message && (
          <Text align="center" color="textTertiary" variant="secondary">
            {message}
          </Text>
        )}
      </View>
      {action && <Button {...action} size="small" variant="secondary" />}
    </View>
  )
}

interface ErrorStateProps {
  message?: string
  isOffline?: boolean
  onRetry?: () => void
}

export function ErrorState({ message, isOffline, onRetry }: ErrorStateProps): ReactElement {
  const { t } = useTranslation()
  if (isOffline) {
    return (
      <EmptyState
        color="accentNotes"
        icon={CloudOff}
        message={message ?? t('states.offlineMessage')}
        title={t('states.offlineTitle')}
      />
    )
  }
  return (
    <EmptyState
      action={onRetry && { label: t('retry'), onPress: onRetry }}
      color="danger"
      icon={CircleAlert}
      message={message ?? t('states.errorMessage')}
      title={t('states.errorTitle')}
    />
  )
}

export function NoResultsState({ query }: { query: string }): ReactElement {
  const { t } = useTranslation()
  return (
    <EmptyState
      icon={SearchX}
      message={t('states.noResultsMessage', { query })}
      title={t('states.noResultsTitle')}
    />
  )
}

interface PermissionStateProps extends Pick<EmptyStateProps, 'icon' | 'title' | 'message'> {
  onGrant: () => void
}

export function PermissionState({ onGrant, ...props }: PermissionStateProps): ReactElement {
  const { t } = useTranslation()
  return (
    <EmptyState
      {...props}
      action={{ label: t('grantAccess'), onPress: onGrant }}
      color="accentNotes"
    />
  )
}

const styles = StyleSheet.create({
  state: {
    alignItems: 'center',
    flexGrow: 1,
    gap: spacing.lg,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxl,
  },
  texts: { gap: spacing.xs, maxWidth: 300, width: '100%' },
})
