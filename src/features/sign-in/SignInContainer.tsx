import { useMutation, useQuery } from '@tanstack/react-query'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { getServiceInfoOptions } from '@/api/generated/@tanstack/react-query.gen'
import { useServices } from '@/device/services'
import { formatHomeAddress, parsePhoneNumber } from '@/lib/phone-number'
import { useSessionStore } from '@/session/session-store'

import { CodeContainer } from './CodeContainer'
import { describeFailure, formatPhoneInput, type SignInFailure } from './sign-in-model'
import { completeSignIn, requestCode, type SentCode, verifySim } from './sign-in-requests'
import { SignInView } from './SignInView'

export function SignInContainer(): ReactElement {
  const { t } = useTranslation('signIn')
  const services = useServices()
  const hasSessionExpired = useSessionStore(({ hasExpired }) => hasExpired)
  const homeDomain = useQuery(getServiceInfoOptions()).data?.homeDomain
  const [phoneText, setPhoneText] = useState('')
  const [failure, setFailure] = useState<SignInFailure>()
  const [sentCode, setSentCode] = useState<SentCode>()
  const phone = parsePhoneNumber(phoneText)

  async function signInWithOneTap(): Promise<void> {
    if (!phone && phoneText.trim()) {
      return setFailure({ kind: 'input', message: t('errors.invalidPhone') })
    }
    const signIn = await verifySim(services, phone)
    if (signIn) await completeSignIn(services, signIn)
    else if (phone) setSentCode(await requestCode(phone))
    else setFailure({ kind: 'input', message: t('errors.missingPhone') })
  }

  const oneTap = useMutation({
    mutationFn: signInWithOneTap,
    onMutate: () => setFailure(undefined),
    onError: (error) => setFailure(describeFailure(error)),
  })

  if (sentCode) return <CodeContainer onBack={() => setSentCode(undefined)} sentCode={sentCode} />
  return (
    <SignInView
      failure={failure}
      hasSessionExpired={hasSessionExpired}
      homeAddress={phone && homeDomain ? formatHomeAddress(phone, homeDomain) : undefined}
      isSubmitting={oneTap.isPending}
      onChangePhone={(text) => {
        setPhoneText(formatPhoneInput(text))
        setFailure(undefined)
      }}
      onSubmit={() => oneTap.mutate()}
      phoneText={phoneText}
    />
  )
}
