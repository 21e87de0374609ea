import { useTranslation } from 'react-i18next'

import { confirmAction } from '@/components/ui/dialogs'
import { useServices } from '@/device/services'
import { endSession } from '@/session/session-lifecycle'
import { countUnsentWork } from '@/session/unsent-work'

/** Returns a function that asks the user, names any unsent work, and then signs out. */
export function useSignOut(): () => Promise<void> {
  const { t } = useTranslation('app')
  const services = useServices()
  return async () => {
    const count = countUnsentWork()
    const isConfirmed = await confirmAction({
      title: count > 0 ? t('signOut.unsentTitle') : t('signOut.title'),
      message: count > 0 ? t('signOut.unsentMessage', { count }) : t('signOut.message'),
      confirmLabel: t('signOut.action'),
      isDestructive: true,
    })
    if (isConfirmed) await endSession(services)
  }
}
