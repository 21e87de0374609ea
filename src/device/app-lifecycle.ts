/** iOS reports `inactive` in the app switcher and under system prompts. */
export type AppLifecycleState = 'active' | 'inactive' | 'background'

export interface AppLifecycle {
  getState: () => AppLifecycleState
  /** Returns a function that removes `listener`. */
  subscribe: (listener: (state: AppLifecycleState) => void) => () => void
}
