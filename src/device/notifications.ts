export interface LocalNotification {
  /** A notification replaces a shown one with the same ID. */
  id: string
  title: string
  body: string
}

export interface Notifications {
  isPermitted: () => Promise<boolean>
  /** Asks the user if the system still allows asking, and resolves to the result. */
  requestPermission: () => Promise<boolean>
  show: (notification: LocalNotification) => Promise<void>
  dismissAll: () => Promise<void>
  /** Also reports the tap that launched the app. Returns a function that removes `listener`. */
  subscribeToTaps: (listener: (id: string) => void) => () => void
}
