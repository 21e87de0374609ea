import { router } from 'expo-router'
import { useEffect } from 'react'

import { showToast } from '@/components/ui/toast-store'
import { i18n } from '@/i18n/i18n'

import { describeSignIns, findNewSessions } from './device-model'
import { useSessionsQuery, useSignInNoticeStore } from './sign-in-notices'

const NOTICE_DURATION_MS = 8_000

/**
 * Announces each sign-in on another device once. A `sessions` event refetches the list, so one
 * comparison covers both live sign-ins and those that happened while this device was offline.
 */
export function SignInNoticeWorker(): null {
  const sessions = useSessionsQuery().data?.items

  useEffect(() => {
    if (!sessions) return
    const { announcedIds } = useSignInNoticeStore.getState()
    const message = describeSignIns(findNewSessions(sessions, announcedIds))
    if (!message) return
    useSignInNoticeStore.setState({ announcedIds: sessions.map(({ id }) => id) })
    showToast({
      message,
      action: { label: i18n.t('devices:review'), onPress: () => router.navigate('/devices') },
      durationMs: NOTICE_DURATION_MS,
    })
  }, [sessions])
  return null
}
