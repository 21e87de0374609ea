import AsyncStorage from '@react-native-async-storage/async-storage'
import { create } from 'zustand'

const DEFERRED_CODE_KEY = 'deferredInvitationCode'

/** The code of the invitation link that the signed-in user is shown. */
export const useInvitationLinkStore = create<{ code: string | null }>(() => ({ code: null }))

/** Stores `code` until sign-in. The system may end the app while the user reads the SMS code. */
export function deferInvitation(code: string): Promise<void> {
  return AsyncStorage.setItem(DEFERRED_CODE_KEY, code)
}

/** Shows the invitation that `deferInvitation` stored, if any, once. */
export async function showDeferredInvitation(): Promise<void> {
  const code = await AsyncStorage.getItem(DEFERRED_CODE_KEY)
  if (code === null) return
  useInvitationLinkStore.setState({ code })
  await AsyncStorage.removeItem(DEFERRED_CODE_KEY)
}
