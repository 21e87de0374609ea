import type { QueuedUpload, UploadOwner } from './upload-queue'

const MAX_CONCURRENT_UPLOADS = 4

/** A mail or note that waits for its file goes first. */
const priorities: Record<UploadOwner, number> = {
  composer: 0,
  notes: 0,
  feedback: 0,
  drive: 1,
  vault: 1,
  backup: 2,
}

/** Chooses which of the `candidates` transfer now. Backup runs only when nothing else can. */
export function selectUploads(candidates: QueuedUpload[]): QueuedUpload[] {
  const userUploads = candidates.filter(({ owner }) => owner !== 'backup')
  return [...(userUploads.length > 0 ? userUploads : candidates)]
    .sort(
      (first, second) =>
        priorities[first.owner] - priorities[second.owner] ||
        first.sequenceNumber - second.sequenceNumber,
    )
    .slice(0, MAX_CONCURRENT_UPLOADS)
}
