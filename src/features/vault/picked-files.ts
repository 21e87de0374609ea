import { randomUUID } from 'expo-crypto'
import { Platform } from 'react-native'
import { create } from 'zustand'

import { showToast } from '@/components/ui/toast-store'
import type { PickedFile } from '@/device/file-pickers'
import type { FileStorage } from '@/device/file-storage'
import type { DeviceServices } from '@/device/services'
import { i18n } from '@/i18n/i18n'

import { importPickedFile } from './import-store'
import { getPickedCopyPath } from './plaintext-files'
import { lockVault, runWithSystemUi, useVaultSession } from './vault-session'

interface WaitingFile extends Omit<PickedFile, 'path'> {
  importId: string
}

/** The files that were picked while the vault locked. An unlock imports them, and a lock drops them. */
export const useWaitingFiles = create<WaitingFile[]>(() => [])

export function clearWaitingFiles(): void {
  useWaitingFiles.setState([], true)
}

export async function importWaitingFiles(): Promise<void> {
  if (!useVaultSession.getState().session) return
  const waitingFiles = useWaitingFiles.getState()
  clearWaitingFiles()
  await Promise.all(waitingFiles.map((file) => importPickedFile(file.importId, file)))
}

/** Moves the picker's copy to a path that does not contain its name, and that a lock deletes. */
async function takePickedFile(files: FileStorage, { path, ...file }: PickedFile): Promise<void> {
  const importId = randomUUID()
  await files.moveFile(path, getPickedCopyPath(importId))
  useWaitingFiles.setState((waitingFiles) => [...waitingFiles, { ...file, importId }], true)
  await importWaitingFiles()
}

export async function addPickedFiles(
  { appLifecycle, files, pickers }: DeviceServices,
  pickFiles: () => Promise<PickedFile[]>,
): Promise<void> {
  // Android's picker is another app, and may deliver its result just before this one is active again.
  let isBehindPicker = Platform.OS === 'android'
  const unsubscribe = appLifecycle.subscribe((state) => (isBehindPicker &&= state !== 'active'))
  try {
    for (const file of await runWithSystemUi(pickFiles)) {
      await takePickedFile(files, file).catch(() =>
        showToast({ message: i18n.t('uploads:pickFailed') }),
      )
    }
  } finally {
    unsubscribe()
  }
  // The user left while the picker was copying, so that lock found nothing to delete.
  if (!isBehindPicker && appLifecycle.getState() === 'background') lockVault()
  await pickers.deleteCachedCopies()
}
