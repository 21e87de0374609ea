import AsyncStorage from '@react-native-async-storage/async-storage'

const OWNER_KEY = 'dataOwnerId'
const USER_KEY_PREFIX = 'user/'

/** The open user's entries. They are mirrored in memory so that reads are synchronous. */
let entries: Map<string, string> | null = null
const loadListeners = new Set<() => void>()

function replaceEntries(nextEntries: Map<string, string> | null): void {
  entries = nextEntries
  loadListeners.forEach((listener) => listener())
}

async function listStoredKeys(prefix: string): Promise<string[]> {
  const keys = await AsyncStorage.getAllKeys()
  return keys.filter((key) => key.startsWith(USER_KEY_PREFIX + prefix))
}

/** The device holds the data of one user at a time. Resolves to that user's ID. */
export function getDataOwnerId(): Promise<string | null> {
  return AsyncStorage.getItem(OWNER_KEY)
}

/** Loads the stored entries for `userId`. The caller first deletes those of any other owner. */
export async function openUserStorage(userId: string): Promise<void> {
  await AsyncStorage.setItem(OWNER_KEY, userId)
  const pairs = await AsyncStorage.multiGet(await listStoredKeys(''))
  const loadedEntries = new Map<string, string>()
  for (const [key, value] of pairs) {
    if (value !== null) loadedEntries.set(key.slice(USER_KEY_PREFIX.length), value)
  }
  replaceEntries(loadedEntries)
}

/** Unloads the entries. Later writes are ignored, so a late callback cannot store anything. */
export function closeUserStorage(): void {
  replaceEntries(null)
}

/** Deletes the stored entries whose key starts with `prefix`. The storage must be closed. */
export async function deleteUserEntries(prefix: string): Promise<void> {
  await AsyncStorage.multiRemove(await listStoredKeys(prefix))
}

/** Calls `listener` now, and whenever the storage opens or closes. */
export function observeUserStorage(listener: () => void): void {
  loadListeners.add(listener)
  listener()
}

/** The signed-in user's key-value storage. A write resolves once it is on disk. */
export const userStorage = {
  getItem: (key: string): string | null => entries?.get(key) ?? null,

  /** Returns the entries whose key starts with `prefix`, with `prefix` removed from each key. */
  listItems: (prefix: string): [key: string, value: string][] =>
    [...(entries ?? [])]
      .filter(([key]) => key.startsWith(prefix))
      .map(([key, value]) => [key.slice(prefix.length), value]),

  setItem: async (key: string, value: string): Promise<void> => {
    if (!entries) return
    entries.set(key, value)
    await AsyncStorage.setItem(USER_KEY_PREFIX + key, value)
  },

  removeItem: async (key: string): Promise<void> => {
    if (entries?.delete(key)) await AsyncStorage.removeItem(USER_KEY_PREFIX + key)
  },
}
