import { addEventListener, getLinkingURL, openSettings, openURL } from 'expo-linking'

import type { Links } from '../links'

export const nativeLinks: Links = {
  openUrl: async (url) => {
    await openURL(url)
  },
  openSettings,
  observeIncomingUrls: (listener) => {
    const launchUrl = getLinkingURL()
    if (launchUrl) listener(launchUrl)
    const subscription = addEventListener('url', ({ url }) => listener(url))
    return () => subscription.remove()
  },
}
