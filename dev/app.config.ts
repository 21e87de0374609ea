import type { ExpoConfig } from 'expo/config'

import appConfig from '../app.json'

const { name, slug, scheme, version, experiments } = appConfig.expo

// This project only serves JavaScript. Native settings apply when the root project is built.
const config: ExpoConfig = {
  name,
  slug,
  scheme,
  version,
  experiments,
  platforms: ['ios', 'android', 'web'],
  userInterfaceStyle: 'automatic',
  web: { output: 'single' },
}

export default config
