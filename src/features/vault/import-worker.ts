import { useNetworkStore } from '@/api/connectivity'
import type { DeviceServices } from '@/device/services'
import { createSemaphore } from '@/features/uploads/semaphore'
import { getUpload, useUploadStore } from '@/features/uploads/upload-queue'

import { encryptImport, finishImport } from './import-steps'
import {
  IMPORTS_DIRECTORY,
  removeImport,
  useImportProgress,
  useImports,
  type VaultImport,
} from './import-store'
import { getVaultErrorMessage } from './vault-error'
import { decryptMetadata } from './vault-keys'
import { useVaultSession } from './vault-session'

type Step = (signal: AbortSignal) => Promise<void>

/**
 * Takes each import through encryption, upload and verification until the returned function is
 * called. An encryption starts only while the vault is unlocked. It outlasts a lock, with nothing
 * but its own file's key, because finishing is what removes the picker's plaintext copy.
 */
export function startImportWorker(services: DeviceServices): () => void {
  const runningSteps = new Map<string, AbortController>()
  const runWithEncryptionPermit = createSemaphore(1)

  function findNextStep(record: VaultImport): Step | null {
    const upload = getUpload(record.id)
    if (upload) return upload.state === 'done' ? () => finishImport(services, record) : null
    const { session } = useVaultSession.getState()
    if (!session) return null
    if (session.vaultId !== record.vaultId) return () => removeImport(services.files, record.id)
    const { fileKey } = decryptMetadata(session.vaultKey, record.id, record.encryptedMetadata)
    return (signal) =>
      runWithEncryptionPermit(() => encryptImport(services, { record, fileKey, signal }))
  }

  async function runStep(id: string, step: Step): Promise<void> {
    const controller = new AbortController()
    runningSteps.set(id, controller)
    await step(controller.signal).catch((error: unknown) => {
      if (controller.signal.aborted) return
      useImportProgress.setState({ [id]: { errorMessage: getVaultErrorMessage(error) } })
    })
    runningSteps.delete(id)
    if (!controller.signal.aborted) updateSteps()
  }

  function updateSteps(): void {
    const records = useImports.getState()
    runningSteps.forEach((controller, id) => {
      if (!records[id]) controller.abort()
    })
    for (const record of Object.values(records)) {
      if (runningSteps.has(record.id)) continue
      const step = !useImportProgress.getState()[record.id]?.errorMessage && findNextStep(record)
      if (step) void runStep(record.id, step)
    }
  }

  const clearErrors = (): void => useImportProgress.setState({}, true)
  const unsubscribers = [
    useImports.subscribe(updateSteps),
    useImportProgress.subscribe(updateSteps),
    useUploadStore.subscribe(updateSteps),
    useVaultSession.subscribe(clearErrors),
    useNetworkStore.subscribe(clearErrors),
  ]
  // A launch that ended between taking a picker's copy and saving its record left the copy behind.
  if (Object.keys(useImports.getState()).length === 0)
    void services.files.deletePath(IMPORTS_DIRECTORY)
  updateSteps()
  return () => {
    unsubscribers.forEach((unsubscribe) => unsubscribe())
    runningSteps.forEach((controller) => controller.abort())
    clearErrors()
  }
}
