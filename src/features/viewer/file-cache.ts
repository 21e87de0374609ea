import { getAuthorizedSource } from '@/api/client'
import {
  type DownloadOptions,
  type FileStorage,
  type LocalPath,
  USER_CACHE_DIRECTORY,
} from '@/device/file-storage'

import { type RemoteFile, toSafeFileName, type ViewableFile } from './viewer-model'

let downloadCount = 0

function getCacheDirectory(apiPath: string): LocalPath {
  return `${USER_CACHE_DIRECTORY}/downloads/${toSafeFileName(apiPath)}`
}

/** Deletes the downloaded copy of `file` and its preview. */
export async function deleteLocalCopies(files: FileStorage, file: RemoteFile): Promise<void> {
  await files.deletePath(getCacheDirectory(file.apiPath))
  if (file.previewApiPath) await files.deletePath(getCacheDirectory(file.previewApiPath))
}

/** Resolves to a local copy of `file`, and downloads it unless the cache has one. */
export async function getLocalCopy(
  files: FileStorage,
  file: ViewableFile,
  options?: DownloadOptions,
): Promise<LocalPath> {
  if ('localPath' in file) return file.localPath
  const directory = getCacheDirectory(file.apiPath)
  const path = `${directory}/${toSafeFileName(file.name)}`
  if ((await files.getSize(path)) === null) {
    // The viewer and the share action may download the same file at the same time.
    downloadCount += 1
    const downloadPath = `${directory}/.download-${downloadCount}`
    await files.downloadFile(getAuthorizedSource(file.apiPath), downloadPath, options)
    await files.moveFile(downloadPath, path)
  }
  return path
}
