import { i18n } from '@/i18n/i18n'
import { defineFixtures, noop } from '@/lib/fixtures'

import { DeleteAccountView, type DeleteAccountViewProps } from './DeleteAccountView'

const props: DeleteAccountViewProps = {
  user: { phone: '+8613800138000', homeAddress: '13800138000@dialpost.example' },
  isDeleting: false,
  onDelete: noop,
  onOpenExport: noop,
  onBack: noop,
}

export const fixtures = defineFixtures(DeleteAccountView, {
  form: props,
  deleting: { ...props, isDeleting: true },
  failed: { ...props, errorMessage: i18n.t('app:errors.unreachable') },
})
