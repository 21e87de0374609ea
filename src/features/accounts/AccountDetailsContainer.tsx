import { useMutation, useQuery } from '@tanstack/react-query'
import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { createFetch } from '@/api/client'
import { getErrorMessage, showErrorToast } from '@/api/error-message'
import {
  listAccountsOptions,
  removeAccountMutation,
  updateAccountIdentityMutation,
} from '@/api/generated/@tanstack/react-query.gen'
import { invalidateTopic } from '@/api/query-client'
import { useDiscardGuard } from '@/components/common/use-discard-guard'
import { confirmAction } from '@/components/ui/dialogs'
import { Screen } from '@/components/ui/screen'
import { showToast } from '@/components/ui/toast-store'
import { getListState } from '@/lib/list-state'

import { openConnection, retryAccount, storeAccount } from './account-actions'
import { AccountDetailsView } from './AccountDetailsView'
import { LoadStateCard } from './LoadStateCard'

/** Deleting the cache of a large mailbox outlasts the usual request timeout. */
const REMOVAL_TIMEOUT_MS = 120_000

export function AccountDetailsContainer({ accountId }: { accountId: string }): ReactElement {
  const { t } = useTranslation(['accounts', 'common'])
  const query = useQuery(listAccountsOptions())
  const account = query.data?.items.find(({ id }) => id === accountId)
  const guard = useDiscardGuard()
  const path = { id: accountId }
  const saving = useMutation({
    ...updateAccountIdentityMutation(),
    onSuccess: (saved) => {
      storeAccount(saved)
      showToast({ message: t('saved') })
      guard.leave(router.back)
    },
  })
  const removal = useMutation({
    ...removeAccountMutation({ fetch: createFetch(REMOVAL_TIMEOUT_MS) }),
    onSuccess: () => {
      showToast({ message: t('remove.done') })
      guard.leave(router.back)
      void invalidateTopic('accounts')
    },
    onError: (error) => showErrorToast(error, 'accounts'),
  })

  async function removeAfterConfirmation(address: string): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('remove.title', { address }),
      message: t('remove.message'),
      confirmLabel: t('common:remove'),
      isDestructive: true,
    })
    if (isConfirmed) removal.mutate({ path })
  }

  if (!account) {
    return (
      <Screen onBack={router.back} title={t('detailsTitle')}>
        {removal.isIdle && <LoadStateCard state={getListState(query)} />}
      </Screen>
    )
  }
  return (
    <AccountDetailsView
      account={account}
      isRemoving={removal.isPending}
      isSaving={saving.isPending}
      onBack={router.back}
      onDirtyChange={guard.setIsDirty}
      onOpenConnection={openConnection}
      onRemove={() => void removeAfterConfirmation(account.address)}
      onSave={(body) => saving.mutate({ path, body })}
      onSync={(synced) => void retryAccount(synced)}
      saveError={saving.error ? getErrorMessage(saving.error, 'accounts') : undefined}
    />
  )
}
