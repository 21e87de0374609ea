import { useEffect, useEffectEvent, useRef } from 'react'

import type { Composition } from '@/api/generated'
import { showToast } from '@/components/ui/toast-store'
import { useServices } from '@/device/services'
import {
  type LocalDraft,
  localDrafts,
  saveLocalDraft,
  useOpenComposerCount,
} from '@/features/outbox/local-drafts'
import { i18n } from '@/i18n/i18n'
import { useSessionStore } from '@/session/session-store'

import type { SaveState } from './ComposerView'

const AUTOSAVE_INTERVAL_MS = 10_000

export interface DraftSaving {
  saveState: SaveState
  /** Stores the content if it has changed, and returns whether the user has changed it at all. */
  saveChanges: () => boolean
  /** Turns saving off once the draft is sent, and on again if that fails. */
  setSavingEnabled: (isEnabled: boolean) => void
}

export function showSaveFailure(): void {
  showToast({ message: i18n.t('composer:saveFailed') })
}

function getSaveState(draft: LocalDraft | undefined): SaveState {
  if (!draft || draft.state === 'deleted') return 'unsaved'
  return draft.state === 'synced' ? 'saved' : 'savedLocally'
}

function useAutosave(saveChanges: () => void): void {
  const { appLifecycle } = useServices()
  const saveLatest = useEffectEvent(saveChanges)
  useEffect(() => {
    useOpenComposerCount.setState((count) => count + 1, true)
    const timer = setInterval(() => saveLatest(), AUTOSAVE_INTERVAL_MS)
    const unsubscribers = [
      appLifecycle.subscribe((state) => {
        if (state !== 'active') saveLatest()
      }),
      // The user's storage closes right after this notification, and before the composer unmounts.
      useSessionStore.subscribe(({ hasExpired }) => {
        if (hasExpired) saveLatest()
      }),
    ]
    return () => {
      clearInterval(timer)
      unsubscribers.forEach((unsubscribe) => unsubscribe())
      saveLatest()
      useOpenComposerCount.setState((count) => count - 1, true)
    }
  }, [appLifecycle])
}

/** Saves a changed draft every 10 seconds, on backgrounding, on a revocation and on unmounting. */
export function useDraftSaving(
  id: string,
  initial: Composition,
  getSnapshot: () => Composition,
): DraftSaving {
  const isEnabledRef = useRef(true)
  const isEditedRef = useRef(false)
  const savedRef = useRef<Composition | null>(initial)
  const saveState = localDrafts.useRecords((records) => getSaveState(records[id]))

  function saveChanges(): boolean {
    const snapshot = getSnapshot()
    const isChanged = JSON.stringify(snapshot) !== JSON.stringify(savedRef.current)
    const { session, hasExpired } = useSessionStore.getState()
    const isSignedOut = !session && !hasExpired
    if (isChanged && isEnabledRef.current && !isSignedOut) {
      isEditedRef.current = true
      savedRef.current = snapshot
      saveLocalDraft(id, snapshot).catch(() => {
        savedRef.current = null
        showSaveFailure()
      })
    }
    return isEditedRef.current
  }

  useAutosave(saveChanges)
  return {
    saveState,
    saveChanges,
    setSavingEnabled: (isEnabled) => {
      isEnabledRef.current = isEnabled
    },
  }
}
