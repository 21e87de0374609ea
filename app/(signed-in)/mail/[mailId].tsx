import { router, useLocalSearchParams } from 'expo-router'
import type { ReactElement } from 'react'

import { ReaderContainer } from '@/features/reader/ReaderContainer'

export default function MailRoute(): ReactElement {
  const { mailId } = useLocalSearchParams<{ mailId: string }>()
  return (
    <ReaderContainer
      hasBackButton
      key={mailId}
      mailId={mailId}
      onClose={router.back}
      onOpenMail={(id) => router.push(`/mail/${id}`)}
    />
  )
}
