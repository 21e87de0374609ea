import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Banner } from '@/components/ui/banner'
import { useServices } from '@/device/services'
import { useCountdown } from '@/lib/use-countdown'

import { PinView } from './PinView'
import { useBiometricOption } from './use-biometric-option'
import { usePinEntry } from './use-pin-entry'
import { useUnlockReminder } from './use-unlock-reminder'
import { unlockWithBiometrics, unlockWithPin } from './vault-access'
import { confirmReset, showVaultError } from './vault-commands'
import { VaultNoticeView } from './VaultNoticeView'

interface UnlockContainerProps {
  segmentedControl: ReactNode
  lockedUntilMs: number
}

export function UnlockContainer({
  segmentedControl,
  lockedUntilMs,
}: UnlockContainerProps): ReactElement {
  const { t } = useTranslation('vault')
  const services = useServices()
  const biometrics = useBiometricOption()
  const reminder = useUnlockReminder()
  const remainingSeconds = useCountdown(lockedUntilMs)
  const { viewProps, runCheck } = usePinEntry((pin) => unlockWithPin(services, pin))

  const onForgotPin = (): void => void confirmReset(services).catch(showVaultError)
  const checkBiometrics = async (): Promise<string | undefined> =>
    (await unlockWithBiometrics(services)) === 'expired' ? t('biometrics.expired') : undefined
  const panelProps = { segmentedControl, banner: reminder && <Banner message={reminder} /> }

  if (remainingSeconds > 0) {
    return (
      <VaultNoticeView
        {...panelProps}
        notice={{ kind: 'lockout', remainingSeconds, onForgotPin }}
      />
    )
  }
  return (
    <PinView
      {...panelProps}
      {...viewProps}
      biometricAction={
        biometrics?.isEnabled
          ? {
              icon: biometrics.icon,
              label: t(`biometrics.unlock.${biometrics.kind}`),
              onPress: () => void runCheck(checkBiometrics),
            }
          : undefined
      }
      secondaryAction={{ label: t('pin.forgot'), onPress: onForgotPin }}
      step="unlock"
    />
  )
}
