import { useMutation } from '@tanstack/react-query'
import { useState } from 'react'

import { ApiError } from '@/api/api-error'
import { sendCode, verifyCode } from '@/api/generated'
import { showToast } from '@/components/ui/toast-store'
import { useServices } from '@/device/services'
import { i18n } from '@/i18n/i18n'

import { CODE_LENGTH, describeFailure, extractCode, type SignInFailure } from './sign-in-model'
import { completeSignIn, getTimeAfter, type SentCode } from './sign-in-requests'

interface CodeEntry {
  code: string
  failure?: SignInFailure
  resendAt: number
  pendingRequest?: CodeRequest['kind']
  changeCode: (text: string) => void
  resendCode: () => void
  retryRequest: () => void
}

type CodeRequest = { kind: 'verify'; code: string } | { kind: 'resend' }

/** Verifies the code as soon as it is complete, and follows the server's resend interval. */
export function useCodeEntry({ phone, resendAt: initialResendAt }: SentCode): CodeEntry {
  const services = useServices()
  const [code, setCode] = useState('')
  const [resendAt, setResendAt] = useState(initialResendAt)

  async function sendRequest(request: CodeRequest): Promise<void> {
    if (request.kind === 'verify') {
      const body = { phone, code: request.code, deviceName: services.deviceName }
      return completeSignIn(services, (await verifyCode({ body })).data)
    }
    const { data } = await sendCode({ body: { phone } })
    setCode('')
    setResendAt(getTimeAfter(data.resendAfterSeconds))
    showToast({ message: i18n.t('signIn:resent') })
  }

  const { error, isPending, mutate, reset, variables } = useMutation({
    mutationFn: sendRequest,
    onError: (cause) => {
      services.haptics.play('error')
      if (describeFailure(cause).kind !== 'retryable') setCode('')
      const waitSeconds = cause instanceof ApiError ? cause.retryAfterSeconds : undefined
      if (waitSeconds !== undefined) setResendAt(getTimeAfter(waitSeconds))
    },
  })

  return {
    code,
    resendAt,
    failure: error ? describeFailure(error) : undefined,
    pendingRequest: isPending ? variables.kind : undefined,
    changeCode: (text) => {
      const nextCode = extractCode(text, code)
      if (isPending || nextCode === code) return
      setCode(nextCode)
      if (nextCode.length === CODE_LENGTH) mutate({ kind: 'verify', code: nextCode })
      else reset()
    },
    resendCode: () => mutate({ kind: 'resend' }),
    retryRequest: () => variables && mutate(variables),
  }
}
