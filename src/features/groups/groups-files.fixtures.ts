import { browserProps } from '@/features/drive/drive.fixtures'
import { FileBrowserView } from '@/features/drive/FileBrowserView'
import { sampleFiles } from '@/features/drive/sample-files'
import { i18n } from '@/i18n/i18n'
import { defineFixtures, noop } from '@/lib/fixtures'

const props = {
  ...browserProps,
  files: sampleFiles.map((file) => ({ ...file, uploaderPhone: '+8613900139000' })),
  group: {
    id: 'family',
    name: 'Family',
    subtitle: i18n.t('groups:memberCount', { count: 3 }),
    onShowMembers: noop,
  },
  segmentedControl: undefined,
  onBack: noop,
}

export const fixtures = defineFixtures(FileBrowserView, {
  files: props,
  empty: { ...props, files: [] },
})
