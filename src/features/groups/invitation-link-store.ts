import { create } from 'zustand'

/** The code of the invitation link that opened the app. It waits here through sign-in. */
export const useInvitationLinkStore = create<{ code: string | null }>(() => ({ code: null }))
