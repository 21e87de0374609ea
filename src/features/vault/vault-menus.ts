import KeyRound from 'lucide-react-native/icons/key-round'
import Share from 'lucide-react-native/icons/share'
import Trash from 'lucide-react-native/icons/trash'

import { type SheetAction, showActionSheet } from '@/components/ui/dialogs'
import { showToast } from '@/components/ui/toast-store'
import type { DeviceServices } from '@/device/services'
import { i18n } from '@/i18n/i18n'

import type { BiometricOption } from './use-biometric-option'
import { disableBiometrics, enableBiometrics } from './vault-access'
import { confirmDelete, confirmReset, showVaultError } from './vault-commands'
import type { ReadableEntry, VaultEntry } from './vault-model'

function createBiometricAction(
  services: DeviceServices,
  { kind, icon, isEnabled }: BiometricOption,
): SheetAction {
  const toggleBiometrics = isEnabled ? disableBiometrics : enableBiometrics
  return {
    icon,
    label: i18n.t(`vault:biometrics.unlock.${kind}`),
    subtitle: i18n.t(isEnabled ? 'vault:biometrics.on' : 'vault:biometrics.off'),
    isSelected: isEnabled,
    onPress: () =>
      void toggleBiometrics(services).then(
        () =>
          showToast({
            message: i18n.t(isEnabled ? 'vault:biometrics.disabled' : 'vault:biometrics.enabled'),
          }),
        () => showToast({ message: i18n.t('vault:biometrics.failed') }),
      ),
  }
}

export function showSettingsMenu(
  services: DeviceServices,
  biometrics: BiometricOption | null,
  onChangePin: () => void,
): void {
  showActionSheet({
    title: i18n.t('vault:settings'),
    actions: [
      ...(biometrics ? [createBiometricAction(services, biometrics)] : []),
      { icon: KeyRound, label: i18n.t('vault:pin.change'), onPress: onChangePin },
      {
        icon: Trash,
        label: i18n.t('vault:reset.action'),
        isDestructive: true,
        onPress: () => void confirmReset(services).catch(showVaultError),
      },
    ],
  })
}

export function showEntryMenu(
  services: DeviceServices,
  entry: VaultEntry,
  onExport: (entry: ReadableEntry) => void,
): void {
  const deleteAction = {
    icon: Trash,
    label: i18n.t('delete'),
    isDestructive: true,
    onPress: () => void confirmDelete(services, entry).catch(showVaultError),
  }
  if (entry.kind === 'unreadable') {
    return showActionSheet({ title: i18n.t('vault:unreadableFile'), actions: [deleteAction] })
  }
  const exportAction = {
    icon: Share,
    label: i18n.t('vault:export.action'),
    subtitle: i18n.t('vault:export.note'),
    onPress: () => onExport(entry),
  }
  showActionSheet({ title: entry.metadata.name, actions: [exportAction, deleteAction] })
}
