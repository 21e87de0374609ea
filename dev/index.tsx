import { registerRootComponent } from 'expo'
import { lazy } from 'react'
import { Platform } from 'react-native'

// Metro drops the other platform's branch, so the browser never loads a native adapter.
const DevApp = lazy(() => {
  if (Platform.OS !== 'web') return import('./phone-app')
  return import('./preview-app')
})

registerRootComponent(DevApp)
