import { create } from 'zustand'

import type { Composition } from '@/api/generated'
import { createRecordStore } from '@/storage/record-store'

export interface LocalDraft {
  id: string
  composition: Composition
  updatedAt: string
  /**
   * `syncedText`: the server has all but the files that are still uploading. `refused`: the server
   * declined it, so it stays here until the next edit. `deleted`: the server may still have a copy.
   */
  state: 'changed' | 'syncedText' | 'synced' | 'refused' | 'deleted'
}

/** The drafts that the server lacks or that are open in a composer. */
export const localDrafts = createRecordStore<LocalDraft>('drafts')

/** While a composer is open, synced drafts and finished uploads stay on the device. */
export const useOpenComposerCount = create<number>(() => 0)

export function getLocalDraft(id: string): LocalDraft | undefined {
  return localDrafts.useRecords.getState()[id]
}

function putDraft(id: string, composition: Composition, state: LocalDraft['state']): Promise<void> {
  return localDrafts.putRecord(id, { id, composition, state, updatedAt: new Date().toISOString() })
}

export function saveLocalDraft(id: string, composition: Composition): Promise<void> {
  return putDraft(id, composition, 'changed')
}

export function discardDraft(id: string, composition: Composition): Promise<void> {
  return putDraft(id, { ...composition, attachments: [] }, 'deleted')
}
