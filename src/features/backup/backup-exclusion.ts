import { type DriveFile, excludeFromBackup } from '@/api/generated'

import { getPhotoIndex } from './backup-store'

/** Keeps a file that moves to the vault out of every later backup. The server forgets its hash. */
export async function excludeFileFromBackup({ id, sha256 }: DriveFile): Promise<void> {
  await excludeFromBackup({ path: { id } })
  if (sha256) await getPhotoIndex().markInVault(sha256)
}
