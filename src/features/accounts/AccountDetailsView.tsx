import KeyRound from 'lucide-react-native/icons/key-round'
import RefreshCw from 'lucide-react-native/icons/refresh-cw'
import Trash2 from 'lucide-react-native/icons/trash-2'
import { type ReactElement, useEffect } from 'react'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import type { Account, AccountIdentity } from '@/api/generated'
import { Banner } from '@/components/ui/banner'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { FormTextField } from '@/components/ui/form-text-field'
import { ListRow } from '@/components/ui/list-row'
import { RowGroup } from '@/components/ui/row-group'
import { Screen } from '@/components/ui/screen'
import { SectionHeading } from '@/components/ui/section-heading'
import { useFormatters } from '@/lib/use-formatters'
import { spacing } from '@/theme/tokens'

import { getAccountName } from './account-model'
import { AccountAvatar } from './AccountAvatar'
import { AccountStatusBanner } from './AccountStatusBanner'

export interface AccountDetailsViewProps {
  account: Account
  isSaving?: boolean
  isRemoving?: boolean
  saveError?: string
  onSave: (identity: AccountIdentity) => void
  onDirtyChange: (isDirty: boolean) => void
  onOpenConnection: (account: Account) => void
  onSync: (account: Account) => void
  onRemove: () => void
  onBack: () => void
}

export function AccountDetailsView(props: AccountDetailsViewProps): ReactElement {
  const { account, onDirtyChange } = props
  const { t } = useTranslation(['accounts', 'common'])
  const { t: translateAccounts } = useTranslation('accounts')
  const { control, formState, handleSubmit } = useForm<AccountIdentity>({
    values: { displayName: account.displayName, signature: account.signature },
  })
  useEffect(() => onDirtyChange(formState.isDirty), [formState.isDirty, onDirtyChange])
  const save = (): void => void handleSubmit((identity) => props.onSave(identity))()
  const footer = formState.isDirty && (
    <>
      {!!props.saveError && <Banner message={props.saveError} tone="error" />}
      <Button isLoading={props.isSaving} label={t('common:save')} onPress={save} />
    </>
  )

  return (
    <Screen footer={footer} isScrollable onBack={props.onBack} title={t('detailsTitle')}>
      <AccountStatusBanner
        account={account}
        onReenter={props.onOpenConnection}
        onRetry={props.onSync}
      />
      <Card>
        <ListRow
          leading={<AccountAvatar account={account} />}
          subtitle={account.address}
          title={getAccountName(translateAccounts, account)}
        />
      </Card>
      <SectionHeading title={t('identity.title')} />
      <Card isPadded style={styles.fields}>
        <FormTextField
          autoComplete="name"
          control={control}
          hint={t('identity.displayNameHint')}
          label={t('identity.displayName')}
          maxLength={100}
          name="displayName"
        />
        <FormTextField
          control={control}
          hint={t('identity.signatureHint')}
          label={t('identity.signature')}
          maxLength={2000}
          multiline
          name="signature"
        />
      </Card>
      {account.kind === 'imap' && <ProviderRows {...props} />}
    </Screen>
  )
}

function ProviderRows({ account, ...props }: AccountDetailsViewProps): ReactElement {
  const { t } = useTranslation('accounts')
  const { formatListTime } = useFormatters()
  const { lastSyncAt } = account
  return (
    <>
      <RowGroup separatorInset={48} title={t('connectionTitle')}>
        {account.status !== 'authFailed' && (
          <ListRow
            icon={RefreshCw}
            onPress={() => props.onSync(account)}
            subtitle={lastSyncAt && t('lastChecked', { time: formatListTime(lastSyncAt) })}
            title={t('checkNow')}
          />
        )}
        <ListRow
          hasChevron
          icon={KeyRound}
          onPress={() => props.onOpenConnection(account)}
          title={t('editConnection')}
        />
      </RowGroup>
      <Card>
        <ListRow
          disabled={props.isRemoving}
          icon={Trash2}
          isDestructive
          onPress={props.onRemove}
          title={t(props.isRemoving ? 'remove.inProgress' : 'remove.action')}
        />
      </Card>
    </>
  )
}

const styles = StyleSheet.create({
  fields: { gap: spacing.lg },
})
