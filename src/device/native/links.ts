import { openSettings, openURL } from 'expo-linking'

import type { Links } from '../links'

export const nativeLinks: Links = {
  openUrl: async (url) => {
    await openURL(url)
  },
  openSettings,
}
