import { sampleAccount } from '@/features/mail/sample-mails'
import { defineFixtures, noop } from '@/lib/fixtures'

import { AccountDetailsView, type AccountDetailsViewProps } from './AccountDetailsView'
import { refusedAccount, workAccount } from './sample-accounts'

const props: AccountDetailsViewProps = {
  account: workAccount,
  onSave: noop,
  onDirtyChange: noop,
  onOpenConnection: noop,
  onSync: noop,
  onRemove: noop,
  onBack: noop,
}

export const fixtures = defineFixtures(AccountDetailsView, {
  work: props,
  home: { ...props, account: sampleAccount },
  passwordRefused: { ...props, account: refusedAccount },
})
