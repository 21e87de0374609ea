import { type ReactElement, type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useScreenBackHandler } from '@/lib/use-screen-back-handler'

import { PinView } from './PinView'
import { usePinEntry } from './use-pin-entry'

interface NewPinContainerProps {
  segmentedControl: ReactNode
  /** If set, the user enters the current PIN first. It rejects for a wrong one. */
  checkCurrentPin?: (pin: string) => Promise<void>
  savePin: (pin: string) => Promise<void>
  onCancel: () => void
}

/** Asks for a new PIN twice, at set-up and for a change of the PIN. */
export function NewPinContainer(props: NewPinContainerProps): ReactElement {
  const { checkCurrentPin, savePin } = props
  const { t } = useTranslation(['vault', 'common'])
  const [isAuthorised, setIsAuthorised] = useState(!checkCurrentPin)
  const [firstPin, setFirstPin] = useState<string | null>(null)
  useScreenBackHandler(true, props.onCancel)

  const { viewProps } = usePinEntry(async (pin) => {
    if (!isAuthorised) {
      await checkCurrentPin?.(pin)
      return setIsAuthorised(true)
    }
    if (firstPin === null) return setFirstPin(pin)
    if (pin === firstPin) return savePin(pin)
    setFirstPin(null)
    return t('pin.mismatch')
  })

  const firstStep = checkCurrentPin ? 'new' : 'choose'
  const newPinStep = firstPin === null ? firstStep : 'confirm'
  return (
    <PinView
      {...viewProps}
      secondaryAction={{ label: t('common:cancel'), onPress: props.onCancel }}
      segmentedControl={props.segmentedControl}
      step={isAuthorised ? newPinStep : 'current'}
    />
  )
}
