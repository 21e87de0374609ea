import { useMutation } from '@tanstack/react-query'

import { getErrorMessage } from '@/api/error-message'
import type { Account, ConnectionResult } from '@/api/generated'
import { useAbortableTask } from '@/lib/use-abortable-task'

import { storeAccount } from './account-actions'
import type { ConnectionValues } from './connection-model'
import type { ConnectionFormViewProps } from './ConnectionFormView'

type TestProps = Pick<
  ConnectionFormViewProps,
  'isTesting' | 'failure' | 'errorMessage' | 'onSubmit' | 'onCancelTest'
>

/** Runs `send`, which tests and saves a connection, and calls `onSaved` if the test passes. */
export function useConnectionTest(
  send: (values: ConnectionValues, signal: AbortSignal) => Promise<{ data: ConnectionResult }>,
  onSaved: (account: Account) => void,
): TestProps {
  const { startTask, abortTask } = useAbortableTask()
  const mutation = useMutation({
    mutationFn: async (values: ConnectionValues) => (await send(values, startTask())).data,
    // The variables hold the password, so they do not outlive the screen.
    gcTime: 0,
  })

  function finishTest({ account }: ConnectionResult): void {
    if (!account) return
    storeAccount(account)
    onSaved(account)
  }

  return {
    isTesting: mutation.isPending,
    failure: mutation.data?.failure,
    errorMessage: mutation.error ? getErrorMessage(mutation.error, 'accounts') : undefined,
    onSubmit: (values) => {
      if (!mutation.isPending) mutation.mutate(values, { onSuccess: finishTest })
    },
    onCancelTest: () => {
      mutation.reset()
      abortTask()
    },
  }
}
