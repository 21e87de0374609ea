import { useNetworkStore } from '@/api/connectivity'
import type { DeviceServices } from '@/device/services'
import { createSemaphore } from '@/features/uploads/semaphore'
import { getUpload, useUploadStore } from '@/features/uploads/upload-queue'

import { finishImport } from './import-completion'
import { encryptImport } from './import-encryption'
import {
  type ImportProgress,
  removeImport,
  useImportProgress,
  useImports,
  type VaultImport,
} from './import-store'
import { getVaultErrorMessage, VaultError } from './vault-error'
import { decryptMetadata, type FileMetadata } from './vault-keys'
import { useVaultSession } from './vault-session'

const MAX_SMALL_FILE_BYTES = 32 * 1024 * 1024

type Step = (signal: AbortSignal) => Promise<void>

/**
 * A lock deletes a picked copy, and a photo from the camera has no other. So a small file never waits
 * for a large one, and no picked file waits for the network.
 */
function createEncryptionScheduler(
  services: DeviceServices,
): (record: VaultImport, metadata: FileMetadata) => Step {
  const runWithMovePermit = createSemaphore(1)
  const runWithSmallFilePermit = createSemaphore(1)
  const runWithLargeFilePermit = createSemaphore(1)
  return (record, { fileKey, sizeBytes }) =>
    (signal) => {
      const encrypt = (): Promise<void> => encryptImport(services, { record, fileKey, signal })
      if (record.driveFileId) return runWithMovePermit(encrypt)
      const runWithPermit =
        sizeBytes <= MAX_SMALL_FILE_BYTES ? runWithSmallFilePermit : runWithLargeFilePermit
      const allowSleep = services.display.keepAwake()
      return runWithPermit(encrypt).finally(allowSleep)
    }
}

function describeFailure(error: unknown): ImportProgress {
  const isSourceDeleted = error instanceof VaultError && error.code === 'sourceDeleted'
  return { errorMessage: getVaultErrorMessage(error), isSourceDeleted }
}

/**
 * Takes each import through encryption, upload and verification until the returned function is
 * called. Encryption runs only while the vault is unlocked; the later steps need no key.
 */
export function startImportWorker(services: DeviceServices): () => void {
  const runningSteps = new Map<string, AbortController>()
  const createEncryptionStep = createEncryptionScheduler(services)
  let isStopped = false

  function findNextStep(record: VaultImport): Step | null {
    const upload = getUpload(record.id)
    if (upload) return upload.state === 'done' ? () => finishImport(services, record) : null
    const { session } = useVaultSession.getState()
    if (!session) return null
    if (session.vaultId !== record.vaultId) return () => removeImport(services.files, record.id)
    return createEncryptionStep(
      record,
      decryptMetadata(session.vaultKey, record.id, record.encryptedMetadata),
    )
  }

  async function runStep(id: string, step: Step): Promise<void> {
    const controller = new AbortController()
    runningSteps.set(id, controller)
    await step(controller.signal).catch((error: unknown) => {
      if (!controller.signal.aborted) useImportProgress.setState({ [id]: describeFailure(error) })
    })
    runningSteps.delete(id)
    if (!isStopped) updateSteps()
  }

  function updateSteps(): void {
    const records = useImports.getState()
    const isLocked = !useVaultSession.getState().session
    runningSteps.forEach((controller, id) => {
      if (!records[id] || (isLocked && !getUpload(id))) controller.abort()
    })
    for (const record of Object.values(records)) {
      if (runningSteps.has(record.id)) continue
      const step = !useImportProgress.getState()[record.id]?.errorMessage && findNextStep(record)
      if (step) void runStep(record.id, step)
    }
  }

  const resetProgress = (): void => useImportProgress.setState({}, true)
  const unsubscribers = [
    useImports.subscribe(updateSteps),
    useImportProgress.subscribe(updateSteps),
    useUploadStore.subscribe(updateSteps),
    useVaultSession.subscribe(resetProgress),
    useNetworkStore.subscribe(resetProgress),
  ]
  updateSteps()
  return () => {
    isStopped = true
    unsubscribers.forEach((unsubscribe) => unsubscribe())
    runningSteps.forEach((controller) => controller.abort())
    resetProgress()
  }
}
