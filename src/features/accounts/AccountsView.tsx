import Plus from 'lucide-react-native/icons/plus'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { Account } from '@/api/generated'
import { Button } from '@/components/ui/button'
import { Footnote } from '@/components/ui/footnote'
import { RowGroup } from '@/components/ui/row-group'
import { Screen } from '@/components/ui/screen'
import type { ListState } from '@/lib/list-state'

import { AccountRow } from './AccountRow'
import { LoadStateCard } from './LoadStateCard'

export interface AccountsViewProps {
  accounts: Account[]
  state: ListState
  onOpen: (account: Account) => void
  onReenter: (account: Account) => void
  onAdd: () => void
  onBack: () => void
}

export function AccountsView(props: AccountsViewProps): ReactElement {
  const { t } = useTranslation('accounts')
  return (
    <Screen
      footer={<Button icon={Plus} label={t('add')} onPress={props.onAdd} />}
      isScrollable
      onBack={props.onBack}
      title={t('title')}
    >
      {props.state.status === 'ready' ? (
        <>
          <RowGroup separatorInset={68}>
            {props.accounts.map((account) => (
              <AccountRow
                account={account}
                hasChevron
                key={account.id}
                onPress={props.onOpen}
                onReenter={props.onReenter}
              />
            ))}
          </RowGroup>
          <Footnote text={t('introduction')} />
        </>
      ) : (
        <LoadStateCard state={props.state} />
      )}
    </Screen>
  )
}
