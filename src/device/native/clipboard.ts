import { setStringAsync } from 'expo-clipboard'

import type { Clipboard } from '../clipboard'

export const nativeClipboard: Clipboard = {
  setText: async (text) => {
    await setStringAsync(text)
  },
}
