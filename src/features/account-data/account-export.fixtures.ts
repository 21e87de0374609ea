import { defineFixtures, noop } from '@/lib/fixtures'

import { ExportView, type ExportViewProps } from './ExportView'

const MB = 1024 ** 2

const props: ExportViewProps = {
  estimatedBytes: { mail: 300 * MB, files: 2000 * MB },
  isOnline: true,
  onExport: noop,
  onCancel: noop,
  onBack: noop,
}

export const fixtures = defineFixtures(ExportView, {
  idle: props,
  downloading: { ...props, download: { kind: 'files', receivedBytes: 840 * MB } },
  failed: { ...props, failedKind: 'mail' },
  offline: { ...props, isOnline: false },
})
