import { AppState, type AppStateStatus } from 'react-native'

import type { AppLifecycle, AppLifecycleState } from '../app-lifecycle'

function toLifecycleState(status: AppStateStatus): AppLifecycleState {
  return status === 'inactive' || status === 'background' ? status : 'active'
}

export const nativeAppLifecycle: AppLifecycle = {
  getState: () => toLifecycleState(AppState.currentState),
  subscribe: (listener) => {
    const subscription = AppState.addEventListener('change', (status) =>
      listener(toLifecycleState(status)),
    )
    return () => subscription.remove()
  },
}
