import { useQuery } from '@tanstack/react-query'
import type { LucideIcon } from 'lucide-react-native'
import Fingerprint from 'lucide-react-native/icons/fingerprint-pattern'
import ScanFace from 'lucide-react-native/icons/scan-face'

import { type BiometricKind } from '@/device/biometric-storage'
import { useServices } from '@/device/services'

import { useBiometricEnrollment } from './vault-access'

const icons: Record<BiometricKind, LucideIcon> = { face: ScanFace, fingerprint: Fingerprint }

export interface BiometricOption {
  kind: BiometricKind
  icon: LucideIcon
  isEnabled: boolean
}

/** Returns null on a device without biometrics. */
export function useBiometricOption(): BiometricOption | null {
  const { biometricStorage } = useServices()
  const isEnabled = useBiometricEnrollment(({ salt }) => salt !== null)
  const { data: kind } = useQuery({
    queryKey: [{ _id: 'biometricKind' }],
    queryFn: biometricStorage.getKind,
    meta: { persist: false },
    networkMode: 'always',
    staleTime: 0,
  })
  return kind ? { kind, icon: icons[kind], isEnabled } : null
}
