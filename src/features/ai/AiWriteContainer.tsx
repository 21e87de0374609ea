import type { ReactElement } from 'react'
import { Keyboard } from 'react-native'

import { writeMailWithAi } from '@/api/generated'

import { AiWriteView, type AiWriteViewProps } from './AiWriteView'
import { useAiAnswer } from './use-ai-answer'

export function AiWriteContainer(
  props: Pick<AiWriteViewProps, 'request' | 'onChangeRequest' | 'onAccept' | 'onClose'>,
): ReactElement {
  const body = { ...props.request, prompt: props.request.prompt.trim() }
  const controls = useAiAnswer((options) => writeMailWithAi({ ...options, body }))

  function generateAnswer(): void {
    Keyboard.dismiss()
    controls.onGenerate()
  }

  return <AiWriteView {...props} {...controls} onGenerate={generateAnswer} />
}
