import './preview/chinese-fonts.css'
import './preview/text-areas.css'

import type { ReactElement } from 'react'
import { View } from 'react-native'

import { DialpostApp } from '@/root/DialpostApp'
import { createThemedStyles } from '@/theme/use-theme'

import { DevicePanel, HANDLE_HEIGHT } from './preview/DevicePanel'
import { fillSamplePhone } from './preview/sample-phone'
import { serverUrls } from './preview/server-urls'
import { previewServices } from './preview/services'
import { TextMessageBanner } from './preview/TextMessageBanner'
import { insertTestSim } from './stand-ins/carrier'

insertTestSim()
fillSamplePhone()

export default function PreviewApp(): ReactElement {
  const styles = useStyles()
  return (
    <View style={styles.window}>
      <DialpostApp apiUrl={serverUrls.apiUrl} services={previewServices} />
      <DevicePanel />
      <TextMessageBanner />
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  // The handle takes the position of a phone's status bar, clear of the screens' titles.
  window: {
    backgroundColor: colors.chrome,
    inset: 0,
    paddingTop: HANDLE_HEIGHT,
    position: 'absolute',
  },
}))
