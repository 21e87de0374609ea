import { useState } from 'react'

import type { ComposerViewProps } from '@/features/composer/ComposerView'
import type { ReaderViewProps } from '@/features/reader/ReaderView'
import { useIsAiBetaMember } from '@/session/use-current-user'

import type { WriteRequest } from './ai-model'
import { AiReplyContainer } from './AiReplyContainer'
import { AiSummaryContainer } from './AiSummaryContainer'
import { AiWriteContainer } from './AiWriteContainer'
import { AiWriteButton } from './AiWriteView'

export function useReaderAiSlots(mailId: string): Pick<ReaderViewProps, 'panel' | 'replyAction'> {
  const isMember = useIsAiBetaMember()
  if (!isMember) return {}
  return {
    panel: <AiSummaryContainer mailId={mailId} />,
    replyAction: <AiReplyContainer mailId={mailId} />,
  }
}

export function useComposerAiSlots(
  insertText: (text: string) => void,
): Pick<ComposerViewProps, 'panel' | 'toolbarButton'> {
  const isMember = useIsAiBetaMember()
  const [isOpen, setIsOpen] = useState(false)
  // Held here, so that closing the panel does not lose the prompt.
  const [request, setRequest] = useState<WriteRequest>({ prompt: '', tone: 'friendly' })
  if (!isMember) return {}

  function acceptAnswer(text: string): void {
    insertText(text)
    setRequest({ ...request, prompt: '' })
    setIsOpen(false)
  }

  return {
    toolbarButton: <AiWriteButton isOpen={isOpen} onPress={() => setIsOpen(!isOpen)} />,
    panel: isOpen && (
      <AiWriteContainer
        onAccept={acceptAnswer}
        onChangeRequest={setRequest}
        onClose={() => setIsOpen(false)}
        request={request}
      />
    ),
  }
}
