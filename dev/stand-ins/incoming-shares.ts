import type { IncomingShares, SharedInFile } from '@/device/incoming-shares'

import { useDeviceState } from './device-state'
import { type ChosenFile, storeChosenFile } from './file-pickers'
import { storedFiles } from './file-storage'

let waitingFiles: SharedInFile[] | undefined

/** The simulated user leaves for a chat, and shares `files` from it to this app. */
export function shareFromChat(files: ChosenFile[]): void {
  useDeviceState.setState({ lifecycleState: 'inactive' })
  waitingFiles = files.map(storeChosenFile)
  useDeviceState.setState({ lifecycleState: 'active' })
}

export const standInIncomingShares: IncomingShares = {
  receiveShare: async (copyFiles) => {
    const files = waitingFiles
    if (!files) return
    await copyFiles(files)
    files.forEach(({ path }) => storedFiles.delete(path))
    if (waitingFiles === files) waitingFiles = undefined
  },
}
