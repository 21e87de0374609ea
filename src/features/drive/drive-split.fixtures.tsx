import { SplitView } from '@/components/ui/split-view'
import { FileViewerView } from '@/features/viewer/FileViewerView'
import { imageViewerProps } from '@/features/viewer/viewer.fixtures'
import { defineFixtures } from '@/lib/fixtures'

import { browserProps } from './drive.fixtures'
import { FileBrowserView } from './FileBrowserView'

export const fixtures = defineFixtures(
  SplitView,
  {
    open: {
      list: <FileBrowserView {...browserProps} openFileId="West Lake.heic" />,
      detail: <FileViewerView {...imageViewerProps} backIcon="close" />,
      placeholder: null,
    },
  },
  { tab: 'drive' },
)
