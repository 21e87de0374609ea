import { drawLandscape } from '@/features/drive/sample-files'
import { defineFixtures, noop } from '@/lib/fixtures'

import { AudioControls } from './AudioControls'
import { FileViewerView, type FileViewerViewProps } from './FileViewerView'
import type { FileContent } from './use-file-content'

function createProps(
  name: string,
  content: FileContent,
  sizeBytes = 3_250_000,
): FileViewerViewProps {
  return {
    file: { name, mime: '', sizeBytes, apiPath: '' },
    content,
    renderMedia: () => (
      <AudioControls
        durationMs={1_140_000}
        onPause={noop}
        onPlay={noop}
        onSeek={noop}
        positionMs={392_000}
        state="playing"
      />
    ),
    onBack: noop,
    onShare: noop,
    onOpenInOtherApp: noop,
    onRetry: noop,
    onDecodeError: noop,
  }
}

export const imageViewerProps: FileViewerViewProps = {
  ...createProps('West Lake.heic', { kind: 'image', source: drawLandscape('#bae6fd', '#3f7d6b') }),
  position: { index: 1, fileCount: 6, onChange: noop },
}

const lines = [
  'Packing list',
  '',
  '- Passport',
  '- Train tickets, car 5, seat 12F',
  '- 雨伞和充电器',
]

export const fixtures = defineFixtures(FileViewerView, {
  image: imageViewerProps,
  audio: createProps('Interview.m4a', { kind: 'audio', source: { uri: '' } }),
  text: createProps('Packing list.txt', { kind: 'text', lines }, 84),
  downloading: createProps('Launch plan.pdf', { kind: 'loading', receivedBytes: 1_200_000 }),
  otherType: createProps('华东区域第一季度预算表（最终修订版）.xlsx', { kind: 'other' }),
  undecodable: createProps('Site visit.mov', { kind: 'undecodable' }),
  emptyFile: createProps('Untitled.txt', { kind: 'empty' }, 0),
  error: createProps('Launch plan.pdf', { kind: 'downloadFailed' }),
  offline: createProps('Launch plan.pdf', { kind: 'offline' }),
})
