import { useQuery } from '@tanstack/react-query'
import { router, usePathname } from 'expo-router'
import { useEffect, useRef } from 'react'

import { getSupportUnreadCountOptions } from '@/api/generated/@tanstack/react-query.gen'
import { showToast } from '@/components/ui/toast-store'
import { i18n } from '@/i18n/i18n'
import { useReportUnsentWork } from '@/session/unsent-work'

import { useUnsentMessages } from './unsent-messages'

/** Announces an answer that arrives while the chat is closed, and reports unsent messages. */
export function SupportWorker(): null {
  const unreadCount = useQuery(getSupportUnreadCountOptions()).data?.unreadCount
  const previousCount = useRef(unreadCount)
  const isChatOpen = usePathname() === '/support'

  useReportUnsentWork(
    'support',
    useUnsentMessages().filter(({ status }) => status !== 'sent').length,
  )

  useEffect(() => {
    const hasNewAnswer = (unreadCount ?? 0) > (previousCount.current ?? Infinity)
    previousCount.current = unreadCount
    if (!hasNewAnswer || isChatOpen) return
    showToast({
      message: i18n.t('support:chat.answered'),
      action: { label: i18n.t('support:chat.open'), onPress: () => router.navigate('/support') },
    })
  }, [unreadCount, isChatOpen])
  return null
}
