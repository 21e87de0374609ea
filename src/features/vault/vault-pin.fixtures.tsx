import ScanFace from 'lucide-react-native/icons/scan-face'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { Banner } from '@/components/ui/banner'
import { SampleSegments } from '@/features/drive/drive.fixtures'
import { defineFixtures, noop } from '@/lib/fixtures'

import { PinView, type PinViewProps } from './PinView'

interface SamplePinProps extends Pick<PinViewProps, 'step'> {
  state?: 'wrong' | 'mismatch' | 'checking' | 'waiting'
}

function SamplePin({ step, state }: SamplePinProps): ReactElement {
  const { t } = useTranslation(['vault', 'common'])
  const errorMessages = { wrong: t('pin.wrong', { count: 3 }), mismatch: t('pin.mismatch') }
  const isUnlock = step === 'unlock'
  const biometricAction = { icon: ScanFace, label: t('biometrics.unlock.face'), onPress: noop }
  return (
    <PinView
      banner={state === 'waiting' && <Banner message={t('reminders.waiting', { count: 1 })} />}
      biometricAction={isUnlock ? biometricAction : undefined}
      digitCount={state === 'checking' ? 6 : 2}
      errorMessage={state === 'wrong' || state === 'mismatch' ? errorMessages[state] : undefined}
      isChecking={state === 'checking'}
      onDelete={noop}
      onDigit={noop}
      secondaryAction={{ label: isUnlock ? t('pin.forgot') : t('common:cancel'), onPress: noop }}
      segmentedControl={<SampleSegments value="vault" />}
      step={step}
    />
  )
}

export const fixtures = defineFixtures(
  SamplePin,
  {
    wrong: { step: 'unlock', state: 'wrong' },
    checking: { step: 'unlock', state: 'checking' },
    waiting: { step: 'unlock', state: 'waiting' },
    choose: { step: 'choose' },
    confirm: { step: 'confirm' },
    current: { step: 'current' },
    mismatch: { step: 'new', state: 'mismatch' },
  },
  { tab: 'drive' },
)
