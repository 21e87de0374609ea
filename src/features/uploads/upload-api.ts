import { createFetch } from '@/api/client'
import {
  cancelUpload,
  completeUpload,
  createUpload,
  type NewUpload,
  type Upload,
  uploadPart,
} from '@/api/generated'

/** The server's upload calls. Each rejects with an `ApiError`. */
export interface UploadApi {
  /** Starts the upload, or returns the progress of the upload with that ID. */
  createUpload: (upload: NewUpload & { id: string }, signal: AbortSignal) => Promise<Upload>
  uploadPart: (
    id: string,
    partNumber: number,
    bytes: Uint8Array<ArrayBuffer>,
    signal: AbortSignal,
  ) => Promise<void>
  completeUpload: (id: string, signal: AbortSignal) => Promise<void>
  cancelUpload: (id: string) => Promise<void>
}

// Ends a stalled request, yet lets four concurrent parts through at 150 kbit/s.
const fetchWithTransferTimeout = createFetch(30 * 60_000)

export const serverUploadApi: UploadApi = {
  createUpload: async (body, signal) => (await createUpload({ body, signal })).data,
  uploadPart: async (id, n, bytes, signal) => {
    // The generated type names a Blob, which React Native cannot build from bytes.
    const body = bytes as unknown as Blob
    await uploadPart({ path: { id, n }, body, signal, fetch: fetchWithTransferTimeout })
  },
  completeUpload: async (id, signal) => {
    await completeUpload({ path: { id }, signal, fetch: fetchWithTransferTimeout })
  },
  cancelUpload: async (id) => {
    await cancelUpload({ path: { id } })
  },
}
