import { useQuery } from '@tanstack/react-query'
import { useEffect } from 'react'

import { getVaultStatusOptions } from '@/api/generated/@tanstack/react-query.gen'
import { useServices } from '@/device/services'

import { startImportWorker } from './import-worker'
import { clearWaitingFiles, importWaitingFiles } from './picked-files'
import { deletePlaintextFiles } from './plaintext-files'
import { showVaultError, useRequestedMove } from './vault-commands'
import { lockVault, startAutoLock, subscribeToLock, useVaultSession } from './vault-session'

/** Locks when another device resets the vault or causes a lockout. */
function useRemoteLock(): void {
  const isUnlocked = useVaultSession(({ session }) => session !== null)
  const { data: status } = useQuery({ ...getVaultStatusOptions(), enabled: isUnlocked })
  useEffect(() => {
    const { session } = useVaultSession.getState()
    if (!status || !session) return
    const { vault } = status
    if (vault?.id !== session.vaultId || vault.retryAfterSeconds > 0) lockVault()
  }, [status])
}

/** Locks the vault, removes its plaintext from the device and runs its imports. */
export function VaultWorker(): null {
  const services = useServices()
  useRemoteLock()
  useEffect(() => {
    // The system may have ended the last launch before its clean-up.
    void deletePlaintextFiles(services.files)
    void services.pickers.deleteCachedCopies()
    const unsubscribers = [
      subscribeToLock(clearWaitingFiles),
      subscribeToLock(() => void deletePlaintextFiles(services.files)),
      useVaultSession.subscribe(() => void importWaitingFiles().catch(showVaultError)),
    ]
    const stopAutoLock = startAutoLock(services.appLifecycle)
    const stopImportWorker = startImportWorker(services)
    return () => {
      stopImportWorker()
      stopAutoLock()
      unsubscribers.forEach((unsubscribe) => unsubscribe())
      useRequestedMove.setState({ file: null })
    }
  }, [services])
  return null
}
