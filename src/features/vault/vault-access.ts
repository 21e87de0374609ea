import { getErrorCode, isTransientError } from '@/api/api-error'
import { changeVaultPin, createVault, getVaultStatus, unlockVault } from '@/api/generated'
import { invalidateTopic } from '@/api/query-client'
import type { DeviceServices } from '@/device/services'
import { i18n } from '@/i18n/i18n'
import { useSessionStore } from '@/session/session-store'
import { createUserStore } from '@/storage/user-store'

import { VaultError } from './vault-error'
import {
  createCredentials,
  derivePinKeys,
  generateKey,
  type PinKeys,
  unwrapVaultKey,
} from './vault-keys'
import {
  lockVault,
  requireVaultSession,
  startVaultSession,
  type VaultSession,
} from './vault-session'

/** The salt of the PIN whose keys are in biometric storage. A change of the PIN changes the salt. */
export const useBiometricEnrollment = createUserStore<{ salt: string | null }>('vaultBiometrics', {
  salt: null,
})

async function fetchSalt(): Promise<string> {
  const { vault } = (await getVaultStatus()).data
  if (vault) return vault.salt
  await invalidateTopic('vault')
  throw new VaultError('vaultGone', 'the user has no vault')
}

/** Shows a lockout at once, without waiting for its live event. */
async function handleRefusal(error: unknown): Promise<never> {
  if (getErrorCode(error) === 'vaultLocked') {
    await invalidateTopic('vault')
    lockVault()
  }
  throw error
}

/** Keeps no keys if the user signed out while the request that led here was under way. */
function openVault({ appLifecycle }: DeviceServices, session: VaultSession): void {
  if (useSessionStore.getState().session) startVaultSession(appLifecycle, session)
}

async function unlockWithKeys(services: DeviceServices, pinKeys: PinKeys): Promise<void> {
  const body = { authenticationKey: pinKeys.authenticationKey }
  const { data: secrets } = await unlockVault({ body }).catch(handleRefusal)
  const vaultKey = unwrapVaultKey(pinKeys, secrets)
  openVault(services, { vaultId: secrets.vaultId, vaultKey, pinKeys })
}

export async function unlockWithPin(services: DeviceServices, pin: string): Promise<void> {
  await unlockWithKeys(services, await derivePinKeys(pin, await fetchSalt()))
}

export async function setUpVault(services: DeviceServices, pin: string): Promise<void> {
  const pinKeys = await derivePinKeys(pin, generateKey())
  const vaultKey = generateKey()
  const { data: vault } = await createVault({ body: createCredentials(pinKeys, vaultKey) })
  openVault(services, { vaultId: vault.id, vaultKey, pinKeys })
  await invalidateTopic('vault')
}

export async function disableBiometrics({ biometricStorage }: DeviceServices): Promise<void> {
  useBiometricEnrollment.setState({ salt: null })
  await biometricStorage.deleteSecret()
}

/** Stores the PIN's keys and not the vault key, so that the server's lockout covers biometrics. */
export async function enableBiometrics(services: DeviceServices): Promise<void> {
  const { pinKeys } = requireVaultSession()
  await disableBiometrics(services)
  const prompt = i18n.t('vault:biometrics.prompt')
  await services.biometricStorage.writeSecret(JSON.stringify(pinKeys), prompt)
  useBiometricEnrollment.setState({ salt: pinKeys.salt })
}

/** Resolves to `expired` when the PIN or the enrolled biometrics have changed since enrollment. */
export async function unlockWithBiometrics(
  services: DeviceServices,
): Promise<'unlocked' | 'cancelled' | 'expired'> {
  const secret = await services.biometricStorage
    .readSecret(i18n.t('vault:biometrics.prompt'))
    .catch(() => undefined)
  if (secret === undefined) return 'cancelled'
  const pinKeys = secret === null ? null : (JSON.parse(secret) as PinKeys)
  // The keys of an earlier PIN would count as a wrong attempt.
  if (!pinKeys || pinKeys.salt !== (await fetchSalt())) {
    await disableBiometrics(services)
    return 'expired'
  }
  await unlockWithKeys(services, pinKeys)
  return 'unlocked'
}

/** Resolves if the change took effect although its request ended in `error`. */
async function confirmPinChange(error: unknown, newSalt: string): Promise<void> {
  const isRefusal = getErrorCode(error) === 'vaultLocked' || !isTransientError(error)
  if (isRefusal) return handleRefusal(error)
  if ((await fetchSalt().catch(() => null)) === newSalt) return
  // A user who took this for a failure would forget the new PIN, which may be the only valid one.
  throw new VaultError('pinChangeUnconfirmed', `the server has not confirmed salt=${newSalt}`)
}

/** Rewraps the key of the unlocked vault. The files stay as they are. */
export async function changePin(services: DeviceServices, newPin: string): Promise<void> {
  const pinKeys = await derivePinKeys(newPin, generateKey())
  const session = requireVaultSession()
  const body = {
    authenticationKey: session.pinKeys.authenticationKey,
    credentials: createCredentials(pinKeys, session.vaultKey),
  }
  await changeVaultPin({ body }).catch((error: unknown) => confirmPinChange(error, pinKeys.salt))
  openVault(services, { ...session, pinKeys })
  // A cancelled prompt leaves biometrics off, and the new PIN stands.
  if (useBiometricEnrollment.getState().salt) await Promise.allSettled([enableBiometrics(services)])
  await invalidateTopic('vault')
}
