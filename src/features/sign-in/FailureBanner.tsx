import CloudOff from 'lucide-react-native/icons/cloud-off'
import Lock from 'lucide-react-native/icons/lock'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { Banner } from '@/components/ui/banner'

import type { SignInFailure } from './sign-in-model'

interface FailureBannerProps {
  failure?: SignInFailure
  onRetry: () => void
}

/** Shows each failure that does not belong beside a field. */
export function FailureBanner({ failure, onRetry }: FailureBannerProps): ReactElement | null {
  const { t } = useTranslation()
  if (!failure || failure.kind === 'input') return null
  if (failure.kind === 'retryable') {
    const action = { label: t('retry'), onPress: onRetry }
    return <Banner action={action} icon={CloudOff} message={failure.message} />
  }
  const icon = failure.kind === 'locked' ? Lock : undefined
  return <Banner icon={icon} message={failure.message} tone="error" />
}
