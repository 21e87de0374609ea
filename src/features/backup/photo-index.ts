/** What the backup knows about the version of an asset that was modified at `modifiedAtMs`. */
export type IndexEntry = BackedUpEntry | FailedEntry

export interface BackedUpEntry {
  modifiedAtMs: number
  /** The SHA-256 of each resource. */
  hashes: string[]
  sizeBytes: number
  /** Why the backup holds less than the phone does. */
  limitation?: 'partial' | 'locationStripped'
  /** The user deleted the asset's files from the drive, and then asked to back it up again. */
  isUploadRequested?: boolean
  /** The user moved one of the asset's files to the vault. */
  isInVault?: boolean
}

interface FailedEntry {
  modifiedAtMs: number
  name: string
  errorCode: string
  failedAtMs: number
}

interface IndexStorage {
  getItem: (key: string) => string | null
  setItem: (key: string, value: string) => Promise<void>
}

/** AsyncStorage on Android cannot read an entry over 2 MB. 50,000 photos give shards of 40 KB. */
const SHARD_COUNT = 256

function getShardNumber(assetId: string): number {
  let hash = 0
  for (let index = 0; index < assetId.length; index += 1) {
    hash = (hash * 31 + assetId.charCodeAt(index)) % 65_521
  }
  return hash % SHARD_COUNT
}

export function isBackedUp(entry: IndexEntry | undefined): entry is BackedUpEntry {
  return entry !== undefined && 'hashes' in entry
}

/** The entries by asset ID. It spares reading unchanged assets, and never justifies a deletion. */
export class PhotoIndex {
  private readonly shards = new Map<number, Map<string, IndexEntry>>()

  constructor(private readonly storage: IndexStorage) {}

  getEntry(assetId: string): IndexEntry | undefined {
    return this.loadShard(getShardNumber(assetId)).get(assetId)
  }

  listEntries(): [assetId: string, entry: IndexEntry][] {
    return Array.from({ length: SHARD_COUNT }, (_, number) => [...this.loadShard(number)]).flat()
  }

  /** Resolves when the entry is on disk. */
  putEntry(assetId: string, entry: IndexEntry): Promise<void> {
    const shardNumber = getShardNumber(assetId)
    this.loadShard(shardNumber).set(assetId, entry)
    return this.saveShard(shardNumber)
  }

  /** Makes the next run upload these assets, although the user deleted their copies. */
  requestUploads(assetIds: string[]): Promise<void> {
    return this.updateEntries(assetIds, { isUploadRequested: true })
  }

  markInVault(sha256: string): Promise<void> {
    const assetIds = this.listEntries()
      .filter(([, entry]) => isBackedUp(entry) && entry.hashes.includes(sha256))
      .map(([assetId]) => assetId)
    return this.updateEntries(assetIds, { isInVault: true })
  }

  removeEntries(assetIds: string[]): Promise<void> {
    assetIds.forEach((assetId) => this.loadShard(getShardNumber(assetId)).delete(assetId))
    return this.saveShardsOfAssets(assetIds)
  }

  private updateEntries(assetIds: string[], changes: Partial<BackedUpEntry>): Promise<void> {
    for (const assetId of assetIds) {
      const shard = this.loadShard(getShardNumber(assetId))
      const entry = shard.get(assetId)
      if (isBackedUp(entry)) shard.set(assetId, { ...entry, ...changes })
    }
    return this.saveShardsOfAssets(assetIds)
  }

  private async saveShardsOfAssets(assetIds: string[]): Promise<void> {
    const shardNumbers = [...new Set(assetIds.map(getShardNumber))]
    await Promise.all(shardNumbers.map((number) => this.saveShard(number)))
  }

  private loadShard(number: number): Map<string, IndexEntry> {
    const shard =
      this.shards.get(number) ??
      new Map<string, IndexEntry>(JSON.parse(this.storage.getItem(`photoIndex/${number}`) ?? '[]'))
    this.shards.set(number, shard)
    return shard
  }

  private saveShard(number: number): Promise<void> {
    return this.storage.setItem(`photoIndex/${number}`, JSON.stringify([...this.loadShard(number)]))
  }
}
