import { File } from 'expo-file-system'
import {
  clearSharedPayloads,
  getResolvedSharedPayloadsAsync,
  getSharedPayloads,
  type SharePayload,
} from 'expo-sharing'
import { Platform } from 'react-native'

import type { IncomingShares, SharedInFile } from '../incoming-shares'

/** The share extension has already copied the files. Resolving would request any link among them. */
function listIosFiles(payloads: SharePayload[]): SharedInFile[] {
  return payloads
    .filter(({ shareType }) => shareType !== 'text' && shareType !== 'url')
    .map(({ value, mimeType = '' }) => ({
      path: value,
      name: new File(value).name,
      mime: mimeType,
    }))
}

/** A CSV or vCard file has the share type `text` too, so only a `contentUri` marks a file. */
async function resolveAndroidFiles(payloads: SharePayload[]): Promise<SharedInFile[]> {
  // Resolving a link would request it. Android shares a link without files.
  if (payloads.some(({ shareType }) => shareType === 'url')) return []
  const resolvedPayloads = await getResolvedSharedPayloadsAsync()
  return resolvedPayloads.flatMap(({ contentUri, originalName, contentMimeType }) =>
    contentUri ? [{ path: contentUri, name: originalName ?? '', mime: contentMimeType ?? '' }] : [],
  )
}

export const nativeIncomingShares: IncomingShares = {
  receiveShare: async (copyFiles) => {
    const payloads = getSharedPayloads()
    if (payloads.length === 0) return
    try {
      const isIos = Platform.OS === 'ios'
      await copyFiles(isIos ? listIosFiles(payloads) : await resolveAndroidFiles(payloads))
    } finally {
      // A share that arrived during the copy has replaced this one, and stays for the next call.
      const isSameShare = getSharedPayloads()[0]?.value === payloads[0]?.value
      if (isSameShare) clearSharedPayloads()
    }
  },
}
