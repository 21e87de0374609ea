import { confirmAction } from '@/components/ui/dialogs'
import type { DeviceServices } from '@/device/services'
import { i18n } from '@/i18n/i18n'
import { endSession } from '@/session/session-lifecycle'
import { countUnsentWork } from '@/session/unsent-work'

/** The confirmation names any unsent work, which sign-out deletes. */
export async function signOutAfterConfirmation(services: DeviceServices): Promise<void> {
  const t = i18n.getFixedT(null, 'app', 'signOut')
  const count = countUnsentWork()
  const isConfirmed = await confirmAction({
    title: count > 0 ? t('unsentTitle') : t('title'),
    message: count > 0 ? t('unsentMessage', { count }) : t('message'),
    confirmLabel: t('action'),
    isDestructive: true,
  })
  if (isConfirmed) await endSession(services)
}
