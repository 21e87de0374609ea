import Constants from 'expo-constants'
import type { ReactElement } from 'react'

import { nativeServices } from '@/device/native/services'
import type { DeviceServices } from '@/device/services'
import { defineBackgroundBackup } from '@/features/backup/background-backup'
import { DialpostApp } from '@/root/DialpostApp'

import { getDevServerUrls } from './dev-server-urls'
import { insertTestSim, standInCarrier } from './stand-ins/carrier'
import { createFakePush } from './fakePush'

// The dev server runs on the computer that serves this bundle.
const { apiUrl } = getDevServerUrls(new URL(`http://${Constants.expoConfig?.hostUri}`).hostname)

const services: DeviceServices = {
  ...nativeServices,
  carrier: standInCarrier,
  push: createFakePush(),
}

insertTestSim()
defineBackgroundBackup(services, apiUrl)

export default function PhoneApp(): ReactElement {
  return <DialpostApp apiUrl={apiUrl} services={services} />
}
