import './preview/chinese-fonts.css'

import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { DialpostApp } from '@/root/DialpostApp'

import { DevicePanel } from './preview/DevicePanel'
import { fillSamplePhone } from './preview/sample-phone'
import { serverUrls } from './preview/server-urls'
import { previewServices } from './preview/services'
import { TextMessageBanner } from './preview/TextMessageBanner'
import { insertTestSim } from './stand-ins/carrier'

insertTestSim()
fillSamplePhone()

export default function PreviewApp(): ReactElement {
  return (
    <View style={StyleSheet.absoluteFill}>
      <DialpostApp apiUrl={serverUrls.apiUrl} services={previewServices} />
      <DevicePanel />
      <TextMessageBanner />
    </View>
  )
}
