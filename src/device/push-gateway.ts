/** Announces one new mail. It matches the server's `alert.PushMessage`. */
export interface PushMessage {
  mailId: string
  sender: string
  subject: string
}

/** The device side of a push provider. */
export interface PushGateway {
  /** Makes this device receive what the server sends to `token`. Rejects when it cannot. */
  register: (token: string) => Promise<void>
  /** Returns a function that removes `handler`. */
  onMessage: (handler: (message: PushMessage) => void) => () => void
  unregister: () => Promise<void>
}
