import type { PickedFile } from './file-pickers'

export type SharedInFile = Omit<PickedFile, 'sizeBytes'>

/** What other apps send to this one through the system share sheet. */
export interface IncomingShares {
  /**
   * Calls `copyFiles` if a share is waiting, and discards the share afterwards, files included.
   * A share of text or links has no files.
   */
  receiveShare: (copyFiles: (files: SharedInFile[]) => Promise<void>) => Promise<void>
}
