import { create } from 'zustand'

export interface Session {
  token: string
  userId: string
}

interface SessionState {
  session: Session | null
  /** The server ended the last session, so Sign-in explains why it is shown. */
  hasExpired: boolean
}

/** Outside React, use `getState` and `subscribe`. Only `session-lifecycle.ts` writes to it. */
export const useSessionStore = create<SessionState>(() => ({ session: null, hasExpired: false }))
