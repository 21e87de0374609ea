import { defineFixtures, failedListState, noop } from '@/lib/fixtures'

import { AccountsView, type AccountsViewProps } from './AccountsView'
import { sampleAccounts, unreachableAccount } from './sample-accounts'

const props: AccountsViewProps = {
  accounts: [...sampleAccounts, unreachableAccount],
  state: { status: 'ready' },
  onOpen: noop,
  onReenter: noop,
  onAdd: noop,
  onBack: noop,
}

export const fixtures = defineFixtures(AccountsView, {
  list: props,
  loading: { ...props, state: { status: 'loading' } },
  error: { ...props, state: failedListState },
})
