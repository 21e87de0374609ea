import { useMutation, useQuery } from '@tanstack/react-query'
import { router } from 'expo-router'
import type { ReactElement } from 'react'

import { showErrorToast } from '@/api/error-message'
import {
  getMeQueryKey,
  getSupportUnreadCountOptions,
  joinAiBetaMutation,
  listAccountsOptions,
} from '@/api/generated/@tanstack/react-query.gen'
import { queryClient } from '@/api/query-client'
import { useServices } from '@/device/services'
import { describeSignIns, findNewSessions } from '@/features/devices/device-model'
import { useSessionsQuery, useSignInNoticeStore } from '@/features/devices/sign-in-notices'
import { StorageUsageContainer } from '@/features/drive/StorageUsageContainer'
import { useCopyAddress } from '@/features/mail/use-copy-address'
import { signOutAfterConfirmation } from '@/features/sign-in/sign-out'
import { useLanguageStore } from '@/i18n/language-store'
import { useCurrentUser } from '@/session/use-current-user'
import { useAppearanceStore } from '@/theme/appearance-store'

import type { MenuItem } from './MeMenu'
import { MeView } from './MeView'
import { showAppearanceSheet, showLanguageSheet } from './preference-sheets'

function openMenuItem(item: MenuItem): void {
  if (item === 'language') showLanguageSheet()
  else if (item === 'appearance') showAppearanceSheet()
  else router.push(`/${item}`)
}

export function MeContainer(): ReactElement {
  const copyAddress = useCopyAddress()
  const services = useServices()
  const user = useCurrentUser()
  const accounts = useQuery(listAccountsOptions()).data?.items
  const sessions = useSessionsQuery().data?.items
  const unreadCount = useQuery(getSupportUnreadCountOptions()).data?.unreadCount
  const reviewedIds = useSignInNoticeStore((state) => state.reviewedIds)
  const language = useLanguageStore((state) => state.language)
  const appearance = useAppearanceStore((state) => state.appearance)
  const joinBeta = useMutation({
    ...joinAiBetaMutation(),
    onSuccess: (updatedUser) => queryClient.setQueryData(getMeQueryKey(), updatedUser),
    onError: (error) => showErrorToast(error),
  })

  return (
    <MeView
      accountCount={accounts?.length}
      appearance={appearance}
      deviceCount={sessions?.length}
      displayName={accounts?.find(({ kind }) => kind === 'home')?.displayName}
      isJoiningBeta={joinBeta.isPending}
      language={language}
      onCopyAddress={(address) => void copyAddress(address)}
      onJoinBeta={() => joinBeta.mutate({})}
      onOpenChat={() => router.push('/support')}
      onSelect={openMenuItem}
      onSignOut={() => void signOutAfterConfirmation(services)}
      signInNotice={describeSignIns(findNewSessions(sessions ?? [], reviewedIds))}
      storageUsage={<StorageUsageContainer />}
      unreadAnswerCount={unreadCount ?? 0}
      user={user}
    />
  )
}
