import { router } from 'expo-router'
import { randomUUID } from 'expo-crypto'
import { useQuery, type UseQueryResult } from '@tanstack/react-query'
import { type ReactElement, useState } from 'react'

import { getErrorCode } from '@/api/api-error'
import type { Account, ComposeMode, Composition, Mail } from '@/api/generated'
import {
  getDraftOptions,
  getMailOptions,
  listAccountsOptions,
} from '@/api/generated/@tanstack/react-query.gen'
import { getLocalDraft } from '@/features/outbox/local-drafts'

import { createComposition, createResponse, getHomeDomain } from './composer-model'
import { ComposerContainer } from './ComposerContainer'
import { ComposerLoadingView, type ComposerLoadingViewProps } from './ComposerLoadingView'
import { formatQuoteHeader } from './quote-header'
import { parseRecipients } from './recipients'

/** Opens `draftId`, or answers `mailId`, or starts a new mail from the other parameters. */
export interface ComposeParams {
  draftId?: string
  mailId?: string
  mode?: string
  accountId?: string
  to?: string
  subject?: string
  /** Plain text. */
  body?: string
}

interface Sources {
  accounts: Account[]
  draft?: Composition
  original?: Mail
}

function buildComposition(
  params: ComposeParams,
  { accounts, draft, original }: Sources,
): Composition | undefined {
  const accountId = draft?.accountId ?? original?.accountId ?? params.accountId
  const account =
    accounts.find(({ id }) => id === accountId) ?? accounts.find(({ kind }) => kind === 'home')
  if (!account) return undefined
  if (params.draftId) return draft && { ...draft, accountId: account.id }
  if (params.mailId) {
    const mode: ComposeMode =
      params.mode === 'forward' || params.mode === 'replyAll' ? params.mode : 'reply'
    return (
      original &&
      createResponse(account, original, {
        mode,
        quoteHeader: formatQuoteHeader(original, mode),
        text: params.body,
      })
    )
  }
  const to = parseRecipients(params.to ?? '', getHomeDomain(accounts))
  return createComposition(account, { to, subject: params.subject, text: params.body })
}

function getLoadingStatus(
  queries: UseQueryResult<unknown, unknown>[],
): ComposerLoadingViewProps['status'] {
  if (queries.some(({ error }) => getErrorCode(error) === 'notFound')) return 'missing'
  if (queries.some(({ isPaused, data }) => isPaused && data === undefined)) return 'offline'
  return queries.some(({ isError }) => isError) ? 'error' : 'loading'
}

/** Resolves the route's parameters to the composer's first content, once. */
export function ComposerLoader(params: ComposeParams): ReactElement {
  const [draftId] = useState(() => params.draftId ?? randomUUID())
  const [localDraft] = useState(() => getLocalDraft(draftId))
  const [initial, setInitial] = useState<Composition>()
  const accountsQuery = useQuery(listAccountsOptions())
  const originalQuery = useQuery({
    ...getMailOptions({ path: { id: params.mailId ?? '' } }),
    enabled: !!params.mailId && !initial,
  })
  const draftQuery = useQuery({
    ...getDraftOptions({ path: { id: draftId } }),
    enabled: !!params.draftId && !localDraft && !initial,
    refetchOnMount: 'always',
  })

  // Another device may have changed or sent the draft, so a cached copy serves only without an answer.
  const isCacheUsable = !draftQuery.isFetching && getErrorCode(draftQuery.error) !== 'notFound'
  const draft = localDraft?.composition ?? (isCacheUsable ? draftQuery.data : undefined)
  const accounts = accountsQuery.data?.items ?? []
  if (initial) return <ComposerContainer accounts={accounts} draftId={draftId} initial={initial} />

  const composition = buildComposition(params, { accounts, draft, original: originalQuery.data })
  if (composition) setInitial(composition)
  const queries = [accountsQuery, originalQuery, draftQuery]
  return (
    <ComposerLoadingView
      onClose={() => router.back()}
      onRetry={() =>
        queries.filter(({ isError }) => isError).forEach((query) => void query.refetch())
      }
      status={getLoadingStatus(queries)}
    />
  )
}
