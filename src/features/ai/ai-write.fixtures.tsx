import { composerProps } from '@/features/composer/composer.fixtures'
import { ComposerView, type ComposerViewProps } from '@/features/composer/ComposerView'
import { defineFixtures, noop } from '@/lib/fixtures'

import type { AiAnswer } from './ai-model'
import { AiWriteButton, AiWriteView } from './AiWriteView'

const samplePrompt = 'Say that travel is 8% over and ask for a short call'
const text =
  'One thing stands out: travel is 8% over budget.\n\nCould we have a short call before the review?'

function createProps(answer: AiAnswer, prompt = samplePrompt): ComposerViewProps {
  return {
    ...composerProps,
    toolbarButton: <AiWriteButton isOpen onPress={noop} />,
    panel: (
      <AiWriteView
        answer={answer}
        onAccept={noop}
        onChangeRequest={noop}
        onClear={noop}
        onClose={noop}
        onGenerate={noop}
        onStop={noop}
        request={{ prompt, tone: 'friendly' }}
      />
    ),
  }
}

export const fixtures = defineFixtures(ComposerView, {
  prompt: createProps({ status: 'idle' }),
  empty: createProps({ status: 'idle' }, ''),
  streaming: createProps({ status: 'streaming', text: text.slice(0, 62) }),
  answer: createProps({ status: 'complete', text }),
  truncated: createProps({
    status: 'truncated',
    text: `${text}\n\n`.repeat(4) + text.slice(0, 28),
  }),
  failed: createProps({ status: 'failed' }),
  promptTooLong: createProps({ status: 'idle' }, '请说明差旅费用超出预算的原因。'.repeat(140)),
})
