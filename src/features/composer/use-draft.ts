import { useEffect, useEffectEvent, useRef, useState } from 'react'

import type { Composition } from '@/api/generated'
import { showToast } from '@/components/ui/toast-store'
import { useServices } from '@/device/services'
import { localDrafts, saveLocalDraft, useOpenComposerCount } from '@/features/outbox/local-drafts'
import { i18n } from '@/i18n/i18n'
import { useSessionStore } from '@/session/session-store'

import { commitRecipientInput, type RecipientInput } from './composer-model'
import type { SaveState } from './ComposerView'

const autosaveIntervalMs = 10_000

interface DraftContent {
  composition: Composition
  recipientInput: RecipientInput | null
  bodyRevision: number
}

/** The mail that is being written. */
export interface Draft extends DraftContent {
  id: string
  homeDomain: string
  saveState: SaveState
  updateContent: (update: (content: DraftContent) => Partial<DraftContent>) => void
  updateComposition: (update: (composition: Composition) => Composition) => void
  /** Returns the newest content, with any text in a recipient field as recipients. */
  getSnapshot: () => Composition
  /** Stores the content if it has changed, and returns whether the user has changed it at all. */
  saveChanges: () => boolean
  /** Turns saving off once the draft is sent, and on again if that fails. */
  setSavingEnabled: (isEnabled: boolean) => void
}

export function showSaveFailure(): void {
  showToast({ message: i18n.t('composer:saveFailed') })
}

/** Holds a draft, and saves it every 10 seconds, on leaving the foreground and on unmounting. */
export function useDraft(id: string, initial: Composition, homeDomain: string): Draft {
  const [content, setContent] = useState<DraftContent>({
    composition: initial,
    recipientInput: null,
    bodyRevision: 0,
  })
  // Handlers that continue after an await read the newest content from here.
  const contentRef = useRef(content)
  const savingRef = useRef({ isEnabled: true, isEdited: false, savedJson: JSON.stringify(initial) })
  const syncState = localDrafts.useRecords((records) => records[id]?.state)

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

  function saveChanges(): boolean {
    const saving = savingRef.current
    const snapshot = getSnapshot()
    const json = JSON.stringify(snapshot)
    if (saving.isEnabled && json !== saving.savedJson && useSessionStore.getState().session) {
      Object.assign(saving, { isEdited: true, savedJson: json })
      saveLocalDraft(id, snapshot).catch(() => {
        saving.savedJson = ''
        showSaveFailure()
      })
    }
    return saving.isEdited
  }

  useAutosave(saveChanges)
  return {
    ...content,
    id,
    homeDomain,
    saveState:
      syncState === undefined ? 'unsaved' : syncState === 'synced' ? 'saved' : 'savedLocally',
    updateContent,
    updateComposition: (update) =>
      updateContent(({ composition }) => ({ composition: update(composition) })),
    getSnapshot,
    saveChanges,
    setSavingEnabled: (isEnabled) => {
      savingRef.current.isEnabled = isEnabled
    },
  }
}

function useAutosave(saveChanges: () => void): void {
  const { appLifecycle } = useServices()
  const saveLatest = useEffectEvent(saveChanges)
  useEffect(() => {
    useOpenComposerCount.setState((count) => count + 1, true)
    const timer = setInterval(() => saveLatest(), autosaveIntervalMs)
    const unsubscribe = appLifecycle.subscribe((state) => {
      if (state !== 'active') saveLatest()
    })
    return () => {
      clearInterval(timer)
      unsubscribe()
      saveLatest()
      useOpenComposerCount.setState((count) => count - 1, true)
    }
  }, [appLifecycle])
}
