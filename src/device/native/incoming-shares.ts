import { File } from 'expo-file-system'
import {
  clearSharedPayloads,
  getResolvedSharedPayloadsAsync,
  getSharedPayloads,
  type SharePayload,
} from 'expo-sharing'

import type { IncomingShares, SharedInFile } from '../incoming-shares'

function isFile({ shareType }: SharePayload): boolean {
  return shareType !== 'text' && shareType !== 'url'
}

async function resolveFiles(): Promise<SharedInFile[]> {
  const payloads = (await getResolvedSharedPayloadsAsync()).filter(isFile)
  return payloads.map(({ contentUri, value, originalName, contentMimeType }) => ({
    path: contentUri ?? value,
    name: originalName ?? new File(contentUri ?? value).name,
    mime: contentMimeType ?? '',
  }))
}

export const nativeIncomingShares: IncomingShares = {
  receiveShare: async (copyFiles) => {
    const payloads = getSharedPayloads()
    if (payloads.length === 0) return
    // Resolving a link would request it.
    await copyFiles(payloads.some(isFile) ? await resolveFiles() : [])
    // A share that arrived during the copy has replaced this one, and stays for the next call.
    const isSameShare = getSharedPayloads()[0]?.value === payloads[0]?.value
    if (isSameShare) clearSharedPayloads()
  },
}
