import Mails from 'lucide-react-native/icons/mails'
import Server from 'lucide-react-native/icons/server'
import { type ReactElement, useEffect, useState } from 'react'
import { useForm, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import type { ConnectionFailure } from '@/api/generated'
import { Banner } from '@/components/ui/banner'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { ListRow } from '@/components/ui/list-row'
import { Screen } from '@/components/ui/screen'
import { EmptyState } from '@/components/ui/states'

import { AddressCard } from './AddressCard'
import { type ConnectionValues, getPreset, parseAddress } from './connection-model'
import { CredentialCard } from './CredentialCard'
import { ServerFields } from './ServerFields'

export interface ConnectionFormViewProps {
  /** An existing account's address cannot change. */
  mode: 'add' | 'edit'
  initialValues: ConnectionValues
  isTesting?: boolean
  /** Why the last connection test failed. */
  failure?: ConnectionFailure
  /** Why the last request got no test result. */
  errorMessage?: string
  onSubmit: (values: ConnectionValues) => void
  onCancelTest: () => void
  onDirtyChange: (isDirty: boolean) => void
  onBack: () => void
}

export function ConnectionFormView(props: ConnectionFormViewProps): ReactElement {
  const { mode, initialValues, onDirtyChange } = props
  const { t } = useTranslation('accounts')
  const form = useForm<ConnectionValues>({ defaultValues: initialValues })
  const { isDirty } = form.formState
  useEffect(() => onDirtyChange(isDirty), [isDirty, onDirtyChange])
  const [address, imapHost] = useWatch({ control: form.control, name: ['address', 'imap.host'] })
  const preset = getPreset(imapHost)
  const hasAddress = !!parseAddress(address)
  const isSupported = preset?.credential !== 'oauth'
  const [isExpanded, setIsExpanded] = useState(false)
  const showsServers = isExpanded || (!preset && mode === 'add')
  const submit = (): void => void form.handleSubmit((values) => props.onSubmit(values))()

  return (
    <Screen
      footer={isSupported && <ConnectionFooter {...props} onPressSubmit={submit} />}
      isScrollable
      onBack={props.onBack}
      subtitle={mode === 'edit' ? address : undefined}
      title={t(mode === 'add' ? 'add' : 'editConnection')}
    >
      {mode === 'add' && <AddressCard form={form} hasAddress={hasAddress} preset={preset} />}
      {!hasAddress && (
        <EmptyState
          color="accentMail"
          icon={Mails}
          message={t('form.introduction')}
          title={t('form.introductionTitle')}
        />
      )}
      {hasAddress && (
        <CredentialCard
          control={form.control}
          onSubmit={submit}
          preset={preset}
          showsUsername={showsServers}
        />
      )}
      {hasAddress && showsServers && (
        <>
          <ServerFields form={form} onFocus={() => setIsExpanded(true)} side="imap" />
          <ServerFields form={form} onFocus={() => setIsExpanded(true)} side="smtp" />
        </>
      )}
      {hasAddress && isSupported && !showsServers && (
        <Card>
          <ListRow
            hasChevron
            icon={Server}
            onPress={() => setIsExpanded(true)}
            subtitle={imapHost}
            title={t('form.serverSettings')}
          />
        </Card>
      )}
    </Screen>
  )
}

function ConnectionFooter({
  mode,
  isTesting,
  failure,
  errorMessage,
  onCancelTest,
  onPressSubmit,
}: ConnectionFormViewProps & { onPressSubmit: () => void }): ReactElement {
  const { t } = useTranslation(['accounts', 'common'])
  const message = failure
    ? t(`failures.${failure.reason}`, { server: t(`form.${failure.side}.name`) })
    : errorMessage
  return (
    <>
      {isTesting && (
        <Banner
          action={{ label: t('common:cancel'), onPress: onCancelTest }}
          message={t('form.testing')}
          tone="info"
        />
      )}
      {!!message && <Banner message={message} tone="error" />}
      <Button
        isLoading={isTesting}
        label={t(mode === 'add' ? 'form.submitNew' : 'form.submitChanges')}
        onPress={onPressSubmit}
      />
    </>
  )
}
