import { ExpoRoot } from 'expo-router'
import type { ReactElement } from 'react'

import { AppRuntime, type AppSettings } from './AppRuntime'

const routes = require.context('../../app')

/** The whole app. An entry point supplies the device services and the server's address. */
export function DialpostApp(settings: AppSettings): ReactElement {
  return (
    <AppRuntime {...settings}>
      <ExpoRoot context={routes} />
    </AppRuntime>
  )
}
