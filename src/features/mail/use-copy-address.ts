import { useTranslation } from 'react-i18next'

import { showToast } from '@/components/ui/toast-store'
import { useServices } from '@/device/services'

/** Returns a function that copies a mail address, and confirms that in a toast. */
export function useCopyAddress(): (address: string) => Promise<void> {
  const { t } = useTranslation('mail')
  const { clipboard } = useServices()
  return async (address) => {
    await clipboard.setText(address)
    showToast({ message: t('addressCopied') })
  }
}
