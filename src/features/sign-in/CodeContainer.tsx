import type { ReactElement } from 'react'

import { useBackHandler } from '@/lib/use-back-handler'
import { useCountdown } from '@/lib/use-countdown'

import { CodeView } from './CodeView'
import type { SentCode } from './sign-in-requests'
import { useCodeEntry } from './use-code-entry'

interface CodeContainerProps {
  sentCode: SentCode
  onBack: () => void
}

export function CodeContainer({ sentCode, onBack }: CodeContainerProps): ReactElement {
  const entry = useCodeEntry(sentCode)
  const resendWaitSeconds = useCountdown(entry.resendAt)
  useBackHandler(true, onBack)
  return (
    <CodeView
      code={entry.code}
      failure={entry.failure}
      onBack={onBack}
      onChangeCode={entry.changeCode}
      onResend={entry.resendCode}
      onRetry={entry.retryRequest}
      pendingRequest={entry.pendingRequest}
      phone={sentCode.phone}
      resendWaitSeconds={resendWaitSeconds}
    />
  )
}
