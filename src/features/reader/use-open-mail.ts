import { useQuery, useQueryClient } from '@tanstack/react-query'
import { useEffect, useRef } from 'react'

import { ApiError } from '@/api/api-error'
import type { Mail } from '@/api/generated'
import {
  getConversationOptions,
  getMailOptions,
  listAccountsOptions,
} from '@/api/generated/@tanstack/react-query.gen'
import { listCachedMails } from '@/features/mail/mail-cache'
import { markMailRead } from '@/features/mail/triage'
import { getListState } from '@/lib/list-state'

import type { ReaderViewProps } from './ReaderView'

type OpenMail = Pick<
  ReaderViewProps,
  'status' | 'summary' | 'mail' | 'conversation' | 'ownAddress' | 'onRetry'
>

/** Marks `mail` as read once per opening, so that a later "Mark unread" stays. */
function useMarkRead(mail: Mail | undefined, isFetching: boolean): void {
  const isSettled = useRef(false)
  useEffect(() => {
    if (!mail || isSettled.current) return
    // A cached mail may say "read" while the server, which is being asked, says otherwise.
    isSettled.current = !mail.read || !isFetching
    if (!mail.read) markMailRead(mail)
  }, [mail, isFetching])
}

/** Loads a mail and its conversation for the Reader, and marks the mail as read. */
export function useOpenMail(mailId: string): OpenMail {
  const queryClient = useQueryClient()
  const path = { id: mailId }
  const mailQuery = useQuery(getMailOptions({ path }))
  const conversation = useQuery(getConversationOptions({ path })).data?.items ?? []
  const accounts = useQuery(listAccountsOptions()).data?.items

  const isMissing = mailQuery.error instanceof ApiError && mailQuery.error.status === 404
  const mail = isMissing ? undefined : mailQuery.data
  const summary = isMissing
    ? undefined
    : (mail ?? listCachedMails(queryClient).find(({ id }) => id === mailId))
  useMarkRead(mail, mailQuery.isFetching)

  return {
    status: isMissing ? 'missing' : getListState(mailQuery).status,
    summary,
    mail,
    conversation: conversation.filter(({ id }) => id !== mailId),
    ownAddress: accounts?.find(({ id }) => id === summary?.accountId)?.address,
    onRetry: () => void mailQuery.refetch(),
  }
}
