import type { ReactElement } from 'react'

import { summariseMailWithAi } from '@/api/generated'

import { AiSummaryView } from './AiSummaryView'
import { useAiAnswer } from './use-ai-answer'

export function AiSummaryContainer({ mailId }: { mailId: string }): ReactElement {
  const controls = useAiAnswer((options) => summariseMailWithAi({ ...options, body: { mailId } }))
  return <AiSummaryView {...controls} />
}
