import { type BackupHashCheck, checkBackupHashes, listDeletedBackupHashes } from '@/api/generated'
import { splitIntoBatches } from '@/lib/batches'

const MAX_HASHES_PER_REQUEST = 1000

/** Asks the server. The answer is never cached. */
export async function checkHashes(hashes: string[], signal: AbortSignal): Promise<BackupHashCheck> {
  const check: BackupHashCheck = { storedHashes: [], deletedHashes: [], excludedHashes: [] }
  for (const batch of splitIntoBatches(hashes, MAX_HASHES_PER_REQUEST)) {
    const { data } = await checkBackupHashes({ body: { hashes: batch }, signal })
    check.storedHashes.push(...data.storedHashes)
    check.deletedHashes.push(...data.deletedHashes)
    check.excludedHashes.push(...data.excludedHashes)
  }
  return check
}

export async function listDeletedHashes(): Promise<Set<string>> {
  const hashes = new Set<string>()
  let cursor: string | undefined
  do {
    const { data } = await listDeletedBackupHashes({ query: { cursor } })
    data.items.forEach((hash) => hashes.add(hash))
    cursor = data.nextCursor
  } while (cursor)
  return hashes
}
