import { router } from 'expo-router'
import { create } from 'zustand'

import { deleteFile, type DriveFile, resetVault } from '@/api/generated'
import { invalidateTopic } from '@/api/query-client'
import { confirmAction, promptText } from '@/components/ui/dialogs'
import { showToast } from '@/components/ui/toast-store'
import type { DeviceServices } from '@/device/services'
import { i18n } from '@/i18n/i18n'

import { importDriveFile, removeImport, useImports } from './import-store'
import { deleteDecryptedCopy } from './plaintext-files'
import { disableBiometrics } from './vault-access'
import { getVaultErrorMessage } from './vault-error'
import type { VaultEntry } from './vault-model'
import { lockVault } from './vault-session'

/** The drive file whose move waits until the vault is unlocked. */
export const useRequestedMove = create<{ file: DriveFile | null }>(() => ({ file: null }))

export function showVaultError(error: unknown): void {
  showToast({ message: getVaultErrorMessage(error) })
}

export function requestMoveToVault(file: DriveFile): void {
  useRequestedMove.setState({ file })
  if (router.canDismiss()) router.dismissAll()
  router.navigate({ pathname: '/drive', params: { segment: 'vault' } })
}

export async function confirmMove(file: DriveFile): Promise<void> {
  const isConfirmed = await confirmAction({
    title: i18n.t('vault:move.title', { name: file.name }),
    message: i18n.t('vault:move.message'),
    confirmLabel: i18n.t('move'),
  })
  if (isConfirmed) await importDriveFile(file)
}

export async function confirmDelete({ files }: DeviceServices, entry: VaultEntry): Promise<void> {
  const name = entry.kind === 'readable' ? entry.metadata.name : i18n.t('vault:unreadableFile')
  const isConfirmed = await confirmAction({
    title: i18n.t('vault:delete.title', { name }),
    message: i18n.t('vault:delete.message'),
    confirmLabel: i18n.t('delete'),
    isDestructive: true,
  })
  if (!isConfirmed) return
  await deleteFile({ path: { id: entry.file.id } })
  await deleteDecryptedCopy(files, entry.file.id)
  await invalidateTopic('files')
}

/** Deletes the vault after the user has typed the confirmation word. */
export async function confirmReset(services: DeviceServices): Promise<void> {
  const word = i18n.t('vault:reset.word')
  const answer = await promptText({
    title: i18n.t('vault:reset.title'),
    message: i18n.t('vault:reset.message'),
    label: i18n.t('vault:reset.label', { word }),
    confirmLabel: i18n.t('vault:reset.confirm'),
    isDestructive: true,
    validate: (text) =>
      text.trim().toUpperCase() === word ? undefined : i18n.t('vault:reset.mismatch', { word }),
  })
  if (answer === null) return
  await resetVault()
  lockVault()
  for (const id of Object.keys(useImports.getState())) await removeImport(services.files, id)
  await disableBiometrics(services)
  await Promise.all([invalidateTopic('vault'), invalidateTopic('files')])
}
