import { useEffect, useEffectEvent, useRef, useState } from 'react'

import type { Account, Composition } from '@/api/generated'

import { appendText, replaceSignature } from './body-html'
import { commitRecipientInput, getHomeDomain, type RecipientInput } from './composer-model'
import { type DraftSaving, useDraftSaving } from './use-draft-saving'

interface DraftContent {
  composition: Composition
  recipientInput: RecipientInput | null
  bodyRevision: number
}

/** The mail that is being written. */
export interface Draft extends DraftContent, DraftSaving {
  id: string
  homeDomain: string
  sender: Account | undefined
  updateContent: (update: (content: DraftContent) => Partial<DraftContent>) => void
  updateComposition: (update: (composition: Composition) => Composition) => void
  /** Adds plain text to the body, above the signature. */
  insertText: (text: string) => void
  changeSender: (account: Account) => void
  /** Returns the newest content, with any text in a recipient field as recipients. */
  getSnapshot: () => Composition
}

/** Calls `onChange` with the previous value after the sender changes or edits the signature. */
function useSignatureChange(signature: string, onChange: (oldSignature: string) => void): void {
  const previousRef = useRef(signature)
  const reportChange = useEffectEvent(onChange)

  useEffect(() => {
    if (previousRef.current !== signature) reportChange(previousRef.current)
    previousRef.current = signature
  }, [signature])
}

export function useDraft(id: string, initial: Composition, accounts: Account[]): Draft {
  const [content, setContent] = useState<DraftContent>({
    composition: initial,
    recipientInput: null,
    bodyRevision: 0,
  })
  // Handlers that continue after an await read the newest content from here.
  const contentRef = useRef(content)
  const homeDomain = getHomeDomain(accounts)
  const sender = accounts.find((account) => account.id === content.composition.accountId)
  const signature = sender?.signature ?? ''

  function updateContent(update: (current: DraftContent) => Partial<DraftContent>): void {
    contentRef.current = { ...contentRef.current, ...update(contentRef.current) }
    setContent(contentRef.current)
  }

  function getSnapshot(): Composition {
    return commitRecipientInput(
      contentRef.current.composition,
      contentRef.current.recipientInput,
      homeDomain,
    )
  }

  function replaceBody(update: (bodyHtml: string) => string): void {
    updateContent(({ composition, bodyRevision }) => ({
      composition: { ...composition, bodyHtml: update(composition.bodyHtml) },
      bodyRevision: bodyRevision + 1,
    }))
  }

  useSignatureChange(signature, (oldSignature) =>
    replaceBody((bodyHtml) => replaceSignature(bodyHtml, oldSignature, signature)),
  )

  const saving = useDraftSaving(id, initial, getSnapshot)
  return {
    ...content,
    ...saving,
    id,
    homeDomain,
    updateContent,
    updateComposition: (update) =>
      updateContent(({ composition }) => ({ composition: update(composition) })),
    sender,
    insertText: (text) => replaceBody((bodyHtml) => appendText(bodyHtml, text, signature)),
    changeSender: (account) =>
      updateContent(({ composition }) => ({
        composition: { ...composition, accountId: account.id },
      })),
    getSnapshot,
  }
}
