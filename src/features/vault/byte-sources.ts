import { createFetch } from '@/api/client'
import { downloadFile, type DriveFile } from '@/api/generated'
import type { FileStorage, LocalPath } from '@/device/file-storage'

import type { ByteSource } from './file-format'
import { VaultError } from './vault-error'

const RANGE_TIMEOUT_MS = 120_000

function checkLength(bytes: Uint8Array, length: number): Uint8Array {
  if (bytes.length === length) return bytes
  throw new VaultError('interrupted', `read ${bytes.length} bytes, expected length=${length}`)
}

export async function openLocalSource(files: FileStorage, path: LocalPath): Promise<ByteSource> {
  const sizeBytes = await files.getSize(path)
  if (sizeBytes === null) throw new VaultError('interrupted', `path=${path} does not exist`)
  return {
    sizeBytes,
    readRange: async (offset, length) =>
      checkLength(await files.readRange(path, offset, length), length),
  }
}

/** Reads ranges of a server file into memory, so that no copy of it reaches the disk. */
export function openRemoteSource(
  { id, sizeBytes }: Pick<DriveFile, 'id' | 'sizeBytes'>,
  signal: AbortSignal,
): ByteSource {
  return {
    sizeBytes,
    readRange: async (offset, length) => {
      const { data } = await downloadFile({
        path: { id },
        headers: { Range: `bytes=${offset}-${offset + length - 1}` },
        fetch: createFetch(RANGE_TIMEOUT_MS),
        parseAs: 'arrayBuffer',
        signal,
      })
      // The generated type describes the default parser, not `parseAs`.
      return checkLength(new Uint8Array(data as unknown as ArrayBuffer), length)
    },
  }
}
