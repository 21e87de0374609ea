import { router } from 'expo-router'
import type { ReactElement } from 'react'

import { replyToMailWithAi } from '@/api/generated'

import { AiReplyView } from './AiReplyView'
import { useAiAnswer } from './use-ai-answer'

export function AiReplyContainer({ mailId }: { mailId: string }): ReactElement {
  const controls = useAiAnswer((options) => replyToMailWithAi({ ...options, body: { mailId } }))

  function openComposer(body: string): void {
    controls.onClear()
    router.push({ pathname: '/compose', params: { mode: 'reply', mailId, body } })
  }

  return <AiReplyView {...controls} onAccept={openComposer} />
}
