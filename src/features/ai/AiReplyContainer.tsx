import type { ReactElement } from 'react'

import { replyToMailWithAi } from '@/api/generated'
import { openComposer } from '@/features/composer/open-composer'

import { AiReplyView } from './AiReplyView'
import { useAiAnswer } from './use-ai-answer'

export function AiReplyContainer({ mailId }: { mailId: string }): ReactElement {
  const controls = useAiAnswer((options) => replyToMailWithAi({ ...options, body: { mailId } }))

  function openReply(body: string): void {
    controls.onClear()
    openComposer({ mode: 'reply', mailId, body })
  }

  return <AiReplyView {...controls} onAccept={openReply} />
}
