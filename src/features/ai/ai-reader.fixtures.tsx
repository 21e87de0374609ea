import Share from 'lucide-react-native/icons/share'

import { IconButton } from '@/components/ui/icon-button'
import { readerProps } from '@/features/reader/reader.fixtures'
import { ReaderView, type ReaderViewProps } from '@/features/reader/ReaderView'
import { defineFixtures, noop } from '@/lib/fixtures'

import type { AiAnswer } from './ai-model'
import { AiReplyView } from './AiReplyView'
import { AiSummaryView } from './AiSummaryView'

const idle: AiAnswer = { status: 'idle' }
const controls = { onGenerate: noop, onStop: noop, onClear: noop }
const summary =
  'The review moves to Thursday at 14:00. Lin needs your budget figures by Wednesday noon.'
const reply =
  'Hi Lin,\n\nThursday at 14:00 works for me. You’ll have the figures by Wednesday noon.'

function createProps(summaryAnswer: AiAnswer, replyAnswer: AiAnswer = idle): ReaderViewProps {
  return {
    ...readerProps,
    panel: <AiSummaryView {...controls} answer={summaryAnswer} />,
    replyAction: <AiReplyView {...controls} answer={replyAnswer} onAccept={noop} />,
    shareAction: <IconButton icon={Share} label="Share" onPress={noop} variant="filled" />,
  }
}

export const fixtures = defineFixtures(ReaderView, {
  idle: createProps(idle),
  summary: createProps({ status: 'complete', text: summary }),
  summaryStreaming: createProps({ status: 'streaming', text: summary.slice(0, 48) }),
  summaryTruncated: createProps({ status: 'truncated', text: summary.slice(0, 68) }),
  summaryFailed: createProps({ status: 'failed' }),
  summaryRefused: createProps({ status: 'failed', errorCode: 'aiInputTooLong' }),
  reply: createProps(idle, { status: 'complete', text: reply }),
  replyWaiting: createProps(idle, { status: 'streaming', text: '' }),
  replyStopped: createProps(idle, {
    status: 'stopped',
    text: '林伟你好，\n\n周四下午两点没问题，预算',
  }),
  replyFailed: createProps(idle, { status: 'failed' }),
})
