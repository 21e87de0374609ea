import type { Attachment } from '@/api/generated'
import type { RemoteFile } from '@/features/viewer/viewer-model'

export function toAttachmentFile({ id, name, mime, sizeBytes }: Attachment): RemoteFile {
  return { name, mime, sizeBytes, apiPath: `/attachments/${id}` }
}
