import { create, type StoreApi, type UseBoundStore } from 'zustand'

import { observeUserStorage, userStorage } from './user-storage'

/**
 * Creates a zustand store that is saved as one JSON entry of the signed-in user. It holds
 * `initialState` while nobody is signed in.
 */
export function createUserStore<State extends object>(
  name: string,
  initialState: State,
): UseBoundStore<StoreApi<State>> {
  const key = `store/${name}`
  const useStore = create<State>(() => initialState)
  observeUserStorage(() => {
    const storedState = JSON.parse(userStorage.getItem(key) ?? '{}') as Partial<State>
    useStore.setState({ ...initialState, ...storedState }, true)
  })
  useStore.subscribe((state) => void userStorage.setItem(key, JSON.stringify(state)))
  return useStore
}
