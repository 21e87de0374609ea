import { create, type StoreApi, type UseBoundStore } from 'zustand'

import { observeUserStorage, userStorage } from './user-storage'

export interface RecordStore<Value> {
  /** The records by ID, in no particular order. */
  useRecords: UseBoundStore<StoreApi<Record<string, Value>>>
  /** Updates the state at once, and resolves when the record is on disk. */
  putRecord: (id: string, value: Value) => Promise<void>
  removeRecord: (id: string) => Promise<void>
}

export function countRecords(records: object): number {
  return Object.keys(records).length
}

/** Creates a collection of the signed-in user that is saved as one JSON entry per record. */
export function createRecordStore<Value>(name: string): RecordStore<Value> {
  const prefix = `record/${name}/`
  const useRecords = create<Record<string, Value>>(() => ({}))
  observeUserStorage(() => {
    const records = userStorage.listItems(prefix).map(([id, json]) => [id, JSON.parse(json)])
    useRecords.setState(Object.fromEntries(records), true)
  })
  return {
    useRecords,
    putRecord: (id, value) => {
      const write = userStorage.setItem(prefix + id, JSON.stringify(value))
      useRecords.setState({ [id]: value })
      return write
    },
    removeRecord: (id) => {
      const write = userStorage.removeItem(prefix + id)
      useRecords.setState(({ [id]: _removed, ...records }) => records, true)
      return write
    },
  }
}
