import { File } from 'expo-file-system'
import { startActivityAsync } from 'expo-intent-launcher'
import { shareAsync } from 'expo-sharing'
import { Platform, Share } from 'react-native'

import type { SharedFile, ShareSheet } from '../share-sheet'
import { nativeFileStorage } from './file-storage'

const FLAG_GRANT_READ_URI_PERMISSION = 1

function shareFile({ path, mime }: SharedFile): Promise<void> {
  return shareAsync(nativeFileStorage.getUri(path), { mimeType: mime })
}

async function startViewActivity({ path, mime }: SharedFile): Promise<void> {
  await startActivityAsync('android.intent.action.VIEW', {
    data: new File(nativeFileStorage.getUri(path)).contentUri,
    type: mime,
    flags: FLAG_GRANT_READ_URI_PERMISSION,
  })
}

export const nativeShareSheet: ShareSheet = {
  shareFile,
  shareLink: async ({ url, title }) => {
    // Android ignores `url`, and iOS would send a URL in `message` as plain text.
    await Share.share(Platform.OS === 'ios' ? { url } : { message: url, title }, { subject: title })
  },
  shareText: async ({ text, title }) => {
    await Share.share({ message: text, title }, { subject: title })
  },
  // iOS lists the apps that can open a file in the share sheet.
  openInOtherApp: Platform.OS === 'android' ? startViewActivity : shareFile,
}
