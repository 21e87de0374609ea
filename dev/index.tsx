import { registerRootComponent } from 'expo'
import { lazy } from 'react'
import { Platform } from 'react-native'

// Each branch loads on demand, so the browser never loads a native adapter.
const DevApp = lazy(() => {
  if (Platform.OS !== 'web') return import('./phone-app')
  if (window.location.pathname === '/gallery') return import('./gallery/GalleryApp')
  return import('./preview-app')
})

registerRootComponent(DevApp)
