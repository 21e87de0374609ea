import { useState } from 'react'

import { ApiError } from '@/api/api-error'
import { useServices } from '@/device/services'
import { i18n } from '@/i18n/i18n'

import type { PinViewProps } from './PinView'
import { getVaultErrorMessage } from './vault-error'
import { PIN_LENGTH } from './vault-model'

/** Resolves to a message for the user if the check fails without an error. */
type Check = () => Promise<string | undefined | void>

interface PinEntry {
  viewProps: Pick<
    PinViewProps,
    'digitCount' | 'isChecking' | 'errorMessage' | 'onDigit' | 'onDelete'
  >
  runCheck: (check: Check) => Promise<void>
}

function getPinErrorMessage(error: unknown): string {
  return error instanceof ApiError && error.attemptsLeft
    ? i18n.t('vault:pin.wrong', { count: error.attemptsLeft })
    : getVaultErrorMessage(error)
}

/** Collects digits, and passes each complete PIN to `checkPin`. */
export function usePinEntry(checkPin: (pin: string) => ReturnType<Check>): PinEntry {
  const { haptics } = useServices()
  const [digits, setDigits] = useState('')
  const [isChecking, setIsChecking] = useState(false)
  const [errorMessage, setErrorMessage] = useState<string>()

  async function runCheck(check: Check): Promise<void> {
    setIsChecking(true)
    setErrorMessage(undefined)
    const message = await check().catch(getPinErrorMessage)
    if (message) haptics.play('error')
    setErrorMessage(message ?? undefined)
    setDigits('')
    setIsChecking(false)
  }

  function addDigit(digit: string): void {
    const pin = digits + digit
    haptics.play('selection')
    setDigits(pin)
    if (pin.length === PIN_LENGTH) void runCheck(() => checkPin(pin))
  }

  return {
    viewProps: {
      digitCount: digits.length,
      isChecking,
      errorMessage,
      onDigit: addDigit,
      onDelete: () => setDigits(digits.slice(0, -1)),
    },
    runCheck,
  }
}
