import { useState } from 'react'

import { getErrorCode } from '@/api/api-error'
import { useAbortableTask } from '@/lib/use-abortable-task'

import type { AiAnswer } from './ai-model'
import { type OpenStream, readAnswer } from './answer-stream'

interface AiAnswerControls {
  answer: AiAnswer
  onGenerate: () => void
  /** Ends the request, and keeps the text that has arrived. */
  onStop: () => void
  onClear: () => void
}

/** Sends nothing until `onGenerate` is called. A new request or an unmount ends the current one. */
export function useAiAnswer(openStream: OpenStream): AiAnswerControls {
  const [answer, setAnswer] = useState<AiAnswer>({ status: 'idle' })
  const { startTask, abortTask } = useAbortableTask()

  async function generateAnswer(): Promise<void> {
    const signal = startTask()
    let text = ''
    setAnswer({ status: 'streaming', text })
    try {
      const { isTruncated } = await readAnswer(openStream, signal, (piece) => {
        text += piece
        setAnswer({ status: 'streaming', text })
      })
      if (!signal.aborted) setAnswer({ status: isTruncated ? 'truncated' : 'complete', text })
    } catch (error) {
      if (!signal.aborted) setAnswer({ status: 'failed', errorCode: getErrorCode(error) })
    }
  }

  function stopAnswer(): void {
    abortTask()
    setAnswer((current) =>
      current.status === 'streaming' ? { ...current, status: 'stopped' } : current,
    )
  }

  function clearAnswer(): void {
    abortTask()
    setAnswer({ status: 'idle' })
  }

  return {
    answer,
    onGenerate: () => void generateAnswer(),
    onStop: stopAnswer,
    onClear: clearAnswer,
  }
}
