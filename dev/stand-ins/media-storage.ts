import { sha256 } from '@noble/hashes/sha2.js'
import { bytesToHex, concatBytes } from '@noble/hashes/utils.js'

import { ApiError } from '@/api/api-error'
import type { NewUpload, Upload } from '@/api/generated'
import type { UploadApi } from '@/features/uploads/upload-api'

interface StoredUpload extends NewUpload {
  parts: Map<number, Uint8Array>
  /** Set once the upload is complete. */
  content?: Uint8Array
}

function createError(status: number, code: string, existingId?: string): ApiError {
  return new ApiError({ status, code, existingId, title: code, detail: 'media storage stand-in' })
}

/** The server's upload calls in memory: it tracks quota and part numbers, and checks SHA-256. */
export class MemoryMediaStorage implements UploadApi {
  readonly uploads = new Map<string, StoredUpload>()

  constructor(
    public quotaBytes: number,
    private readonly partSizeBytes: number,
  ) {}

  /** Includes the reservations of unfinished uploads. */
  getUsedBytes(): number {
    return [...this.uploads.values()].reduce((sum, { sizeBytes }) => sum + sizeBytes, 0)
  }

  async createUpload(newUpload: NewUpload & { id: string }): Promise<Upload> {
    const { id } = newUpload
    if (!this.uploads.has(id)) {
      const duplicate = [...this.uploads.values()].find(
        (stored) =>
          stored.content &&
          stored.sha256 === newUpload.sha256 &&
          stored.parentId === newUpload.parentId,
      )
      if (duplicate) throw createError(409, 'duplicateFile', duplicate.id)
      if (this.getUsedBytes() + newUpload.sizeBytes > this.quotaBytes) {
        throw createError(413, 'storageFull')
      }
      this.uploads.set(id, { ...newUpload, parts: new Map() })
    }
    const upload = this.getUpload(id)
    if (upload.sha256 !== newUpload.sha256) throw createError(409, 'uploadMismatch')
    return {
      id,
      partSizeBytes: this.partSizeBytes,
      partCount: this.countParts(upload),
      confirmedParts: [...upload.parts.keys()],
      isComplete: upload.content !== undefined,
    }
  }

  async uploadPart(
    id: string,
    partNumber: number,
    bytes: Uint8Array,
    signal: AbortSignal,
  ): Promise<void> {
    signal.throwIfAborted()
    const upload = this.getUpload(id)
    if (partNumber < 1 || partNumber > this.countParts(upload)) {
      throw createError(400, 'invalidPartNumber')
    }
    const remainingBytes = upload.sizeBytes - (partNumber - 1) * this.partSizeBytes
    if (bytes.length !== Math.min(this.partSizeBytes, remainingBytes)) {
      throw createError(400, 'partSizeMismatch')
    }
    upload.parts.set(partNumber, bytes)
  }

  async completeUpload(id: string): Promise<void> {
    const upload = this.getUpload(id)
    if (upload.parts.size < this.countParts(upload)) throw createError(409, 'partsMissing')
    const parts = [...upload.parts].sort(([first], [second]) => first - second)
    const content = concatBytes(...parts.map(([, bytes]) => bytes))
    if (bytesToHex(sha256(content)) !== upload.sha256) {
      this.uploads.delete(id)
      throw createError(400, 'checksumMismatch')
    }
    upload.content = content
  }

  async cancelUpload(id: string): Promise<void> {
    if (!this.uploads.get(id)?.content) this.uploads.delete(id)
  }

  private getUpload(id: string): StoredUpload {
    const upload = this.uploads.get(id)
    if (!upload) throw createError(404, 'notFound')
    return upload
  }

  private countParts({ sizeBytes }: StoredUpload): number {
    return Math.ceil(sizeBytes / this.partSizeBytes)
  }
}
