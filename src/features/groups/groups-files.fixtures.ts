import { browserProps } from '@/features/drive/drive.fixtures'
import { FileBrowserView } from '@/features/drive/FileBrowserView'
import { sampleFiles } from '@/features/drive/sample-files'
import { defineFixtures, noop } from '@/lib/fixtures'

const props = {
  ...browserProps,
  files: sampleFiles.map((file) => ({ ...file, uploaderPhone: '+8613900139000' })),
  group: { id: 'family', name: 'Family', subtitle: '3 members', onShowMembers: noop },
  segmentedControl: undefined,
  onBack: noop,
}

export const fixtures = defineFixtures(FileBrowserView, {
  files: props,
  empty: { ...props, files: [] },
})
