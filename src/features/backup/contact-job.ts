import { format } from 'date-fns/format'

import { getErrorCode } from '@/api/api-error'
import { createFetch } from '@/api/client'
import { downloadFile, getFileDetails, listTimeline } from '@/api/generated'
import type { AddressBook, Contact } from '@/device/address-book'
import type { DeviceServices } from '@/device/services'
import { throwIfAborted } from '@/lib/abort'
import { createUserStore } from '@/storage/user-store'

import { EXPORT_DIRECTORY } from './asset-content'
import { JobInterruption, type JobRun } from './backup-job'
import { removeJobUploads, uploadResource } from './backup-uploads'
import { listMissingContacts } from './contact-matching'
import { formatVCards, parseVCards } from './vcard'

const SNAPSHOT_PATH = `${EXPORT_DIRECTORY}/contacts.vcf`
const DOWNLOAD_TIMEOUT_MS = 120_000

/** The hash of the contacts, without a revision time, that this phone last saw in `fileId`. */
const useLastSnapshot = createUserStore('lastContactSnapshot', { sha256: '', fileId: '' })

async function downloadSnapshot(id: string, signal?: AbortSignal): Promise<Contact[]> {
  const fetch = createFetch(DOWNLOAD_TIMEOUT_MS)
  const { data } = await downloadFile({ path: { id }, parseAs: 'text', fetch, signal })
  return parseVCards(String(data))
}

/** Without an answer from the server, the last snapshot counts as still in the drive. */
async function isStillBackedUp(contentHash: string, signal: AbortSignal): Promise<boolean> {
  const { sha256, fileId } = useLastSnapshot.getState()
  if (sha256 !== contentHash) return false
  return getFileDetails({ path: { id: fileId }, signal }).then(
    () => true,
    (error: unknown) => getErrorCode(error) !== 'notFound',
  )
}

/** Finds the latest snapshot if it holds `cards`. After a reinstall, only the server knows it. */
async function findSnapshotId(cards: string, signal: AbortSignal): Promise<string | null> {
  const { data } = await listTimeline({ query: { source: 'backup_contact', limit: 1 }, signal })
  const [latestFile] = data.items
  if (!latestFile) return null
  const latestCards = formatVCards(await downloadSnapshot(latestFile.id, signal))
  return latestCards === cards ? latestFile.id : null
}

/** Writes a dated snapshot when the contacts differ from the last one. */
export async function backUpContacts(
  { addressBook, files }: DeviceServices,
  run: JobRun,
): Promise<void> {
  async function writeSnapshot(cards: string): Promise<string> {
    await files.writeBytes(SNAPSHOT_PATH, new TextEncoder().encode(cards))
    return files.computeSha256(SNAPSHOT_PATH)
  }

  const access = await addressBook.getAccess()
  if (access === 'denied') throw new JobInterruption('failed', 'accessDenied')
  const contacts = await addressBook.listContacts()
  const cards = formatVCards(contacts)
  const contentHash = await writeSnapshot(cards)
  const hasChanged = contacts.length > 0 && !(await isStillBackedUp(contentHash, run.signal))
  const itemsTotal = contacts.length
  run.report({
    itemsTotal,
    itemsDone: hasChanged ? 0 : itemsTotal,
    isLimited: access === 'limited',
  })
  await removeJobUploads('contacts')
  if (!hasChanged) return

  run.requireConnection()
  let fileId = await findSnapshotId(cards, run.signal)
  if (!fileId) {
    // Without the time, the drive would refuse a return to earlier contacts as a duplicate file.
    const now = new Date()
    const sha256 = await writeSnapshot(formatVCards(contacts, now.toISOString()))
    const name = `Contacts ${format(now, 'yyyy-MM-dd HH.mm')}.vcf`
    const resource = { path: SNAPSHOT_PATH, name, sha256 }
    fileId = await uploadResource(files, resource, { source: 'backup_contact' }, run.signal)
  }
  throwIfAborted(run.signal)
  useLastSnapshot.setState({ sha256: contentHash, fileId })
  run.report({ itemsDone: itemsTotal })
}

/** Resolves to the contacts of the snapshot that the phone lacks. It needs full access. */
export async function planRestore(addressBook: AddressBook, fileId: string): Promise<Contact[]> {
  return listMissingContacts(await downloadSnapshot(fileId), await addressBook.listContacts())
}
